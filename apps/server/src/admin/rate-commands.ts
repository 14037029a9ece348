import { setTimeout as sleep } from "node:timers/promises";
import { type PlainDate, utcDateOf } from "@homesum/domain/dates/plain-date.ts";
import type { Command } from "commander";
import { type BackfillResult, backfillRates } from "../features/rates/backfill.ts";
import { importRates, readRateFile } from "../features/rates/importing.ts";
import { LARGEST_MOVE } from "../features/rates/jumps.ts";
import { describeSkipped } from "../features/rates/reading/skipped.ts";
import { adminSettingsSchema, readSettings, SettingsError } from "../settings.ts";
import { baseArgument, dateArgument } from "./arguments.ts";
import { counted, progressIn } from "./terminal.ts";
import { withDatabase } from "./with-database.ts";

export function addRateCommands(program: Command): void {
  program
    .command("import-rates")
    .description("load a file of rates: all of it, or nothing")
    .argument("<file>", "a JSON or CSV file")
    .option(
      "--base <code>",
      "the currency that the rates are per, if the file names none",
      baseArgument,
    )
    .action(importFile);
  program
    .command("backfill-rates")
    .description("fill missing days from RATES_HISTORY_URL, up to yesterday")
    .requiredOption("--from <date>", "the earliest day to fill", dateArgument)
    .action(backfill);
}

async function importFile(path: string, options: { base?: string }): Promise<void> {
  const reading = await readRateFile(path, options.base);
  const { base, count, dates, skipped } = reading;
  const showProgress = progressIn("rate");
  await withDatabase((db) =>
    importRates(db, reading, new Date(), (saved) => showProgress(saved, count)),
  );
  const period = dates.length === 1 ? dates[0] : `${dates[0]} to ${dates.at(-1)}`;
  console.log(`Imported ${counted(count, "rate")} for ${period}, read as units per ${base}.`);
  for (const line of describeSkipped(skipped)) console.log(line);
}

async function backfill({ from }: { from: PlainDate }): Promise<void> {
  const { RATES_HISTORY_URL: template } = readSettings(adminSettingsSchema, process.env);
  if (!template) throw new SettingsError("RATES_HISTORY_URL: is required, and must hold {date}");
  if (from >= utcDateOf(new Date())) throw new Error("--from must be a day before today, in UTC.");

  const history = { template, clock: () => new Date(), wait };
  reportBackfill(await withDatabase((db) => backfillRates(db, history, from, progressIn("day"))));
}

function wait(seconds: number): Promise<void> {
  console.log(`The feed limits its requests. Waiting ${counted(seconds, "second")}.`);
  return sleep(seconds * 1000);
}

function reportBackfill(result: BackfillResult): void {
  const { ratesAdded, daysAnswered, daysNotFound, heldBack, failures } = result;
  console.log(
    `Added ${counted(ratesAdded, "rate")} from the feed's replies for ${counted(daysAnswered, "day")}.`,
  );
  if (heldBack.size > 0) {
    const codes = [...heldBack].sort().join(", ");
    console.log(
      `Held back, over ${LARGEST_MOVE} times off the stored rates: ${codes}. import-rates loads a real jump.`,
    );
  }
  if (daysNotFound > 0)
    console.log(`The feed has nothing for ${counted(daysNotFound, "day")} (status 404).`);

  const last = failures.at(-1);
  if (last) {
    const failed = `${counted(failures.length, "day")} failed, the last being ${last.date}`;
    throw new Error(`${failed}: ${last.problem} Run the command again to go on.`);
  }
  if (daysNotFound > 0 && !result.hasEverAnswered)
    throw new Error("The feed knows none of these days. Check RATES_HISTORY_URL.");
}
