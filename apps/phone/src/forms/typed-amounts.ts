import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { type DecimalText, type Exact, signOf } from "@homesum/domain/money/decimal.ts";
import { writeForEditing } from "@homesum/domain/money/format.ts";
import { readTypedAmount } from "@homesum/domain/money/typed-amount.ts";

export type TypedAmounts = {
  read: (text: string, currency?: string) => DecimalText | null;
  /** Like `read`, but also returns null for zero and negative amounts. */
  readPositive: (text: string, currency: string) => DecimalText | null;
  write: (amount: Exact | DecimalText, currency?: string) => string;
};

/** Parses and formats the text of amount fields with the device's number marks. */
export function useTypedAmounts(): TypedAmounts {
  const { marks } = useFigureText();
  return {
    read: (text, currency) => readTypedAmount(text, marks, currency),
    readPositive(text, currency) {
      const amount = readTypedAmount(text, marks, currency);
      return amount && signOf(amount) > 0 ? amount : null;
    },
    write: (amount, currency) => writeForEditing(amount, marks, currency),
  };
}
