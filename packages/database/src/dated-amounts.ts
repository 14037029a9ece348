import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import type { DecimalText } from "@homesum/domain/money/decimal.ts";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

const DATE_LENGTH = "YYYY-MM-DD".length;

/** Aggregates rows into one string, which is several times cheaper to read than rows or JSON. */
export function aggregateDatedAmounts(date: SQLWrapper, amount: SQLWrapper): SQL {
  return sql`coalesce(string_agg(${date}::text || ${amount}::text, ','), '')`;
}

/** Decodes the result of `aggregateDatedAmounts`. */
export function parseDatedAmounts(text: string): [PlainDate, DecimalText][] {
  if (text === "") return [];
  return text
    .split(",")
    .map((pair) => [
      pair.slice(0, DATE_LENGTH) as PlainDate,
      pair.slice(DATE_LENGTH) as DecimalText,
    ]);
}
