import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { Exact } from "../money/decimal.ts";
import { dayRatesOf } from "../rates/conversion.ts";
import { applySelection, createEntryInput, formatEntryInput } from "./entry-input.ts";
import { parseEntryInput } from "./parse-entry-input.ts";
import { entryDraftSchema } from "./schemas.ts";

const US = { decimal: ".", group: "," };
const GERMANY = { decimal: ",", group: "." };
const [usd, otherUsd, vnd, eur, eth] = ["USD", "USD", "VND", "EUR", "ETH"].map(
  (currency, index) => ({
    id: `00000000-0000-4000-8000-00000000000${index}`,
    currency,
  }),
);
const CONTEXT = {
  accounts: new Map([usd, otherUsd, vnd, eur, eth].map((account) => [account.id, account])),
  categories: new Map(),
  primary: "EUR",
  marks: US,
  liveRates: dayRatesOf([
    { code: "EUR", rate: "0.9" },
    { code: "VND", rate: "25400" },
  ]),
};
const TRANSFER = { type: "transfer", toAccountId: vnd.id };
const CUSTOM_RATE = { customRate: "1.125", customRateBase: "EUR", customRateQuote: "USD" };

function createInput(overrides) {
  const preset = { type: "expense", accountId: usd.id, toAccountId: vnd.id };
  return { ...createEntryInput(preset), amount: "50", ...overrides };
}

function openStoredEntry(overrides, marks = US) {
  const stored = entryDraftSchema.parse({
    type: "expense",
    accountId: usd.id,
    amount: "50",
    ...overrides,
  });
  const context = { ...CONTEXT, stored, marks };
  return { stored, context, input: formatEntryInput(stored, context) };
}

describe("the received amount", () => {
  test("is prefilled from the live rate", () => {
    expect(parseEntryInput(createInput(TRANSFER), CONTEXT).toAmount).toBe("1270000");
  });

  test("of a stored transfer is not recomputed from a new amount", () => {
    const { input, context } = openStoredEntry({ ...TRANSFER, toAmount: "1250000" });
    expect(parseEntryInput({ ...input, amount: "60" }, context).toAmount).toBe("1250000");
  });

  test("of a stored same-currency transfer is left for the server to imply", () => {
    const { input, context } = openStoredEntry({
      ...TRANSFER,
      toAccountId: otherUsd.id,
      toAmount: "50",
    });
    expect(parseEntryInput({ ...input, amount: "60" }, context).toAmount).toBeNull();
  });

  test("is required if there is no rate", () => {
    const input = createInput({ ...TRANSFER, toAccountId: eth.id });
    expect(() => parseEntryInput(input, CONTEXT)).toThrow("Enter the amount received.");
  });

  test("is optional in a schedule", () => {
    const context = { ...CONTEXT, liveRates: undefined, pricedLater: true };
    expect(parseEntryInput(createInput(TRANSFER), context).toAmount).toBeNull();
  });

  test("is required again when a stored transfer's destination changes currency", () => {
    const { input, context } = openStoredEntry({ ...TRANSFER, toAmount: "1250000" });
    const moved = applySelection(input, { toAccountId: eur.id }, context);
    expect(() => parseEntryInput(moved, context)).toThrow("Enter the amount received.");
  });

  test("is prefilled again when a new transfer's destination changes currency", () => {
    const input = createInput({ ...TRANSFER, toAmount: "1250000" });
    const moved = applySelection(input, { toAccountId: eur.id }, CONTEXT);
    expect(parseEntryInput(moved, CONTEXT).toAmount).toBe("45");
  });
});

