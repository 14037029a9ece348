import { AmountInput } from "@homesum/components/figures/amount-input.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { Caption } from "@homesum/components/text/words.tsx";
import { roundIn } from "@homesum/domain/rates/conversion.ts";
import { accountOf, isReported } from "@homesum/domain/transactions/rules.ts";
import { valueEntry } from "@homesum/domain/transactions/value.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTypedAmounts } from "../forms/typed-amounts.ts";
import { useFocusOnError } from "../forms/use-focus-on-error.ts";
import type { EntryForm } from "./entry-form.ts";

/** Reserved for the converted value, so that the panel does not shift on the first digit. */
const CONVERTED_LINE_HEIGHT = 20;

export function AmountHeader({ form }: { form: EntryForm }): ReactNode {
  const { t } = useTranslation("transactionForm");
  const { currency } = accountOf(form.values.accountId, form.context);
  const amountField = form.field("amount");
  const inputRef = useFocusOnError(amountField.error, form.submitCount);
  return (
    <View>
      <AmountInput
        hero
        ref={inputRef}
        autoFocus={!form.context.stored}
        label={t(`amountLabels.${form.values.type}`)}
        currency={currency}
        hint={useReentryHint(form, currency)}
        {...amountField}
      />
      <View style={{ minHeight: CONVERTED_LINE_HEIGHT }}>
        {currency !== form.context.primary && <ConvertedValue form={form} currency={currency} />}
      </View>
    </View>
  );
}

/** Explains why the amount is empty after a stored entry moves to an account in another `currency`. */
function useReentryHint({ context, values }: EntryForm, currency: string): string | undefined {
  const { t } = useTranslation("transactionForm");
  const figureText = useFigureText();
  if (!context.stored || values.amount !== "") return undefined;
  const storedCurrency = accountOf(context.stored.accountId, context).currency;
  if (storedCurrency === currency) return undefined;
  return t("reenterAmount", {
    currency,
    amount: figureText.amount(context.stored.amount, storedCurrency),
  });
}

function ConvertedValue({ form, currency }: { form: EntryForm; currency: string }): ReactNode {
  const { t } = useTranslation("transactionForm");
  const typedAmounts = useTypedAmounts();
  const { values, rates } = form;
  const { primary } = form.context;
  const amount = typedAmounts.readPositive(values.amount, currency);
  if (!amount || !rates) return null;

  const customRate =
    isReported(values.type) && values.customRateQuote
      ? typedAmounts.readPositive(values.customRate, values.customRateQuote)
      : null;
  const value = valueEntry({ ...values, amount, customRate }, currency, primary, rates);
  if (!value) return <Caption tone="caution">{t("noRate", { currency, primary })}</Caption>;
  return (
    <Figure
      testID="converted-value"
      amount={roundIn(value, primary)}
      currency={primary}
      size="small"
      tone="secondary"
    />
  );
}
