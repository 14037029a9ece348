import { CODE_PATTERN } from "@homesum/domain/currencies/catalogue.ts";
import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import { Exact } from "@homesum/domain/money/decimal.ts";
import { noteSkipped, type Skipped } from "./skipped.ts";
import { UnreadableRates } from "./unreadable.ts";

/** Rates as their source gives them: units of each code per `amount` of `base`. */
export type QuoteSheet = {
  base?: string;
  amount: string;
  /** The time of the rates, where the source gives one. */
  timestamp?: Date;
  days: Map<PlainDate, Map<string, string>>;
  size: number;
  skipped: Skipped;
};

type Quote = { date: PlainDate; code: string; figure: string; line?: number };

const MOST_RATES = 1_000_000;
const MOST_CODES_A_DAY = 20_000;
export const NO_FIGURE = /^(|[-–—.]|#?n\/?a|n\.a\.|nd|nan|null|none)$/i;
const NUMBER = /^[-+]?\d{1,100}(\.\d{1,100})?(e[-+]?\d{1,9})?$/i;
const LARGEST_EXPONENT = 30;

export function newQuoteSheet(): QuoteSheet {
  return { amount: "1", days: new Map(), size: 0, skipped: new Map() };
}

export function addQuote(sheet: QuoteSheet, { date, code, figure, line }: Quote): void {
  const isCode = CODE_PATTERN.test(code);
  const fault = isCode ? faultOfFigure(figure) : "with no currency code";
  if (fault) {
    const place = line ? `line ${line}` : undefined;
    noteSkipped(sheet.skipped, fault, isCode ? code : place);
    return;
  }

  const day = sheet.days.get(date) ?? new Map<string, string>();
  const earlier = day.get(code);
  if (earlier && !new Exact(earlier).eq(figure)) {
    throw new UnreadableRates(`This code has two different rates on ${date}.`, {
      line,
      value: code,
    });
  }
  sheet.days.set(date, day.set(code, figure));
  sheet.size += 1;
  if (sheet.size > MOST_RATES) throw tooMany(MOST_RATES, "rates");
  if (day.size > MOST_CODES_A_DAY) throw tooMany(MOST_CODES_A_DAY, "codes on one day");
}

export function faultOfFigure(figure: string): string | undefined {
  if (NO_FIGURE.test(figure)) return "empty or N/A";
  if (!NUMBER.test(figure)) return "not a number";
  const value = new Exact(figure);
  if (value.lte(0)) return "zero or negative";
  return Math.abs(value.e) > LARGEST_EXPONENT ? "out of range" : undefined;
}

export function tooMany(limit: number, things: string): UnreadableRates {
  return new UnreadableRates(`There are more than ${limit.toLocaleString("en")} ${things}.`);
}
