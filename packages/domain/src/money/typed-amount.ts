import { findForeignMarker, stripMarkers } from "./currency-markers.ts";
import { type DecimalText, Exact, toText } from "./decimal.ts";
import type { NumberMarks } from "./format.ts";

/** The zeros of Arabic-Indic, Persian, Devanagari, Bengali and Thai digits. */
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const ARABIC_DECIMAL = "\u066b";
const ONLY_GROUPING = /[\s'’\u066c]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** A single mark that could be a decimal mark or a group mark, as in `25.000`. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const LEADING_MINUS = /^\s*[-−–]/;
/** Thousands, or India's lakhs and crores, with a space for each group mark. */
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}( \d{3})+|[1-9]\d?( \d{2})+ \d{3})$/;

/**
 * Parses typed or pasted `text`, or returns null. `region` decides only a lone mark that could be
 * grouping (`25.000`). With `currency`, its own code and symbols are accepted and no others.
 */
export function readTypedAmount(
  text: string,
  region: NumberMarks,
  currency?: string,
): DecimalText | null {
  if (currency && findForeignCurrency(text, currency)) return null;
  const bare = stripMarkers(withLatinDigits(text), currency).replace(/^\((.*)\)$/, "-$1");
  const [, sign, digits] = /^([-−–+]?)\s*(.*)$/.exec(bare) ?? [];
  if (!digits || !/\d/.test(digits)) return null;

  const spaced = digits.trim().replace(ONLY_GROUPING, " ");
  const markIndex = findDecimalMark(spaced, region);
  const whole = markIndex < 0 ? spaced : spaced.slice(0, markIndex);
  const fraction = markIndex < 0 ? "" : spaced.slice(markIndex + 1);
  const groupMarks = new Set(whole.replace(/\d/g, ""));
  if (groupMarks.size > 1 || !WHOLE_PART.test(whole.replace(/[.,]/g, " "))) return null;
  if (!/^\d*$/.test(fraction)) return null;

  const value = new Exact(`0${whole.replace(/\D/g, "")}.${fraction}`);
  return toText(sign && sign !== "+" ? value.neg() : value);
}

/** Returns the code or sign in `text` that does not denote `currency`: "€" for "€14" and USD. */
export function findForeignCurrency(text: string, currency: string): string | undefined {
  return findForeignMarker(withLatinDigits(text), currency);
}

/** Whether `text` is only digits and `region`'s decimal mark, with a single possible meaning. */
export function isPlainNumber(text: string, region: NumberMarks): boolean {
  const digits = text.replace(LEADING_MINUS, "");
  return /^\d*$/.test(digits.replace(region.decimal, "")) && !AMBIGUOUS_NUMBER.test(digits);
}

export function hasMinusSign(text: string): boolean {
  return LEADING_MINUS.test(text);
}

export function toggleMinusSign(text: string): string {
  return hasMinusSign(text) ? text.replace(LEADING_MINUS, "") : text.replace(/^\s*\+?/, "-");
}

function withLatinDigits(text: string): string {
  return text
    .replace(DIRECTION_MARKS, "")
    .replace(/[\uff01-\uff5e\uffe0-\uffe6]/g, (fullWidth) => fullWidth.normalize("NFKC"))
    .replace(/[\u0660-\u0e59]/g, (letter) => {
      const point = letter.charCodeAt(0);
      const zero = DIGIT_ZEROS.find((first) => point >= first && point <= first + 9);
      return zero === undefined ? letter : String(point - zero);
    });
}

function findDecimalMark(digits: string, region: NumberMarks): number {
  if (digits.includes(ARABIC_DECIMAL)) return digits.indexOf(ARABIC_DECIMAL);
  const index = Math.max(digits.lastIndexOf("."), digits.lastIndexOf(","));
  const mark = digits.charAt(index);
  const isRepeated = digits.indexOf(mark) !== index;
  return isRepeated || (AMBIGUOUS_NUMBER.test(digits) && mark === region.group) ? -1 : index;
}
