import emojiRegex from "emoji-regex";
import { z } from "zod";
import { CODE_PATTERN } from "../currencies/catalogue.ts";
import { FIRST_DATE, LAST_DATE } from "../dates/plain-date.ts";
import { Exact, signOf, toText } from "../money/decimal.ts";

export const idField = z.guid("Use a UUID.").toLowerCase();

export const instantField = z.iso.datetime();

/** A date that the server works out, such as the day before 1 January 1970. */
export const dateValue = z.iso.date("Use a real date, written YYYY-MM-DD.").brand<"PlainDate">();

export const dateField = dateValue.refine(
  (date) => date >= FIRST_DATE && date <= LAST_DATE,
  "Use a date from 1970 to 2100.",
);

/** A figure that the server works out, which may be longer than anything entered. */
export const decimalValue = z
  .string('Send a string of digits, such as "14.99".')
  .regex(/^-?\d+(\.\d+)?$/, { error: "Enter a number, such as 14.99.", abort: true })
  .brand<"DecimalText">();

/** Loses its leading and trailing zeros, so that equal amounts are equal strings. */
function decimalField(decimals: number): typeof decimalValue {
  return decimalValue
    .max(100, { error: "This number is too long.", abort: true })
    .refine((text) => new Exact(text).abs().lt("1e20"), "Use at most 20 whole digits.")
    .refine((text) => new Exact(text).dp() <= decimals, `Use at most ${decimals} decimals.`)
    .overwrite((text) => toText(new Exact(text)));
}

const ABOVE_ZERO = "Enter a number above zero.";

export const amountField = decimalField(18);
export const positiveAmountField = amountField.refine((text) => signOf(text) > 0, ABOVE_ZERO);
export const rateField = decimalField(40).refine((text) => signOf(text) > 0, ABOVE_ZERO);

export const currencyField = z
  .string("Choose a currency.")
  .regex(CODE_PATTERN, "Use a code of 2 to 12 capitals and digits.");

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
function isStorable(text: string): boolean {
  return !text.includes("\0") && !/[\ud800-\udfff]/u.test(text);
}

/** Trimmed text of at most `longest` characters. */
export function textField(longest: number): z.ZodString {
  return z
    .string("Use text.")
    .trim()
    .refine(isStorable, "Remove the characters that are not text.")
    .refine((text) => [...text].length <= longest, `Use at most ${longest} characters.`)
    .meta({ maxLength: longest });
}

export const nameField = textField(40).min(1, "Enter a name.");

const ONE_EMOJI = new RegExp(`^(?:${emojiRegex().source})\\ufe0f?$`);

export const emojiField = z.string().refine((text) => ONE_EMOJI.test(text), "Choose one emoji.");

export const colorField = z
  .string()
  .regex(/^#[0-9a-fA-F]{6}$/, "Use a color such as #2e9e6f.")
  .toLowerCase();
