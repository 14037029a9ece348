import type { DecimalText, Exact } from "@homesum/domain/money/decimal.ts";
import type { ReactNode } from "react";
import type { WordsProps } from "../text/words.tsx";
import type { Tone } from "../theme/colors.ts";
import { type FigureStyle, useFigureText } from "./figure-text.ts";
import { FittedFigureText } from "./fitted-figure-text.tsx";
import { HeroDigits } from "./hero-digits.tsx";

const VARIANTS = {
  small: "smallFigure",
  row: "figure",
  medium: "mediumFigure",
  large: "largeFigure",
} as const;
const TONE_OF_SIGN: Record<string, Tone> = { "+": "accent", "−": "loss" };

type FigureProps = FigureStyle &
  Pick<WordsProps, "tone" | "align" | "mostGrowth" | "testID"> & {
    amount: Exact | DecimalText;
    currency: string;
    size?: keyof typeof VARIANTS | "hero";
    /** The part of the screen's width that is unavailable, if more than in a list row. */
    inset?: number;
  };

/** Draws every amount in the app. Without a `tone`, the sign that shows gives the color. */
export function Figure({
  amount,
  currency,
  size = "row",
  tone,
  align,
  mostGrowth,
  inset,
  testID,
  ...style
}: FigureProps): ReactNode {
  const figureText = useFigureText();
  if (size === "hero") {
    const digits = figureText.amount(amount, currency, { ...style, bare: true });
    return (
      <HeroDigits
        digits={digits}
        decimalMark={figureText.marks.decimal}
        code={currency}
        testID={testID}
      />
    );
  }
  const text = figureText.amount(amount, currency, style);
  return (
    <FittedFigureText
      variant={VARIANTS[size]}
      tone={tone ?? TONE_OF_SIGN[text.charAt(0)]}
      align={align}
      mostGrowth={mostGrowth}
      inset={inset}
      testID={testID}
    >
      {text}
    </FittedFigureText>
  );
}