describe("selecting an account", () => {
  test("in another currency clears a stored amount and custom rate", () => {
    const { input, context } = openStoredEntry(CUSTOM_RATE);
    const moved = applySelection(input, { accountId: vnd.id }, context);
    expect(moved).toMatchObject({ amount: "", customRate: "", customRateBase: null });
  });

  test("and then the original one restores the stored values", () => {
    const { input, context } = openStoredEntry(CUSTOM_RATE);
    const moved = applySelection(input, { accountId: vnd.id }, context);
    expect(applySelection(moved, { accountId: usd.id }, context)).toEqual(input);
  });

  test("in the same currency keeps a stored amount", () => {
    const { input, context } = openStoredEntry();
    expect(applySelection(input, { accountId: otherUsd.id }, context).amount).toBe("50.00");
  });

  test("keeps the digits typed into a new entry", () => {
    expect(applySelection(createInput(), { accountId: eur.id }, CONTEXT).amount).toBe("50");
  });

  test("that is the destination reverses the transfer", () => {
    const reversed = applySelection(createInput(TRANSFER), { accountId: vnd.id }, CONTEXT);
    expect(reversed).toMatchObject({ accountId: vnd.id, toAccountId: usd.id });
  });
});

test("selecting another type clears the category", () => {
  const input = createInput({ categoryId: "groceries" });
  expect(applySelection(input, { type: "income" }, CONTEXT).categoryId).toBeNull();
});

test("an expense omits the transfer fields", () => {
  const entry = parseEntryInput(createInput({ toAmount: "7" }), CONTEXT);
  expect(entry).toMatchObject({ toAccountId: null, toAmount: null });
});

test.each([
  ["a transfer", TRANSFER],
  ["a blank rate field", { customRate: " " }],
])("%s omits the custom rate", (_name, overrides) => {
  const entry = parseEntryInput(createInput({ ...CUSTOM_RATE, ...overrides }), CONTEXT);
  expect(entry).toMatchObject({ customRate: null, customRateBase: null, customRateQuote: null });
});

test.each([
  [{ amount: "" }, "amount: Enter an amount above zero."],
  [{ amount: "-5" }, "amount: Enter the amount without a minus sign."],
  [{ amount: "1.5k" }, "amount: Enter a number, such as 14.99."],
  [{ amount: "12.345" }, "amount: USD takes at most 2 decimals."],
  [{ amount: "1".repeat(21) }, "amount: Use at most 20 whole digits."],
  [
    { type: "adjustment", amount: "0", isDecrease: true },
    "amount: Enter an amount other than zero.",
  ],
  [{ ...TRANSFER, toAmount: "abc" }, "toAmount: Enter a number, such as 14.99."],
  [{ ...TRANSFER, toAccountId: null }, "toAccountId: Choose the account that receives the money."],
  [{ ...CUSTOM_RATE, customRate: "1,2,3" }, "customRate: Enter a number, such as 14.99."],
  [{ note: "x".repeat(501) }, "note: Use at most 500 characters."],
])("invalid input %# is rejected with its field's message", (overrides, expected) => {
  expect(() => parseEntryInput(createInput(overrides), CONTEXT)).toThrow(expected);
});

test("parsing an unedited stored entry returns the same entry", () => {
  const amounts = fc
    .tuple(fc.oneof(fc.bigInt(1n, 10n ** 19n), fc.bigInt(1n, 999_999n)), fc.nat(18))
    .map(([units, decimals]) => new Exact(`${units}e-${decimals}`).toFixed());
  const entries = fc.tuple(amounts, amounts).chain(([amount, second]) =>
    fc.constantFrom(
      {
        accountId: eth.id,
        amount,
        customRate: second,
        customRateBase: "ETH",
        customRateQuote: "EUR",
      },
      { type: "adjustment", accountId: eth.id, amount: `-${amount}` },
      { type: "transfer", toAccountId: eth.id, toAmount: amount },
    ),
  );
  fc.assert(
    fc.property(entries, fc.constantFrom(US, GERMANY), (overrides, marks) => {
      const { stored, input, context } = openStoredEntry(overrides, marks);
      expect(parseEntryInput(input, context)).toEqual(stored);
    }),
  );
});
