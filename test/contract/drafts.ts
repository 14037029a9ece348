import { scheduleDraft } from "../support/schedule-calls.ts";
import { TODAY } from "../support/test-server.ts";

/** Per collection: `buildDraft(account)` returns a valid create body, and `changes` alters it. */
export const COLLECTIONS = {
  accounts: {
    buildDraft: () => ({ name: "Cash", kind: "cash", currency: "EUR", openingBalance: "5" }),
    changes: { name: "Wallet" },
  },
  categories: {
    buildDraft: () => ({ name: "Books", kind: "expense" }),
    changes: { name: "Comics" },
  },
  transactions: {
    buildDraft: (account) => ({ type: "expense", accountId: account.id, amount: "5", date: TODAY }),
    changes: { amount: "6" },
  },
  schedules: {
    buildDraft: (account) => scheduleDraft(account, "2027-02-01"),
    changes: { frequency: "weekly" },
  },
  goals: {
    buildDraft: (account) => ({ accountId: account.id, target: "500" }),
    changes: { target: "600" },
  },
  charts: {
    buildDraft: () => ({ name: "Spending", type: "bar", range: "all", grouping: "month" }),
    changes: { type: "pie" },
  },
};

export function createRow(user, collection, account, overrides = {}) {
  return user.post(`/${collection}`, {
    ...COLLECTIONS[collection].buildDraft(account),
    ...overrides,
  });
}
