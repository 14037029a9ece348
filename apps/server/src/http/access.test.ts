import { httpSender } from "@homesum/test/support/api-user.ts";
import { fullUser, rowsByTable } from "@homesum/test/support/full-user.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY } from "@homesum/test/support/test-server.ts";
import { beforeAll, expect, test } from "vitest";
import { routes } from "./routes.ts";

const OPEN = [
  "GET /health",
  "POST /auth/code",
  "POST /auth/verify",
  "POST /auth/apple",
  "POST /auth/google",
];

const EXPENSE = { type: "expense", accountId: "<my spare>", amount: "1", date: TODAY };
const ENTRIES = [
  { ...EXPENSE, accountId: "<account>" },
  { ...EXPENSE, type: "transfer", toAccountId: "<account>", toAmount: "1", categoryId: null },
  { ...EXPENSE, categoryId: "<category>" },
];
const SCHEDULES = ENTRIES.map((template) => ({ template, frequency: "daily", startDate: TODAY }));
const CHART = { name: "Mine", type: "bar", range: "all", grouping: "month" };
const CHARTS = [
  { ...CHART, accountIds: ["<account>"] },
  { ...CHART, categoryIds: ["<category>"] },
];
const CATEGORY = { kind: "expense", name: "Mine" };
const GOAL = { accountId: "<my spare>", target: "1" };

const on = (id, body) => ({ id, body });
const sending = (body) => ({ body });
/** An id is unique for its user alone, so a create with another's makes a row of one's own. */
const reusing = (id, body) => ({ body: { ...body, id }, succeeds: true });

/**
 * The calls to make on each route. `<kind>` stands for another user's row, and gets a 404.
 * `<my kind>` is the caller's own.
 */
const CALLS = {
  "POST /auth/sign-out": [{}],
  "GET /profile": [{}],
  "PATCH /profile": [reusing("<user>", { userId: "<user>", primaryCurrency: "JPY" })],
  "DELETE /profile": [{}],
  "POST /billing/entitlement": [{ body: { receipt: "<user>" }, refusal: 409 }],
  "GET /export": [{ query: "format=json" }, { query: "format=csv" }],
  "POST /suggestions": [reusing("<suggestion>", { text: "Mine" })],
  "GET /accounts": [{}],
  "POST /accounts": [
    reusing("<account>", { name: "Mine", kind: "cash", currency: "EUR", openingBalance: "0" }),
  ],
  "POST /accounts/order": [sending({ ids: ["<account>"] })],
  "GET /accounts/:id": [on("<account>")],
  "GET /accounts/:id/usage": [on("<account>")],
  "POST /accounts/:id/balance": [
    on("<account>", { balance: "1" }),
    { id: "<my spare>", ...reusing("<transaction>", { balance: "1" }) },
  ],
  "PATCH /accounts/:id": [on("<account>", { name: "Mine" })],
  "DELETE /accounts/:id": [on("<account>")],
  "GET /transactions": [
    {},
    { query: "q=Music" },
    { query: "accountId=<account>" },
    { query: "categoryId=<category>" },
  ],
  "POST /transactions": [
    ...ENTRIES.map(sending),
    reusing("<transaction>", { ...EXPENSE, scheduleId: "<schedule>" }),
  ],
  "POST /transactions/batch": ENTRIES.map((entry) => sending({ items: [EXPENSE, entry] })),
  "GET /transactions/:id": [on("<transaction>")],
  "PATCH /transactions/:id": [
    on("<transaction>", { note: "Mine" }),
    ...ENTRIES.map((entry) => on("<my transaction>", entry)),
  ],
  "DELETE /transactions/:id": [on("<transaction>")],
  "POST /transactions/:id/restore": [on("<deletedTransaction>")],
  "GET /categories": [{}],
  "POST /categories": [
    sending({ ...CATEGORY, parentId: "<category>" }),
    reusing("<category>", CATEGORY),
  ],
  "GET /categories/:id": [on("<category>")],
  "GET /categories/:id/usage": [on("<category>")],
  "PATCH /categories/:id": [
    on("<category>", CATEGORY),
    on("<my spareCategory>", { parentId: "<category>" }),
  ],
  "DELETE /categories/:id": [on("<category>")],
  "GET /charts": [{}],
  "POST /charts": [...CHARTS.map(sending), reusing("<chart>", CHART)],
  "GET /charts/:id": [on("<chart>")],
  "GET /charts/:id/data": [on("<chart>")],
  "PATCH /charts/:id": [on("<chart>", CHART), ...CHARTS.map((chart) => on("<my chart>", chart))],
  "DELETE /charts/:id": [on("<chart>")],
  "GET /goals": [{}],
  "POST /goals": [sending({ ...GOAL, accountId: "<secondAccount>" }), reusing("<goal>", GOAL)],
  "GET /goals/:id": [on("<goal>")],
  "PATCH /goals/:id": [on("<goal>", GOAL), on("<my goal>", { accountId: "<account>" })],
  "DELETE /goals/:id": [on("<goal>")],
  "GET /schedules": [{}],
  "POST /schedules": [
    ...SCHEDULES.map(sending),
    reusing("<schedule>", { ...SCHEDULES[0], template: EXPENSE }),
  ],
  "GET /schedules/:id": [on("<schedule>")],
  "PATCH /schedules/:id": [
    on("<schedule>", { status: "paused" }),
    ...SCHEDULES.map((schedule) => on("<my schedule>", schedule)),
  ],
  "DELETE /schedules/:id": [on("<schedule>")],
  "GET /subscriptions": [{}],
  "GET /subscription-candidates": [{}],
  "POST /subscription-candidates/:id/track": [on("<candidate>")],
  "POST /subscription-candidates/:id/dismiss": [on("<candidate>")],
  "POST /catch-up": [{}],
  "POST /push-token": [sending({ token: "mine" })],
  "DELETE /push-token": [{}],
  "GET /reports/income-expense": [{}],
  "GET /usage-stats": [{}],
  "GET /rates/latest": [{}],
  "GET /net-worth": [{}],
  "GET /snapshots": [{}],
};

