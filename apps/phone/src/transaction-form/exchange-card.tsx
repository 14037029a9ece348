import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { AmountInput } from "@homesum/components/figures/amount-input.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { ContentCard } from "@homesum/components/layout/cards.tsx";
import { Column, Row } from "@homesum/components/layout/flow.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import { Exact, signOf } from "@homesum/domain/money/decimal.ts";
import { dayRatesOf, type PairRate } from "@homesum/domain/rates/conversion.ts";
import {
  type CurrencyAmount,
  compareExchange,
  getMarketRate,
} from "@homesum/domain/transactions/exchange.ts";
import {
  formatMarketAmount,
  getReceivedText,
} from "@homesum/domain/transactions/parse-entry-input.ts";
import { accountOf } from "@homesum/domain/transactions/rules.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTypedAmounts } from "../forms/typed-amounts.ts";
import { useFocusOnError } from "../forms/use-focus-on-error.ts";
import type { EntryForm } from "./entry-form.ts";

const NO_RATES = dayRatesOf([]);

type ExchangeCardProps = { form: EntryForm; receivedCurrency: string };

/** The received amount of a cross-currency transfer, compared with the market rate. */
export function ExchangeCard({ form, receivedCurrency }: ExchangeCardProps): ReactNode {
  const { t } = useTranslation("transactionForm", { keyPrefix: "exchange" });
  const { readPositive } = useTypedAmounts();
  const { values, context, rates = NO_RATES } = form;
  const { onChange, error } = form.field("toAmount");
  const inputRef = useFocusOnError(error, form.submitCount);
  const { currency } = accountOf(values.accountId, context);

  const receivedText = getReceivedText(values, context);
  const sentAmount = readPositive(values.amount, currency);
  const receivedAmount = readPositive(receivedText, receivedCurrency);
  const marketRate = getMarketRate(currency, receivedCurrency, rates);
  const comparison =
    sentAmount &&
    receivedAmount &&
    compareExchange(
      { amount: sentAmount, currency },
      { amount: receivedAmount, currency: receivedCurrency },
      context.primary,
      rates,
    );

  // The prefill uses the live rate, and a date change must not recompute it.
  const isPrefilled = values.toAmount === null && receivedText !== "";
  const marketText = formatMarketAmount(values, context, rates);
  const hasOtherDateRate = isPrefilled && marketText !== "" && marketText !== receivedText;

  return (
    <ContentCard>
      <AmountInput
        ref={inputRef}
        label={t("received")}
        currency={receivedCurrency}
        value={receivedText}
        variant={context.pricedLater ? "figure" : "largeFigure"}
        selectTextOnFocus={isPrefilled}
        onChange={onChange}
        error={error}
        {...(context.pricedLater && { placeholder: t("atMarketRate"), hint: t("pricedLater") })}
      />
      <Column gap={4}>
        {comparison ? (
          <RateRow testID="user-rate" label={t("userRate")} rate={comparison.userRate} />
        ) : null}
        {marketRate && <RateRow testID="market-rate" label={t("marketRate")} rate={marketRate} />}
        {form.rates && !marketRate && <Caption tone="caution">{t("noMarketRate")}</Caption>}
        {comparison?.cost && <CostRow {...comparison.cost} />}
      </Column>
      {hasOtherDateRate && (
        <ActionButton
          compact
          look="soft"
          label={t("useDateRate")}
          onPress={() => onChange(marketText)}
        />
      )}
    </ContentCard>
  );
}

function RateRow({
  label,
  rate,
  testID,
}: {
  label: string;
  rate: PairRate;
  testID: string;
}): ReactNode {
  return (
    <Row spread>
      <Caption>{label}</Caption>
      <Words testID={testID} variant="smallFigure">
        {useFigureText().rate(rate)}
      </Words>
    </Row>
  );
}

function CostRow({ amount, currency }: CurrencyAmount): ReactNode {
  const { t } = useTranslation("transactionForm", { keyPrefix: "exchange" });
  const sign = signOf(amount);
  const signedTone = sign < 0 ? "accent" : "loss";
  return (
    <Row spread testID="exchange-cost">
      <Words variant="control">{t(sign < 0 ? "gain" : "cost")}</Words>
      <Figure
        amount={new Exact(amount).abs()}
        currency={currency}
        size="small"
        tone={sign === 0 ? "text" : signedTone}
      />
    </Row>
  );
}
