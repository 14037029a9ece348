import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import type { DecimalText, Exact } from "@homesum/domain/money/decimal.ts";
import { writeForEditing } from "@homesum/domain/money/format.ts";
import { readTypedAmount } from "@homesum/domain/money/typed-amount.ts";

export type TypedAmounts = {
  read: (text: string, currency?: string) => DecimalText | null;
  write: (amount: Exact | DecimalText) => string;
};

/** Between an amount and the text of its field, in this device's region. */
export function useTypedAmounts(): TypedAmounts {
  const { marks } = useFigureText();
  return {
    read: (text, currency) => readTypedAmount(text, marks, currency),
    write: (amount) => writeForEditing(amount, marks),
  };
}
