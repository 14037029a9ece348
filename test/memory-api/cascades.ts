import { withoutDeleted } from "@homesum/domain/charts/filters.ts";
import { getSignedAmount, involvesAccount } from "./ledger.ts";

// These functions apply the effects that the database's foreign keys have on a deletion.

export function deleteSchedule(tables, id) {
  tables.schedules.deleteRow(id);
  tables.transactions.updateWhere(
    (row) => row.scheduleId === id,
    () => ({ scheduleId: null }),
  );
}

export function deleteAccount(tables, id) {
  const account = tables.accounts.requireRow(id);
  tables.transactions.updateWhere(
    (row) => row.type === "transfer" && involvesAccount(row, id),
    (transfer) => convertToAdjustment(transfer, account),
  );
  for (const schedule of tables.schedules.listRows()) {
    if (involvesAccount(schedule.template, id)) deleteSchedule(tables, schedule.id);
  }
  for (const table of [tables.transactions, tables.goals, tables.candidates]) {
    table.deleteWhere((row) => row.accountId === id);
  }
  tables.accounts.deleteRow(id);
  pruneChartFilters(tables);
}

export function deleteCategories(tables, ids) {
  tables.categories.deleteWhere((row) => ids.has(row.id));
  tables.transactions.updateWhere(
    (row) => ids.has(row.categoryId),
    () => ({ categoryId: null }),
  );
  tables.schedules.updateWhere(
    ({ template }) => ids.has(template.categoryId),
    ({ template }) => ({ template: { ...template, categoryId: null } }),
  );
  pruneChartFilters(tables);
}

function convertToAdjustment(transfer, deletedAccount) {
  const isSourceDeleted = transfer.accountId === deletedAccount.id;
  const accountId = isSourceDeleted ? transfer.toAccountId : transfer.accountId;
  return {
    type: "adjustment",
    accountId,
    amount: getSignedAmount(transfer, accountId),
    toAccountId: null,
    toAmount: null,
    note: transfer.note || `Transfer ${isSourceDeleted ? "from" : "to"} ${deletedAccount.name}`,
  };
}

function pruneChartFilters(tables) {
  for (const chart of tables.charts.listRows()) {
    tables.charts.saveRow({ ...chart, ...withoutDeleted(chart, tables) });
  }
}