const receiptVerifier = {
  verify: async (id) => ({ id, planId: "yearly", expiresAt: new Date(TODAY) }),
};
const server = serverForFile({ services: { receiptVerifier } });
let other;
beforeAll(async () => {
  other = await userWithSpares();
});

async function userWithSpares() {
  const user = await fullUser(server);
  Object.assign(user.ids, {
    user: user.id,
    spare: (await user.addAccount("EUR")).id,
    secondAccount: (await user.addAccount("EUR")).id,
    spareCategory: (await user.post("/categories", { ...CATEGORY, name: "Spare" })).id,
  });
  return user;
}

function requestOf(route, call, theirs, mine) {
  const text = JSON.stringify(call).replace(
    /<(my )?(\w+)>/g,
    (_all, my, kind) => (my ? mine : theirs)[kind],
  );
  const { id, query = "", body } = JSON.parse(text);
  const [method, path] = route.split(" ");
  return [method, `${path.replace(":id", id)}?${query}`, body];
}

const othersIdsIn = (value) =>
  Object.values(other.ids).filter((id) => JSON.stringify(value).includes(id));
const othersData = async () => [await other.get("/profile"), await rowsByTable(server, other.id)];

test("the table has every route", () => {
  const served = routes.map(({ endpoint }) => `${endpoint.method.toUpperCase()} ${endpoint.path}`);
  expect([...OPEN, ...Object.keys(CALLS)].sort()).toEqual(served.sort());
});

test.each(Object.entries(CALLS))(
  "%s needs a session and keeps to its user",
  async (route, calls) => {
    const caller = await userWithSpares();
    const before = await othersData();
    for (const call of calls) {
      const request = requestOf(route, call, other.ids, caller.ids);
      const label = JSON.stringify(call);
      for (const token of [undefined, "made-up"])
        expect((await httpSender(server.url, token)(...request)).status, label).toBe(401);

      const { status, body } = await caller.send(...request);
      expect(othersIdsIn([request, body]), label).toEqual(othersIdsIn(request));
      if (call.succeeds || othersIdsIn(request).length === 0) {
        expect(status, label).toBeLessThan(300);
        continue;
      }
      expect(status, label).toBe(call.refusal ?? 404);
      // The same call passes with the caller's own ids, so it was refused for whose they were.
      const own = await caller.send(...requestOf(route, call, caller.ids, caller.ids));
      expect(own.body.error, label).toBeUndefined();
    }
    expect(await othersData()).toEqual(before);
  },
);
