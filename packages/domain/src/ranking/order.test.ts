import { expect, test } from "vitest";
import { orderByUsage } from "./order.ts";

const accounts = ["zinc", "Épargne", "Wallet", "bank"].map((name) => ({ id: `id-${name}`, name }));
const stat = (entityType, entityId, score) => ({ entityType, entityId, score });
const namesBy = (stats) => orderByUsage(accounts, "account", stats).map(({ name }) => name);

test("with no history the order is alphabetical, whatever the case and accents", () => {
  expect(namesBy([])).toEqual(["bank", "Épargne", "Wallet", "zinc"]);
});

test("the most used come first, and ties are alphabetical", () => {
  const stats = [
    stat("account", "id-zinc", "9"),
    stat("account", "id-Épargne", "9"),
    stat("account", "id-Wallet", "10"),
    stat("category", "id-bank", "50"),
  ];
  expect(namesBy(stats)).toEqual(["Wallet", "Épargne", "zinc", "bank"]);
});

test("currencies go by their code", () => {
  const currencies = [
    { code: "VND", name: "Dong" },
    { code: "EUR", name: "Euro" },
    { code: "CHF", name: "Swiss Franc" },
  ];
  const ordered = orderByUsage(currencies, "currency", [stat("currency", "VND", "1")]);
  expect(ordered.map(({ code }) => code)).toEqual(["VND", "CHF", "EUR"]);
});
