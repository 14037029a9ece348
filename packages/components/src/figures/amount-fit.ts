import { useWindowDimensions } from "react-native";
import { COLUMN_WIDTH } from "../theme/metrics.ts";
import { FONT, TYPE, type TypeVariant } from "../theme/typography.ts";
import { emsOfDigits } from "./hero-size.ts";

/** The margins, leading tile and selection indicator of a list row. */
const LIST_ROW_INSET = 126;

/** The width of Figtree's widest digit, relative to a digit of the serif. */
const SANS_WIDTH_RATIO = 1.18;

/** A number with a group or decimal mark. Any other amount has at most three digits. */
const AMOUNT_PATTERN = /[+−]?\d{1,3}(?:[^\w \n]\d+)+/g;

type AmountFit = {
  /** The largest multiple of the variant's font size at which the amount fits on one line. */
  maxScale: number;
  /** The width that the amount needs at the system's font scale, limited by `maxScale`. */
  width: number;
};

/**
 * Estimates the fit of the widest amount in `text`, or returns undefined if there is none.
 * `inset` is the part of the screen's width that is unavailable to `text`.
 */
export function useAmountFit(
  text: string,
  variant: TypeVariant,
  inset: number = LIST_ROW_INSET,
): AmountFit | undefined {
  const { width: windowWidth, scale: pixelRatio, fontScale } = useWindowDimensions();
  const amounts = text.match(AMOUNT_PATTERN);
  if (!amounts) return undefined;

  const { fontFamily, fontSize } = TYPE[variant];
  const widthRatio = fontFamily === FONT.serif ? 1 : SANS_WIDTH_RATIO;
  const unscaledWidth = Math.max(...amounts.map(emsOfDigits)) * widthRatio * fontSize;
  // Font sizes and glyph advances are rounded to physical pixels, which adds up to one per glyph.
  const roundingWidth = Math.max(...amounts.map(({ length }) => length)) / pixelRatio;
  const availableWidth = Math.min(windowWidth, COLUMN_WIDTH) - inset;
  const maxScale = (availableWidth - roundingWidth) / unscaledWidth;
  return { maxScale, width: unscaledWidth * Math.min(fontScale, maxScale) + roundingWidth };
}
