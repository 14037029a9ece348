import { answerRepeat } from "@homesum/domain/api/repeated-create.ts";
import { figureIn } from "@homesum/domain/rates/conversion.ts";
import { changeEntry } from "@homesum/domain/transactions/changes.ts";
import {
  refuseArchivedAccounts,
  settleEntry,
  withImpliedAmount,
} from "@homesum/domain/transactions/rules.ts";
import { transactionEndpoints } from "@homesum/domain/transactions/schemas.ts";
import { valueEntry } from "@homesum/domain/transactions/value.ts";
import { getCurrency, insertTransaction } from "../ledger.ts";
import { defineUserRoute } from "../route.ts";
import { getRuleContext } from "../scope.ts";
import { filterTransactions } from "../transaction-filter.ts";

function presentTransaction(scope, row) {
  const { primary, book } = scope;
  const value = valueEntry(row, getCurrency(scope, row.accountId), primary, book(row.date));
  return { ...row, converted: value && figureIn(value, primary), convertedCurrency: primary };
}

function readPage(scope, { query }) {
  const matches = filterTransactions(scope, query);
  const page = matches.slice(0, query.limit);
  const lastRow = page.at(-1);
  return {
    items: page.map((row) => presentTransaction(scope, row)),
    nextCursor: matches.length > page.length ? `${lastRow.date}_${lastRow.sequence}` : null,
  };
}

function readTransaction(scope, { id }) {
  return presentTransaction(scope, scope.tables.transactions.requireRow(id));
}

function createTransaction(scope, { body }) {
  const context = getRuleContext(scope);
  const stored = scope.tables.transactions.get(body.id);
  const row = stored
    ? answerRepeat(stored, withImpliedAmount(body, context))
    : insertTransaction(scope, settleEntry(body, context));
  return presentTransaction(scope, row);
}

function updateTransaction(scope, { id, body }) {
  const { transactions } = scope.tables;
  transactions.saveRow(changeEntry(transactions.requireRow(id), body, getRuleContext(scope)));
  return readTransaction(scope, { id });
}

function deleteTransaction(scope, { id }) {
  const { transactions, deletedTransactions } = scope.tables;
  const row = transactions.requireRow(id);
  refuseArchivedAccounts(row, getRuleContext(scope));
  transactions.deleteRow(id);
  deletedTransactions.clear();
  deletedTransactions.saveRow(row);
}

function restoreTransaction(scope, { id }) {
  const { transactions, deletedTransactions } = scope.tables;
  if (!transactions.has(id)) {
    const row = deletedTransactions.requireRow(id);
    refuseArchivedAccounts(row, getRuleContext(scope));
    deletedTransactions.deleteRow(id);
    transactions.saveRow(row);
  }
  return readTransaction(scope, { id });
}

export const transactionRoutes = [
  defineUserRoute(transactionEndpoints.list, readPage),
  defineUserRoute(transactionEndpoints.read, readTransaction),
  defineUserRoute(transactionEndpoints.create, createTransaction),
  defineUserRoute(transactionEndpoints.update, updateTransaction),
  defineUserRoute(transactionEndpoints.remove, deleteTransaction),
  defineUserRoute(transactionEndpoints.restore, restoreTransaction),
];
