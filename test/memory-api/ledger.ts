import { Exact, sumOf, toText } from "@homesum/domain/money/decimal.ts";

export function involvesAccount(entry, accountId) {
  return entry.accountId === accountId || entry.toAccountId === accountId;
}

export function getCurrency({ tables }, accountId) {
  return tables.accounts.requireRow(accountId).currency;
}

/** Stores `transaction`, which the caller has validated. */
export function insertTransaction({ user, tables }, transaction) {
  user.lastSequence += 1;
  const sequence = user.lastSequence;
  return tables.transactions.saveRow({ scheduleId: null, sequence, ...transaction });
}

export function compareNewestFirst(a, b) {
  return b.date.localeCompare(a.date) || b.sequence - a.sequence;
}

/** Newest first. `from` and `to` are inclusive and optional. */
export function listTransactions({ tables }, { from, to } = {}) {
  return tables.transactions
    .listRows()
    .filter(({ date }) => (!from || date >= from) && (!to || date <= to))
    .sort(compareNewestFirst);
}

export function getSignedAmount({ type, amount, toAccountId, toAmount }, accountId) {
  if (toAccountId === accountId) return toAmount;
  return type === "expense" || type === "transfer" ? toText(new Exact(amount).neg()) : amount;
}

/** The equivalent of the database's `flows` view for one account. */
export function listFlows(scope, accountId) {
  const currency = getCurrency(scope, accountId);
  return listTransactions(scope)
    .filter((row) => involvesAccount(row, accountId))
    .map((row) => ({ date: row.date, currency, amount: getSignedAmount(row, accountId) }));
}

export function sumFlows(flows) {
  return sumOf(flows.map(({ amount }) => amount));
}

export function readAccount(scope, id) {
  const row = scope.tables.accounts.requireRow(id);
  const pastFlows = listFlows(scope, id).filter(({ date }) => date <= scope.today);
  return { ...row, balance: toText(sumFlows(pastFlows).plus(row.openingBalance)) };
}

export function listAccounts(scope) {
  return scope.tables.accounts.listRows().map(({ id }) => readAccount(scope, id));
}
