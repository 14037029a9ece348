import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { TODAY, YESTERDAY } from "../support/test-server.ts";
import { buildErrorReply, describeContract } from "./backends.ts";
import { createRow } from "./drafts.ts";

describeContract((api) => {
  let user, wallet, savings, food, coffee;

  beforeEach(async () => {
    await api.setRates("2026-01-01", { EUR: "0.8" });
    await api.setRates(TODAY, { EUR: "0.9" });
    user = await api.newUser();
    wallet = await user.addAccount("USD", "100", { name: "Wallet" });
    savings = await user.addAccount("EUR", "0", { name: "Savings" });
    food = await user.addCategory("Food");
    coffee = await user.addCategory("Coffee", food);
  });

  function addTransfer() {
    return user.add("transfer", wallet, "50", TODAY, { toAccountId: savings.id, toAmount: "45" });
  }

  async function listItems(path) {
    return (await user.get(path)).items;
  }

  describe("accounts", () => {
    test("omitted fields get defaults", () => {
      expect(savings).toMatchObject({
        openingDate: TODAY,
        emoji: "🏦",
        color: "#1a9aa3",
        archived: false,
      });
    });

    test("a balance sums the transactions up to today", async () => {
      await user.add("income", wallet, "20", YESTERDAY);
      await user.add("expense", wallet, "0.5", TODAY);
      await user.add("expense", wallet, "7", "2027-01-08");
      await addTransfer();
      expect(await listItems("/accounts")).toMatchObject([{ balance: "69.5" }, { balance: "45" }]);
    });

    test("usage counts the dependent rows", async () => {
      await addTransfer();
      await user.add("expense", wallet, "7", "2027-01-08");
      await createRow(user, "schedules", wallet);
      await createRow(user, "goals", wallet);
      expect(await user.get(`/accounts/${wallet.id}/usage`)).toEqual({
        transactions: 2,
        transfers: 1,
        upcoming: 1,
        schedules: 1,
        goals: 1,
      });
    });

    test("a repeated balance update records one adjustment", async () => {
      const body = { id: randomUUID(), balance: "80" };
      await user.post(`/accounts/${wallet.id}/balance`, body);
      expect(await user.post(`/accounts/${wallet.id}/balance`, body)).toMatchObject({
        balance: "80",
      });
      expect(await listItems("/transactions")).toMatchObject([
        { id: body.id, type: "adjustment", amount: "-20" },
      ]);
    });

    test("reordering moves the given ids to the start", async () => {
      await user.post("/accounts/order", { ids: [savings.id] });
      expect(await listItems("/accounts")).toMatchObject([{ name: "Savings" }, { name: "Wallet" }]);
    });

    test("changing the currency of a used account returns 409", async () => {
      await addTransfer();
      const reply = await user.send("PATCH", `/accounts/${savings.id}`, { currency: "JPY" });
      expect(reply).toMatchObject(buildErrorReply(409, "currency_locked"));
    });

    test("archiving a non-zero balance returns 409", async () => {
      const reply = await user.send("PATCH", `/accounts/${wallet.id}`, { archived: true });
      expect(reply).toMatchObject(buildErrorReply(409, "account_not_empty"));
    });

    test("archiving pauses the account's schedules", async () => {
      await createRow(user, "schedules", savings);
      await user.patch(`/accounts/${savings.id}`, { archived: true });
      expect(await listItems("/schedules")).toMatchObject([{ status: "paused" }]);
    });

    test.each(["transactions", "schedules", "goals"])(
      "deletion cascades to %s",
      async (collection) => {
        await createRow(user, collection, wallet);
        await user.delete(`/accounts/${wallet.id}`);
        expect(await listItems(`/${collection}`)).toEqual([]);
      },
    );

    test("deleting a transfer's source leaves an adjustment on its destination", async () => {
      await addTransfer();
      await user.delete(`/accounts/${wallet.id}`);
      expect(await listItems("/transactions")).toMatchObject([
        { type: "adjustment", accountId: savings.id, amount: "45", note: "Transfer from Wallet" },
      ]);
    });

    test("deleting a transfer's destination leaves an adjustment on its source", async () => {
      await addTransfer();
      await user.delete(`/accounts/${savings.id}`);
      expect(await listItems("/transactions")).toMatchObject([
        { type: "adjustment", accountId: wallet.id, amount: "-50", note: "Transfer to Savings" },
      ]);
    });

    test("deletion removes the id from chart filters", async () => {
      await createRow(user, "charts", wallet, { accountIds: [wallet.id] });
      await user.delete(`/accounts/${wallet.id}`);
      expect(await listItems("/charts")).toMatchObject([{ accountIds: [] }]);
    });
  });

  describe("transactions", () => {
    let espresso;

    beforeEach(async () => {
      espresso = await user.add("expense", wallet, "10", YESTERDAY, {
        note: "Espresso",
        categoryId: coffee.id,
      });
      await user.add("income", savings, "20", TODAY, { note: "Refund" });
      await addTransfer();
    });

    async function listAmounts(queryString) {
      return (await listItems(`/transactions?${queryString}`)).map(({ amount }) => amount);
    }

    test("converted uses the rate of the transaction's date", () => {
      expect(espresso).toMatchObject({ converted: "8.00", convertedCurrency: "EUR" });
    });

    test.each([
      ["", ["50", "20", "10"]],
      ["type=income", ["20"]],
      [`from=${TODAY}`, ["50", "20"]],
      [`to=${YESTERDAY}`, ["10"]],
      ["categoryId=none", ["50", "20"]],
      ["q=ESPRES", ["10"]],
      ["q=food+wallet", ["10"]],
      ["q=savings", ["50", "20"]],
    ])("the query '%s' lists the amounts %j", async (queryString, expected) => {
      expect(await listAmounts(queryString)).toEqual(expected);
    });

    test("accountId matches the destination of a transfer", async () => {
      expect(await listAmounts(`accountId=${savings.id}`)).toEqual(["50", "20"]);
    });

    test("categoryId matches descendants", async () => {
      expect(await listAmounts(`categoryId=${food.id}`)).toEqual(["10"]);
    });

    test("nextCursor continues after the last row of a page", async () => {
      const { nextCursor } = await user.get("/transactions?limit=1");
      expect(await user.get(`/transactions?limit=2&cursor=${nextCursor}`)).toMatchObject({
        items: [{ amount: "20" }, { amount: "10" }],
        nextCursor: null,
      });
    });

    test("moving to another currency without an amount returns 422", async () => {
      const reply = await user.send("PATCH", `/transactions/${espresso.id}`, {
        accountId: savings.id,
      });
      expect(reply).toMatchObject(
        buildErrorReply(422, "invalid", { amount: "Enter the amount again, in EUR." }),
      );
    });

    test("restore undoes the latest deletion", async () => {
      await user.delete(`/transactions/${espresso.id}`);
      await user.post(`/transactions/${espresso.id}/restore`);
      expect(await user.get(`/transactions/${espresso.id}`)).toEqual(espresso);
    });
  });

  describe("categories", () => {
    beforeEach(async () => {
      const template = {
        type: "expense",
        accountId: wallet.id,
        amount: "3",
        categoryId: coffee.id,
      };
      await createRow(user, "transactions", wallet, template);
      await createRow(user, "schedules", wallet, { template });
    });

    test("usage includes descendants", async () => {
      expect(await user.get(`/categories/${food.id}/usage`)).toEqual({
        subcategories: 1,
        transactions: 1,
        schedules: 1,
      });
    });

    test("a parentId that forms a cycle returns 422", async () => {
      const reply = await user.send("PATCH", `/categories/${food.id}`, { parentId: coffee.id });
      expect(reply).toMatchObject(
        buildErrorReply(422, "invalid", { parentId: expect.any(String) }),
      );
    });

    test("deletion cascades to descendants", async () => {
      await user.delete(`/categories/${food.id}`);
      expect((await user.send("GET", `/categories/${coffee.id}`)).status).toBe(404);
    });

    test("deletion clears categoryId in transactions and schedules", async () => {
      await user.delete(`/categories/${food.id}`);
      expect(await listItems("/transactions")).toMatchObject([{ categoryId: null }]);
      expect(await listItems("/schedules")).toMatchObject([{ template: { categoryId: null } }]);
    });
  });
});
