import { expect, test } from "vitest";
import { getAccountChanges } from "./changes.ts";

const stored = { name: "Wallet", openingBalance: "100" };

test("omits unchanged fields", () => {
  expect(getAccountChanges(stored, { ...stored, name: "Cash" })).toEqual({ name: "Cash" });
});

test("includes a field that was reverted after a failed attempt", () => {
  expect(getAccountChanges(stored, stored, { name: "Cash" })).toEqual({ name: "Wallet" });
});
