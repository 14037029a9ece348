import { GROUPINGS } from "@homesum/domain/dates/periods.ts";
import { shiftDays } from "@homesum/domain/dates/plain-date.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import fc from "fast-check";
import { expect, test } from "vitest";

const server = serverForFile();
const OPENING_DATE = "2026-12-29";
const PATHS = ["/net-worth", ...GROUPINGS.map((group) => `/snapshots?group=${group}`)];

const amounts = fc.integer({ min: 1, max: 1_000_000 }).map((cents) => (cents / 100).toFixed(2));

/** Each day's edits are back-dated, so they invalidate snapshots that are already written. */
const dailyEdits = fc.record({
  type: fc.constantFrom("income", "expense"),
  amount: amounts,
  entryAgeDays: fc.nat(5),
  rate: amounts,
  rateAgeDays: fc.nat(5),
  primaryCurrency: fc.constantFrom("EUR", "USD"),
});

test("deleting every snapshot changes no figure", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(dailyEdits, { minLength: 2, maxLength: 6 }), async (editsByDay) => {
      await server.reset();
      server.setNow(`${OPENING_DATE}T12:00:00Z`);
      const user = await server.newUser();
      const account = await user.addAccount("USD", "1000");
      for (const [dayIndex, edits] of editsByDay.entries()) {
        const today = shiftDays(OPENING_DATE, dayIndex);
        server.setNow(`${today}T12:00:00Z`);
        await user.post("/catch-up");
        await user.add(edits.type, account, edits.amount, shiftDays(today, -edits.entryAgeDays));
        await server.setRates(shiftDays(today, -edits.rateAgeDays), { EUR: edits.rate });
        await user.patch("/profile", { primaryCurrency: edits.primaryCurrency });
      }
      const fetchFigures = () => Promise.all(PATHS.map((path) => user.get(path)));
      const expected = await fetchFigures();

      const deleted = await server.sql`delete from daily_snapshots returning date`;

      expect(deleted).toHaveLength(editsByDay.length);
      expect(await fetchFigures()).toEqual(expected);
    }),
    { numRuns: 10 },
  );
});
