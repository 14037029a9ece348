import { expect, test } from "vitest";
import { CATALOGUE } from "./catalogue.ts";
import { ownTicker, searchCurrencies } from "./search.ts";

test.each([
  ["dong", "VND"],
  ["Đồng", "VND"],
  ["viet", "VND"],
  ["việt nam", "VND"],
  ["bitcoin", "BTC"],
  ["ethereum", "ETH"],
  ["portugal", "EUR"],
  ["euros", "EUR"],
  [" usd ", "USD"],
  ["mnt", "MNT"],
  ["mantle", "MANTLE"],
  ["gold", "XAU"],
])("%j finds %s first", (text, code) => {
  expect(searchCurrencies(text, CATALOGUE)[0].code).toBe(code);
});

test("a ticker that the catalogue lacks is offered as crypto", () => {
  expect(ownTicker("mycoin2", CATALOGUE)).toMatchObject({ code: "MYCOIN2", kind: "crypto" });
  expect(["eur", "x", "my coin"].map((text) => ownTicker(text, CATALOGUE))).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});
