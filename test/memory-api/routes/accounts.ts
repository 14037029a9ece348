import { EMOJI_BY_KIND, leastUsedColor } from "@homesum/domain/accounts/looks.ts";
import {
  accountProblems,
  refuseAccountConflicts,
  refuseIfArchived,
} from "@homesum/domain/accounts/rules.ts";
import { accountEndpoints } from "@homesum/domain/accounts/schemas.ts";
import { parseOrRefuse, refuseProblems } from "@homesum/domain/api/refusal.ts";
import { answerRepeat } from "@homesum/domain/api/repeated-create.ts";
import { laterOf } from "@homesum/domain/dates/plain-date.ts";
import { decimalsProblem } from "@homesum/domain/money/amount-rules.ts";
import { Exact, toText } from "@homesum/domain/money/decimal.ts";
import { refusePastLimit } from "@homesum/domain/plan/limits.ts";
import { transactionDraftSchema } from "@homesum/domain/transactions/schemas.ts";
import { deleteAccount } from "../cascades.ts";
import { insertTransaction, involvesAccount, listAccounts, readAccount } from "../ledger.ts";
import { defineUserRoute } from "../route.ts";

function enforceAccountLimit({ tables, isPro }) {
  const activeAccounts = tables.accounts.listRows().filter(({ archived }) => !archived);
  refusePastLimit("accounts", activeAccounts.length, isPro);
}

function countUsage({ tables, today }, { id }) {
  tables.accounts.requireRow(id);
  const transactions = tables.transactions.listRows().filter((row) => involvesAccount(row, id));
  const templates = tables.schedules.listRows().map(({ template }) => template);
  return {
    transactions: transactions.length,
    transfers: transactions.filter(({ type }) => type === "transfer").length,
    upcoming: transactions.filter(({ date }) => date > today).length,
    schedules: templates.filter((template) => involvesAccount(template, id)).length,
    goals: tables.goals.listRows().filter(({ accountId }) => accountId === id).length,
  };
}

function createAccount(scope, { body }) {
  const { accounts } = scope.tables;
  if (accounts.has(body.id)) return answerRepeat(readAccount(scope, body.id), body);
  refuseProblems(accountProblems(body, scope.today));
  enforceAccountLimit(scope);
  const { id } = accounts.saveRow({
    archived: false,
    createdAt: scope.now.toISOString(),
    openingDate: scope.today,
    emoji: EMOJI_BY_KIND[body.kind][0],
    color: leastUsedColor(accounts.listRows().map(({ color }) => color)),
    ...body,
  });
  return readAccount(scope, id);
}

function updateAccount(scope, { id, body }) {
  const stored = readAccount(scope, id);
  const updated = { ...stored, ...body };
  refuseAccountConflicts(stored, body, countUsage(scope, { id }));
  refuseProblems(accountProblems(updated, laterOf(scope.today, stored.openingDate)));
  if (stored.archived && !updated.archived) enforceAccountLimit(scope);
  if (body.archived) {
    scope.tables.schedules.updateWhere(
      ({ template }) => involvesAccount(template, id),
      () => ({ status: "paused" }),
    );
  }
  scope.tables.accounts.saveRow(updated);
  return readAccount(scope, id);
}

function setBalance(scope, { id: accountId, body: { id, balance } }) {
  const account = readAccount(scope, accountId);
  const storedAdjustment = scope.tables.transactions.get(id);
  if (storedAdjustment) {
    answerRepeat(storedAdjustment, { accountId, statedBalance: balance });
    return account;
  }
  refuseIfArchived(account);
  refuseProblems({ balance: decimalsProblem(balance, account.currency) });
  if (balance === account.balance) return account;

  const amount = toText(new Exact(balance).minus(account.balance));
  const draft = { id, type: "adjustment", accountId, amount, date: scope.today };
  insertTransaction(scope, {
    ...parseOrRefuse(transactionDraftSchema, draft),
    statedBalance: balance,
  });
  return readAccount(scope, accountId);
}

function reorderAccounts({ tables: { accounts } }, { body }) {
  const orderedIds = [...new Set([...body.ids, ...accounts.keys()])];
  const orderedRows = orderedIds.map((id) => accounts.requireRow(id));
  accounts.clear();
  for (const row of orderedRows) accounts.saveRow(row);
}

export const accountRoutes = [
  defineUserRoute(accountEndpoints.list, (scope) => ({ items: listAccounts(scope) })),
  defineUserRoute(accountEndpoints.read, (scope, { id }) => readAccount(scope, id)),
  defineUserRoute(accountEndpoints.create, createAccount),
  defineUserRoute(accountEndpoints.update, updateAccount),
  defineUserRoute(accountEndpoints.remove, ({ tables }, { id }) => deleteAccount(tables, id)),
  defineUserRoute(accountEndpoints.usage, countUsage),
  defineUserRoute(accountEndpoints.setBalance, setBalance),
  defineUserRoute(accountEndpoints.reorder, reorderAccounts),
];
