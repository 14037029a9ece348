import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Words, type WordsProps } from "../text/words.tsx";
import { COLUMN_WIDTH } from "../theme/metrics.ts";
import { TYPE, type TypeVariant } from "../theme/typography.ts";
import { emsOfDigits } from "./hero-size.ts";

/** The screen gutters, card padding and leading tile of a list row. */
const LIST_ROW_INSET = 116;

type FittedFigureTextProps = Omit<WordsProps, "style"> & {
  variant: TypeVariant;
  /** A formatted amount, optionally followed by a space and its currency code. */
  children: string;
  /** The part of the screen's width that is unavailable to the text. */
  inset?: number;
};

/** Caps the font size so that the digits stay on one line. The currency code may wrap. */
export function FittedFigureText({
  inset = LIST_ROW_INSET,
  mostGrowth = Number.POSITIVE_INFINITY,
  ...textProps
}: FittedFigureTextProps): ReactNode {
  const availableWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - inset;
  const { fontSize } = TYPE[textProps.variant];
  const [digits = ""] = textProps.children.split(" ");
  const maxScale = Math.min(availableWidth / (emsOfDigits(digits) * fontSize), mostGrowth);
  return (
    <Words
      {...textProps}
      mostGrowth={Math.max(maxScale, 1)}
      style={maxScale < 1 && { fontSize: Math.floor(fontSize * maxScale) }}
    />
  );
}
