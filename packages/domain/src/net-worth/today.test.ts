import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { Exact, sumOf } from "../money/decimal.ts";
import { dayRatesOf } from "../rates/conversion.ts";
import { valueToday } from "./today.ts";

const TODAY = "2027-01-07";

/** Each holding is `[currency, yesterday's balance, today's]`. */
function value(holdings, ratesYesterday, ratesToday, primary = "EUR") {
  const held = holdings.map(([currency, before, balance = before], id) => ({
    account: { id, currency, balance },
    change: new Exact(balance).minus(before).toFixed(),
  }));
  const book = (date) =>
    dayRatesOf(
      Object.entries(date === TODAY ? ratesToday : ratesYesterday).map(([code, rate]) => ({
        code,
        rate,
        date,
      })),
    );
  return valueToday(held, book, primary, TODAY);
}

test.each([
  ["100", "100", "92.00", { total: "2.00", balance: "0.00", fx: "2.00" }],
  ["100", "150", "138.00", { total: "48.00", balance: "46.00", fx: "2.00" }],
  ["100.25", "110.30", "101.48", { total: "11.25", balance: "9.25", fx: "2.00" }],
])("%s then %s USD, at 0.90 then 0.92", (before, after, total, delta) => {
  expect(value([["USD", before, after]], { EUR: "0.90" }, { EUR: "0.92" })).toMatchObject({
    total,
    delta,
  });
});

test("an exact half rounds away from zero, though the division does not end", () => {
  const rates = { EUR: "0.9005", VND: "26000" };
  expect(value([["VND", "260000"]], rates, rates).total).toBe("9.01");
  expect(value([["VND", "-260000"]], rates, rates).total).toBe("-9.01");
});

test("a balance with no rate is left out and named", () => {
  const worth = value(
    [
      ["EUR", "100"],
      ["VND", "5000000"],
      ["TON", "0"],
    ],
    {},
    {},
  );
  expect(worth).toMatchObject({ total: "100.00", unpriced: ["VND"] });
  expect(worth.accounts.map((account) => account.converted)).toEqual(["100.00", null, null]);
});

test("a first rate is no gain, whether it is the holding's or the primary's", () => {
  const today = { EUR: "0.9", VND: "25000" };
  for (const yesterday of [{ EUR: "0.9" }, { VND: "20000" }]) {
    expect(value([["VND", "2500000"]], yesterday, today)).toMatchObject({
      total: "90.00",
      delta: { total: "0.00" },
    });
  }
});

test("a loss too small to show is no negative zero", () => {
  expect(value([["USD", "0", "-0.01"]], { EUR: "0.4" }, { EUR: "0.4" })).toMatchObject({
    total: "0.00",
    delta: { total: "0.00" },
  });
});

describe("whatever is held", () => {
  const CODES = ["EUR", "JPY", "KWD", "BTC"];
  const currency = fc.constantFrom("USD", "NORATE", ...CODES);
  const amount = fc
    .tuple(fc.bigInt(-(10n ** 15n), 10n ** 15n), fc.nat(18))
    .map(([units, places]) => new Exact(`${units}e-${places}`).toFixed());
  const rate = fc
    .tuple(fc.integer({ min: 1 }), fc.integer({ min: 4, max: 14 }))
    .map(([units, places]) => `${units}e-${places}`);
  const rates = fc.record(Object.fromEntries(CODES.map((code) => [code, rate])), {
    requiredKeys: [],
  });
  const holdings = fc.array(fc.tuple(currency, amount, amount), { maxLength: 12 });
  const addsUp = (rows, total) => {
    expect(sumOf(rows.filter(Boolean)).toFixed()).toBe(new Exact(total).toFixed());
  };

  test("the parts add up to the delta, and the rows to their headings", () => {
    fc.assert(
      fc.property(holdings, rates, rates, currency, (held, before, moved, primary) => {
        const worth = value(held, before, { ...before, ...moved }, primary);
        addsUp([worth.delta.balance, worth.delta.fx], worth.delta.total);
        addsUp(
          worth.accounts.map((row) => row.converted),
          worth.total,
        );
        addsUp(
          worth.currencies.map((row) => row.converted),
          worth.total,
        );
        addsUp(
          worth.currencies.map((row) => row.fx),
          worth.delta.fx,
        );
        addsUp(
          worth.movedAccounts.map((row) => row.converted),
          worth.delta.balance,
        );
      }),
      { numRuns: 300 },
    );
  });

  test("unchanged rates have no effect", () => {
    fc.assert(
      fc.property(holdings, rates, currency, (held, same, primary) =>
        addsUp([], value(held, same, same, primary).delta.fx),
      ),
    );
  });

  test("a transfer within one currency changes nothing", () => {
    fc.assert(
      fc.property(
        holdings,
        rates,
        currency,
        currency,
        amount,
        (held, same, code, primary, sent) => {
          const transfer = [
            [code, "0", sent],
            [code, "0", new Exact(sent).neg().toFixed()],
          ];
          const { total, delta } = value(held, same, same, primary);
          expect(value([...held, ...transfer], same, same, primary)).toMatchObject({
            total,
            delta,
          });
        },
      ),
    );
  });
});
