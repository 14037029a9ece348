import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import type { Queryable } from "@homesum/database/connection.ts";
import { changeRates, type NewRate, saveDatedRates } from "./rate-writes.ts";
import { type RateReading, readRates } from "./reading/read-rates.ts";
import { UnreadableRates } from "./reading/unreadable.ts";

const LARGEST_FILE_MB = 20;
const RATES_A_STATEMENT = 2_000;

/** Users see a rate's source, so it holds no path. */
const FILE_SOURCE = "file";

export async function readRateFile(path: string, base?: string): Promise<RateReading> {
  const limit = LARGEST_FILE_MB * 1_000_000;
  // `end` is inclusive, so a file over the limit shows by one byte.
  const bytes = await buffer(createReadStream(path, { end: limit }));
  if (bytes.length > limit) {
    throw new UnreadableRates(`The file is larger than ${LARGEST_FILE_MB} MB. Split it.`);
  }
  return readRates(bytes, { base });
}

/** Stores every rate or none. Each replaces what its code had on that date. */
export function importRates(
  db: Queryable,
  { dates, ratesOn }: RateReading,
  now: Date,
  onProgress?: (saved: number) => void,
): Promise<void> {
  return changeRates(db, async (locked) => {
    let batch: NewRate[] = [];
    let saved = 0;
    for (const date of dates) {
      for (const rate of ratesOn(date)) batch.push({ source: FILE_SOURCE, ...rate });
      if (batch.length < RATES_A_STATEMENT && date !== dates.at(-1)) continue;
      await saveDatedRates(locked, batch, now);
      saved += batch.length;
      batch = [];
      onProgress?.(saved);
    }
  });
}
