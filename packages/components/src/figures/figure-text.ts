import type { DecimalText, Exact } from "@homesum/domain/money/decimal.ts";
import {
  type AmountStyle,
  type NumberMarks,
  writeAmount,
  writeRate,
} from "@homesum/domain/money/format.ts";
import { type PairRate, readablePair } from "@homesum/domain/rates/conversion.ts";
import { createContext, useContext, useMemo } from "react";

export type FigureSettings = { marks: NumberMarks; hidden: boolean };

export const FigureSettingsContext = createContext<FigureSettings>({
  marks: { decimal: ".", group: "," },
  hidden: false,
});

export const HIDDEN_FIGURE = "••••";

export type FigureStyle = AmountStyle & {
  /** Leaves out the currency's code, where a heading gives it. */
  bare?: boolean;
};

type FigureText = FigureSettings & {
  amount: (amount: Exact | DecimalText, currency: string, style?: FigureStyle) => string;
  /** `1 USD = 25,400 VND`, whichever way round reads better. */
  rate: (pair: PairRate) => string;
};

/** Figures for sentences and screen readers. Going through here is what lets one tap hide them all. */
export function useFigureText(): FigureText {
  const { marks, hidden } = useContext(FigureSettingsContext);
  return useMemo(
    () => ({
      marks,
      hidden,
      amount(amount, currency, style = {}) {
        const digits = hidden
          ? HIDDEN_FIGURE
          : writeAmount(amount, currency, marks, { short: true, ...style });
        return style.bare ? digits : `${digits} ${currency}`;
      },
      rate(pair) {
        const { base, rate, quote } = readablePair(pair);
        return `1 ${base} = ${writeRate(rate, marks)} ${quote}`;
      },
    }),
    [marks, hidden],
  );
}
