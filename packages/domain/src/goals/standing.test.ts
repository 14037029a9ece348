import fc from "fast-check";
import { expect, test } from "vitest";
import { shiftDays, shiftMonths } from "../dates/plain-date.ts";
import { Exact } from "../money/decimal.ts";
import { goalStanding } from "./standing.ts";

const TODAY = "2027-01-31";
const standing = (target, balance, deadline = null, currency = "EUR", today = TODAY) =>
  goalStanding({ target, deadline }, { balance, currency }, today);

test.each([
  ["EUR", "333.34"],
  ["JPY", "334"],
  ["KWD", "333.334"],
  ["BTC", "333.33333334"],
])("1,000 %s over three months is %s a month", (currency, need) => {
  expect(standing("1000", "0", "2027-04-30", currency).monthlyNeed).toBe(need);
});

test("a goal that lacks its last digit is not shown as full", () => {
  const almost = standing("1", "0.999999999999999999", "2027-04-30", "ETH");
  expect(almost).toMatchObject({ percent: 99, reached: false, monthlyNeed: "0.00000001" });
  expect(almost.progress).toBeLessThan(1);
});

test("a debt shows no progress and adds to the need, and a surplus needs nothing", () => {
  expect(standing("100", "-50", TODAY)).toMatchObject({
    progress: 0,
    percent: 0,
    monthlyNeed: "150.00",
  });
  expect(standing("100", "250", TODAY)).toMatchObject({
    progress: 1,
    percent: 100,
    monthlyNeed: "0.00",
  });
});

test("months left is the fewest, at least one, that reach the deadline", () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.integer({ min: -400, max: 1500 }), (day, ahead) => {
      const today = shiftDays(TODAY, day);
      const deadline = shiftDays(today, ahead);
      let fewest = 1;
      while (shiftMonths(today, fewest) < deadline) fewest++;
      expect(standing("1", "0", deadline, "EUR", today).monthsLeft).toBe(fewest);
    }),
    { numRuns: 1000 },
  );
});

test("the monthly need reaches the target, and a cent less would not", () => {
  fc.assert(
    fc.property(
      fc.bigInt(1n, 10n ** 22n - 1n),
      fc.integer({ min: 1, max: 800 }),
      (cents, months) => {
        const target = new Exact(`${cents}e-2`).toFixed();
        const need = BigInt(
          standing(target, "0", shiftMonths(TODAY, months)).monthlyNeed.replace(".", ""),
        );
        expect(need * BigInt(months)).toBeGreaterThanOrEqual(cents);
        expect((need - 1n) * BigInt(months)).toBeLessThan(cents);
      },
    ),
  );
});
