import { codeForTicker, describeCurrency } from "@homesum/domain/currencies/catalogue.ts";
import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import { type DecimalText, Exact, toText } from "@homesum/domain/money/decimal.ts";
import { RATE_BASE } from "@homesum/domain/rates/schemas.ts";
import { readCsvQuotes } from "./csv-quotes.ts";
import { readJsonQuotes } from "./json-quotes.ts";
import type { QuoteSheet } from "./quote-sheet.ts";
import { noteSkipped, type Skipped } from "./skipped.ts";
import { UnreadableRates } from "./unreadable.ts";
import { LONG_WITHDRAWN } from "./withdrawn-codes.ts";

/** Units of `code` per 1 USD. */
type ReadRate = { code: string; date: PlainDate; rate: DecimalText; asOf: string };

export type RateReading = {
  base: string;
  count: number;
  /** Oldest first. */
  dates: readonly PlainDate[];
  skipped: Skipped;
  /** Divides on demand, so that decades of 50-digit rates are never in memory at once. */
  ratesOn: (date: PlainDate) => ReadRate[];
};

type ReadOptions = {
  /** For a source that names no base. */
  base?: string;
  /** The codes are coins' tickers, so none may become an ISO currency's. */
  coins?: boolean;
};

/** So many digits that the error of rebasing falls among those that a valuation drops. */
const Rebased = Exact.clone({ precision: 50 });

/** A source with this many ISO codes lists the world's currencies, and its MNT may be the tugrik. */
const WORLD_LIST = 100;

/** Reads a file or a feed's reply, in any of the four shapes. Throws `UnreadableRates`. */
export function readRates(bytes: Uint8Array, options: ReadOptions = {}): RateReading {
  const text = new TextDecoder().decode(bytes);
  const sheet = /^\s*\{/.test(text) ? readJsonQuotes(text) : readCsvQuotes(text);
  const { days, skipped } = sheet;
  const base = settleBase(sheet, options.base);

  const dollars = new Map<PlainDate, string>();
  let count = 0;
  for (const [date, quotes] of days) {
    const dollar = base === RATE_BASE ? sheet.amount : quotes.get(RATE_BASE);
    if (!dollar) {
      for (const code of quotes.keys()) noteSkipped(skipped, "on days with no USD rate", code);
      continue;
    }
    quotes.set(base, sheet.amount).delete(RATE_BASE);
    if (options.coins) keepCoins(quotes, skipped);
    else dropWithdrawn(quotes, skipped);
    if (quotes.size > 0) dollars.set(date, dollar);
    count += quotes.size;
  }
  if (count === 0) throw new UnreadableRates("Found no usable rate.");

  function ratesOn(date: PlainDate): ReadRate[] {
    const quoted = dollars.get(date);
    if (!quoted) return [];
    const dollar = new Rebased(quoted);
    const asOf = (sheet.timestamp ?? new Date(date)).toISOString();
    return [...(days.get(date) ?? [])].map(([code, figure]) => {
      const rate = dollar.eq(1) ? new Exact(figure) : Rebased.div(figure, dollar);
      return { code, date, rate: toText(rate), asOf };
    });
  }
  return { base, count, dates: [...dollars.keys()].sort(), skipped, ratesOn };
}

function settleBase({ base: stated, amount, days }: QuoteSheet, given: string | undefined): string {
  if (stated && given && stated !== given) {
    throw new UnreadableRates(`The file gives its base as ${stated}, but --base says ${given}.`);
  }
  const base = stated || given || RATE_BASE;
  const ratesOf = (code: string): string[] =>
    [...days.values()].flatMap((day) => day.get(code) ?? []);

  if (ratesOf(base).some((own) => !new Exact(own).eq(amount))) {
    throw new UnreadableRates(
      stated || given
        ? `The base cannot be ${base}, since the rate of ${base} is not 1.`
        : "No base currency is named, and it is not USD, whose rate is not 1. Import the file with --base, such as --base EUR.",
    );
  }
  if (base !== RATE_BASE && days.size > 0 && ratesOf(RATE_BASE).length === 0) {
    throw new UnreadableRates(
      `Rates per ${base} need a USD rate among them, to be stored per USD.`,
    );
  }
  return base;
}

function dropWithdrawn(quotes: Map<string, string>, skipped: Skipped): void {
  for (const code of quotes.keys()) {
    if (!LONG_WITHDRAWN.has(code)) continue;
    quotes.delete(code);
    noteSkipped(skipped, "of withdrawn currencies", code);
  }
}

function keepCoins(quotes: Map<string, string>, skipped: Skipped): void {
  const underIsoCodes = [...quotes].filter(([code]) => describeCurrency(code).kind !== "crypto");
  for (const [ticker, figure] of underIsoCodes) {
    quotes.delete(ticker);
    const code = underIsoCodes.length < WORLD_LIST && codeForTicker(ticker);
    if (code && !quotes.has(code)) quotes.set(code, figure);
    else noteSkipped(skipped, "of currencies in a feed of coins", ticker);
  }
}
