import { expect, test } from "vitest";
import { Exact } from "./decimal.ts";
import { shareRounding } from "./share-rounding.ts";

test.each([
  [["0.334", "0.333", "0.333"], "1.00", ["0.34", "0.33", "0.33"]],
  [["0.006", "0.005", "0", "5"], "5.01", ["0.01", "0.00", "0.00", "5.00"]],
  [["-0.334", "-0.333", "-0.333"], "-1.00", ["-0.34", "-0.33", "-0.33"]],
  [["0", "1"], "1.01", ["0.00", "1.01"]],
])("%j under %s show as %j", (rows, total, shown) => {
  const shares = shareRounding(
    new Map(rows.map((row, at) => [at, new Exact(row)])),
    new Exact(total),
    2,
  );
  expect([...shares.values()].map((share) => share.toFixed(2))).toEqual(shown);
});
