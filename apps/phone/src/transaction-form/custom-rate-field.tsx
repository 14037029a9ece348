import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { AmountInput } from "@homesum/components/figures/amount-input.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { ContentCard } from "@homesum/components/layout/cards.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import { NO_CUSTOM_RATE_INPUT } from "@homesum/domain/transactions/entry-input.ts";
import { getMarketRate } from "@homesum/domain/transactions/exchange.ts";
import { accountOf } from "@homesum/domain/transactions/rules.ts";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFocusOnError } from "../forms/use-focus-on-error.ts";
import { usePlanGate } from "../plan/plan-gate.tsx";
import type { EntryForm } from "./entry-form.ts";

/** The market rate of an income or expense, and on the paid plan, a rate that overrides it. */
export function CustomRateField({ form }: { form: EntryForm }): ReactNode {
  const { t } = useTranslation("transactionForm", { keyPrefix: "customRate" });
  const figureText = useFigureText();
  const ensurePlanAllows = usePlanGate();
  const rateField = form.field("customRate");
  const inputRef = useFocusOnError(rateField.error, form.submitCount);
  const { customRateBase: base, customRateQuote: quote, accountId } = form.values;
  const { primary, isPro } = form.context;
  const { currency } = accountOf(accountId, form.context);
  const marketRate = form.rates && getMarketRate(currency, primary, form.rates);

  async function addCustomRate(): Promise<void> {
    if (!(await ensurePlanAllows("customRate"))) return;
    const pair = marketRate ?? { base: currency, quote: primary };
    form.change({ customRateBase: pair.base, customRateQuote: pair.quote });
  }

  if (currency === primary) return null;
  if (!base || !quote) {
    return (
      <Row spread style={{ marginVertical: -8, paddingHorizontal: 4 }}>
        {marketRate && <Caption>{figureText.rate(marketRate)}</Caption>}
        <ActionButton
          compact
          look="link"
          icon={isPro ? undefined : LockSimpleIcon}
          label={t("add")}
          onPress={addCustomRate}
        />
      </Row>
    );
  }

  // The server accepts a changed rate only for a pair that includes the current primary currency.
  const isEditable = base === primary || quote === primary;
  const marketHint = marketRate
    ? t("marketHint", { rate: figureText.rate(marketRate) })
    : undefined;
  return (
    <ContentCard style={{ paddingBottom: 2, gap: 0 }}>
      <AmountInput
        ref={inputRef}
        autoFocus={rateField.value === ""}
        label={t("label", { base })}
        currency={quote}
        readOnly={!isEditable}
        hint={isEditable ? marketHint : t("earlierPrimary", { primary })}
        {...rateField}
      />
      <Row spread>
        <ActionButton
          compact
          look="link"
          label={t("remove")}
          onPress={() => form.change(NO_CUSTOM_RATE_INPUT)}
        />
        {isEditable && !marketRate && (
          <ActionButton
            compact
            look="link"
            label={t("swap", { quote })}
            onPress={() => form.change({ customRateBase: quote, customRateQuote: base })}
          />
        )}
      </Row>
    </ContentCard>
  );
}
