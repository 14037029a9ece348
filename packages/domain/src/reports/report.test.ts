import fc from "fast-check";
import { expect, test } from "vitest";
import { chartDataOf } from "../charts/chart-data.ts";
import { GROUPINGS } from "../dates/periods.ts";
import { daysBetween, shiftDays } from "../dates/plain-date.ts";
import { dayRatesOf } from "../rates/conversion.ts";
import { buildReport } from "./report.ts";

const KINDS = ["income", "expense"];
const FROM = "2027-12-10";
const DAYS = 100;
const TO = shiftDays(FROM, DAYS);

/** Each kind has eight top-level categories, and three levels under the first. */
const PARENTS = [...Array(8).fill(null), 0, 0, 8, 8, 10];
const idOf = (kind, index) => (index === null ? null : `${kind}-${index}`);
const categories = KINDS.flatMap((kind) =>
  PARENTS.map((parent, index) => ({
    id: idOf(kind, index),
    parentId: idOf(kind, parent),
    kind,
    name: `Category ${index}`,
    color: "#64748b",
  })),
);

/** Units to the euro. Each divides `COMMON_MULTIPLE`, so whole numbers give the exact sum. */
const COMMON_MULTIPLE = 840n;
const rateOn = (code, date) => ({ EUR: 1, PLN: 3, JPY: 2 + (daysBetween(FROM, date) % 7) })[code];
const CODES = ["EUR", "PLN", "JPY"];
const book = (date) => dayRatesOf(CODES.map((code) => ({ code, rate: `${rateOn(code, date)}` })));

const anyEntry = fc
  .record({
    kind: fc.constantFrom(...KINDS),
    date: fc.nat(DAYS).map((day) => shiftDays(FROM, day)),
    currency: fc.constantFrom(...CODES),
    cents: fc.oneof(fc.bigInt(1n, 9n), fc.bigInt(1n, 10n ** 21n)),
    category: fc.option(fc.nat(PARENTS.length - 1)),
  })
  .map((entry) => ({
    ...entry,
    amounts: [[entry.date, `${entry.cents}e-2`]],
    categoryId: idOf(entry.kind, entry.category),
  }));

const sum = (values) => values.reduce((a, b) => a + b, 0n);
const centsOf = (figure) => BigInt(figure.replace(".", ""));
const sumOfField = (rows, field) => sum(rows.map((row) => centsOf(row[field])));
const scaledWorth = (entries) =>
  sum(
    entries.map(
      ({ cents, currency, date }) => (cents * COMMON_MULTIPLE) / BigInt(rateOn(currency, date)),
    ),
  );
const reportOn = (entries, grouping) =>
  buildReport(entries, { from: FROM, to: TO, grouping }, { categories, book, primary: "EUR" });

function forAnyLedger(check) {
  const entries = fc.array(anyEntry, { maxLength: 80, size: "max" });
  fc.assert(
    fc.property(
      entries,
      fc.constantFrom(...GROUPINGS),
      fc.constantFrom(...KINDS),
      (all, grouping, kind) => {
        const ofKind = all.filter((entry) => entry.kind === kind);
        check(reportOn(all, grouping), { all, grouping, kind, ofKind });
      },
    ),
  );
}

function expectWithinACent(figure, entries) {
  const gap = centsOf(figure) * COMMON_MULTIPLE - scaledWorth(entries);
  expect(gap < 0n ? -gap : gap).toBeLessThan(COMMON_MULTIPLE);
}

test("a total is the exact sum, rounded once", () => {
  forAnyLedger((report, { kind, ofKind }) => {
    expect(centsOf(report[kind])).toBe(
      (scaledWorth(ofKind) + COMMON_MULTIPLE / 2n) / COMMON_MULTIPLE,
    );
  });
});

test("periods cover the range with no gap, add up to the totals, and each nets out", () => {
  forAnyLedger((report, { kind, ofKind }) => {
    const { periods } = report;
    expect([...periods.map(({ from }) => from), shiftDays(TO, 1)]).toEqual([
      FROM,
      ...periods.map(({ to }) => shiftDays(to, 1)),
    ]);
    for (const field of [...KINDS, "net"])
      expect(sumOfField(periods, field)).toBe(centsOf(report[field]));
    for (const period of periods) {
      expect(centsOf(period.net)).toBe(centsOf(period.income) - centsOf(period.expense));
      expectWithinACent(
        period[kind],
        ofKind.filter(({ date }) => date >= period.from && date <= period.to),
      );
    }
  });
});

test("categories add up to the total, and subcategories to their parent", () => {
  forAnyLedger((report, { kind, ofKind }) => {
    const lines = report.categories.filter((line) => line.kind === kind);
    expect(sumOfField(lines, "amount")).toBe(centsOf(report[kind]));
    for (const { categoryId, amount, direct, subcategories } of lines) {
      expect(centsOf(direct) + sumOfField(subcategories, "amount")).toBe(centsOf(amount));
      expectWithinACent(
        direct,
        ofKind.filter((entry) => entry.categoryId === categoryId),
      );
      lines.push(...subcategories);
    }
  });
});

test("a pie's slices add up to its kind's total, each in a color of its own", () => {
  forAnyLedger((report, { kind }) => {
    const { pies } = chartDataOf({ type: "pie", categoryIds: null }, report);
    const slices = pies.find((pie) => pie.kind === kind)?.slices ?? [];
    expect(sumOfField(slices, "amount")).toBe(centsOf(report[kind]));
    expect(slices.length).toBeLessThanOrEqual(6);
    expect(new Set(slices.map(({ color }) => color)).size).toBe(slices.length);
  });
});

test("the order of the entries moves no cent", () => {
  forAnyLedger((report, { all, grouping }) => {
    expect(reportOn(all.toReversed(), grouping)).toEqual(report);
  });
});
