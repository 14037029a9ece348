import { CODE_PATTERN, isCatalogued } from "@homesum/domain/currencies/catalogue.ts";
import { LAST_DATE, utcDateOf } from "@homesum/domain/dates/plain-date.ts";
import { parse } from "lossless-json";
import { z } from "zod";
import { addQuote, faultOfFigure, newQuoteSheet, type QuoteSheet } from "./quote-sheet.ts";
import { UnreadableRates } from "./unreadable.ts";
import { readDate } from "./written-dates.ts";

const NOT_A_BASE = '"base" must be a currency code.';
const NOT_AN_AMOUNT = '"amount" must be a number above zero.';
const NOT_A_TIMESTAMP = '"timestamp" must be in seconds since 1970.';

const objectSchema = z.record(z.string(), z.unknown(), '"rates" must give a rate for each code.');

const replySchema = z.object({
  base: z.string(NOT_A_BASE).trim().toUpperCase().regex(CODE_PATTERN, NOT_A_BASE).optional(),
  amount: z
    .string(NOT_AN_AMOUNT)
    .refine((text) => !faultOfFigure(text), NOT_AN_AMOUNT)
    .optional(),
  date: z.string('"date" must be a date.').nullish(),
  timestamp: z
    .string(NOT_A_TIMESTAMP)
    .transform((seconds) => new Date(Number(seconds) * 1000))
    .refine((time) => time > new Date(0) && time < new Date(LAST_DATE), NOT_A_TIMESTAMP)
    .nullish(),
  rates: objectSchema.nullish(),
});

export function readJsonQuotes(text: string): QuoteSheet {
  const fields = parseFields(text);
  if (fields.error || fields.success === false || fields.result === "error") {
    throw new UnreadableRates("This is an error message from a provider, not rates.");
  }
  const { data: reply, error } = replySchema.safeParse({ ...keyedByBase(fields), ...fields });
  if (error) throw new UnreadableRates(error.issues.map(({ message }) => message).join(" "));
  if (!reply.rates) {
    throw new UnreadableRates('Found no "rates", and no one table under a base such as "usd".');
  }
  const date = reply.date ? readDate(reply.date) : reply.timestamp && utcDateOf(reply.timestamp);
  if (!date) throw new UnreadableRates('The rates have no "date" and no "timestamp".');

  const sheet = newQuoteSheet();
  if (reply.base) sheet.base = reply.base;
  if (reply.amount) sheet.amount = reply.amount;
  if (reply.timestamp) sheet.timestamp = reply.timestamp;
  for (const [key, value] of Object.entries(reply.rates)) {
    addQuote(sheet, { date, code: key.trim().toUpperCase(), figure: figureOf(value) });
  }
  return sheet;
}

/** The top-level fields by their lower-case names. Numbers stay text, with every digit. */
function parseFields(text: string): Record<string, unknown> {
  try {
    const fields = Object.entries(parse(text, null, (digits) => digits) as object);
    return Object.fromEntries(fields.map(([name, value]) => [name.toLowerCase(), value]));
  } catch (error) {
    const position = / at position \d+$/.exec((error as Error).message)?.[0] ?? "";
    throw new UnreadableRates(`The JSON is not valid${position}.`);
  }
}

function keyedByBase(fields: Record<string, unknown>): { base?: string; rates?: unknown } {
  const [table, another] = Object.entries(fields).filter(
    ([name, value]) => isCatalogued(name.toUpperCase()) && objectSchema.safeParse(value).success,
  );
  return table && !another && !fields.rates ? { base: table[0], rates: table[1] } : {};
}

function figureOf(value: unknown): string {
  return typeof value === "string" ? value.trim() : JSON.stringify(value);
}
