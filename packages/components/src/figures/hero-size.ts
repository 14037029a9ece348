import { useWindowDimensions } from "react-native";
import { COLUMN_WIDTH } from "../theme/metrics.ts";

const HERO_SIZE = 46;
const MOST_GROWTH = 1.4;
const HEADER_MARGINS = 44;

/** Widths in ems. The serif's digits are all one width, so a figure's needs no measuring. */
const DIGIT = 0.547;
const MARK = 0.307;
const CAPITAL = 0.72;

export const HERO_CODE_SIZE = 16;

export function emsOfDigits(text: string): number {
  return [...text].reduce((width, character) => width + getCharacterWidth(character), 0);
}

function getCharacterWidth(character: string): number {
  if (/[\s.,'’•]/.test(character)) return MARK;
  return /[A-Z]/.test(character) ? CAPITAL : DIGIT;
}

/** The font size at which digits of this width, and their code, fit on one line of the header. */
export function useHeroSize(digitEms: number, code: string): number {
  const { width, fontScale } = useWindowDimensions();
  const codeWidth = (code.length + 1) * CAPITAL * HERO_CODE_SIZE;
  const room = Math.min(width, COLUMN_WIDTH) - HEADER_MARGINS - codeWidth;
  return Math.floor(Math.min(HERO_SIZE * Math.min(fontScale, MOST_GROWTH), room / digitEms));
}
