import { isCatalogued, symbolsOf } from "../currencies/catalogue.ts";
import { type DecimalText, Exact, toText } from "./decimal.ts";
import type { NumberMarks } from "./format.ts";

/** The zeros of Arabic-Indic, Persian, Devanagari, Bengali and Thai digits. */
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const ARABIC_DECIMAL = "\u066b";
const ONLY_GROUPING = /[\s'’\u066c]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const CURRENCY_SIGN = /[A-Z]{0,2}[$£¥฿\u20a0-\u20c0]/;
/** Thousands, or India's lakhs and crores, with a space for each group mark. */
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}( \d{3})+|[1-9]\d?( \d{2})+ \d{3})$/;

/**
 * Parses typed or pasted `text`, or returns null. `region` decides only a lone mark that could be
 * grouping (`25.000`). With `currency`, its symbols are accepted and other currency codes are not.
 */
export function readTypedAmount(
  text: string,
  region: NumberMarks,
  currency?: string,
): DecimalText | null {
  if (currency && findForeignCode(text, currency)) return null;
  const bare = withoutCurrency(withLatinDigits(text), currency).replace(/^\((.*)\)$/, "-$1");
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

/** Returns the currency code in `text` that is not `currency`: "USD" for "50 USD" in a VND field. */
export function findForeignCode(text: string, currency: string): string | undefined {
  const ownNames = listCurrencyNames(currency);
  const words = text.toUpperCase().match(/[A-Z]{2,12}/g) ?? [];
  return words.find((word) => isCatalogued(word) && !ownNames.includes(word));
}

function listCurrencyNames(currency: string): string[] {
  return [currency, ...symbolsOf(currency)].map((name) => name.toUpperCase());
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

/** Other letters stay, so that `1.5k` is refused and not read as 1.5. */
function withoutCurrency(text: string, currency: string | undefined): string {
  const ownNames = currency ? listCurrencyNames(currency) : [];
  const dropIfCurrency = (word: string): string => {
    const name = word.trim();
    return /\D/.test(name) && (ownNames.includes(name) || isCatalogued(name)) ? "" : word;
  };
  return text
    .toUpperCase()
    .trim()
    .replace(/\s[A-Z0-9]{2,12}$/, dropIfCurrency)
    .replace(/^[^\d\s.,+(−–-]+|[^\d\s.,)]+$/g, dropIfCurrency)
    .replace(/^\D+|\D+$/g, (edge) => edge.replace(CURRENCY_SIGN, ""))
    .trim();
}

function findDecimalMark(digits: string, region: NumberMarks): number {
  if (digits.includes(ARABIC_DECIMAL)) return digits.indexOf(ARABIC_DECIMAL);
  const at = Math.max(digits.lastIndexOf("."), digits.lastIndexOf(","));
  const mark = digits.charAt(at);
  const repeats = digits.indexOf(mark) !== at;
  const couldGroup = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  return repeats || (couldGroup && mark === region.group) ? -1 : at;
}
