import { accounts } from "@homesum/database/tables/accounts.ts";
import { categories } from "@homesum/database/tables/categories.ts";
import { charts } from "@homesum/database/tables/charts.ts";
import { dailySnapshots } from "@homesum/database/tables/daily-snapshots.ts";
import { goals } from "@homesum/database/tables/goals.ts";
import { purchases } from "@homesum/database/tables/purchases.ts";
import { schedules } from "@homesum/database/tables/schedules.ts";
import { identities } from "@homesum/database/tables/sign-in.ts";
import { subscriptionCandidates } from "@homesum/database/tables/subscriptions.ts";
import { suggestions } from "@homesum/database/tables/suggestions.ts";
import { transactions } from "@homesum/database/tables/transactions.ts";
import { usageStats } from "@homesum/database/tables/usage-stats.ts";
import type { Scope } from "../../scope.ts";
import { nestTemplate } from "../schedules/rows.ts";
import { type FieldOf, type OwnedTable, readPages } from "./pages.ts";

type Section = { table: OwnedTable; read: (scope: Scope) => AsyncIterable<object[]> };

/** The lists of the JSON export. Secrets and the server's own bookkeeping stay out. */
export const SECTIONS: Record<string, Section> = {
  accounts: section(accounts, ["position", "id"], ({ flowTotal, searchedOn, ...shown }) => shown),
  categories: section(categories, ["id"]),
  transactions: section(
    transactions,
    ["date", "sequence"],
    ({ sequence, foldedNote, ...shown }) => shown,
  ),
  schedules: section(schedules, ["id"], nestTemplate),
  subscriptionCandidates: section(subscriptionCandidates, ["id"]),
  goals: section(goals, ["id"]),
  charts: section(charts, ["sequence"], ({ sequence, ...shown }) => shown),
  dailySnapshots: section(dailySnapshots, ["date"]),
  usageStats: section(usageStats, ["entityType", "entityId"]),
  suggestions: section(suggestions, ["id"]),
  identities: section(identities, ["provider", "subject"]),
  purchases: section(purchases, ["id"], ({ receipt, ...shown }) => shown),
};

function section<Table extends OwnedTable>(
  table: Table,
  order: FieldOf<Table>[],
  present: (row: Table["$inferSelect"]) => object = (row) => row,
): Section {
  return {
    table,
    async *read(scope) {
      for await (const page of readPages(scope, table, order)) yield page.map(present);
    },
  };
}
