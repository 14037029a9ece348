import { randomUUID } from "node:crypto";
import { TODAY, YESTERDAY } from "../support/test-server.ts";

/** A schema-valid request for each route that takes input, on the rows named by `ids`. */
export function buildValidRequests(ids) {
  const id = randomUUID();
  const appearance = { name: "Name", emoji: "🏦", color: "#2e9e6f" };
  const account = {
    ...appearance,
    kind: "bank",
    currency: "USD",
    openingBalance: "1",
    openingDate: YESTERDAY,
  };
  const category = { ...appearance, kind: "expense", parentId: null };
  const template = {
    type: "expense",
    accountId: ids.dollarAccount,
    amount: "1",
    toAccountId: null,
    toAmount: null,
    categoryId: ids.category,
    note: "Note",
    customRate: "0.9",
    customRateBase: "USD",
    customRateQuote: "EUR",
  };
  const transaction = { ...template, date: TODAY };
  const schedule = {
    template,
    frequency: "yearly",
    startDate: TODAY,
    status: "active",
    isSubscription: true,
  };
  const goal = { accountId: ids.dollarAccount, target: "10", deadline: "2028-01-01" };
  const chart = {
    name: "Name",
    accountIds: [ids.account],
    categoryIds: [ids.category],
    type: "pie",
    range: "all",
    grouping: "month",
  };
  const period = { query: { from: YESTERDAY, to: TODAY, group: "month" } };
  const emailCode = { email: "ana@example.com", code: "123456" };
  const identity = { ...emailCode, idToken: "token", nonce: "nonce" };
  const filter = {
    accountId: ids.account,
    categoryId: ids.category,
    type: "expense",
    from: YESTERDAY,
    to: TODAY,
  };

  return {
    "post /auth/code": { body: { email: emailCode.email } },
    "post /auth/verify": { body: emailCode },
    "post /auth/apple": { body: { ...identity, authorizationCode: "code" } },
    "post /auth/google": { body: identity },
    "patch /profile": { body: { primaryCurrency: "EUR", timeZone: "Europe/Lisbon" } },
    "post /billing/entitlement": { body: { receipt: "receipt" } },
    "get /export": { query: { format: "json" } },
    "post /suggestions": { body: { id, text: "Text" } },
    "post /push-token": { body: { token: "token" } },
    "post /accounts": { body: { id, ...account } },
    "patch /accounts/:id": { id: ids.dollarAccount, body: account },
    "post /accounts/order": { body: { ids: [ids.dollarAccount, ids.account] } },
    "post /accounts/:id/balance": { id: ids.account, body: { id, balance: "5" } },
    "get /transactions": { query: { ...filter, q: "music", cursor: `${TODAY}_1`, limit: 10 } },
    "post /transactions": { body: { id, ...transaction } },
    "post /transactions/batch": { body: { items: [{ ...transaction }, { id, ...transaction }] } },
    "patch /transactions/:id": { id: ids.transaction, body: transaction },
    "post /categories": { body: { id, ...category } },
    "patch /categories/:id": { id: ids.category, body: category },
    "post /charts": { body: { id, ...chart } },
    "patch /charts/:id": { id: ids.chart, body: chart },
    "post /goals": { body: { id, ...goal } },
    "patch /goals/:id": { id: ids.goal, body: goal },
    "post /schedules": { body: { id, ...schedule } },
    "patch /schedules/:id": { id: ids.schedule, body: schedule },
    "get /reports/income-expense": period,
    "get /snapshots": period,
    "get /rates/latest": { query: { on: YESTERDAY } },
  };
}
