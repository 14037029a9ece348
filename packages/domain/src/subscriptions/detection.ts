import { daysBetween, type PlainDate, shiftDays } from "../dates/plain-date.ts";
import type { DateRange } from "../dates/ranges.ts";
import type { Transaction } from "../transactions/schemas.ts";
import type { StoredCandidate } from "./schemas.ts";
import { type Charge, findSeries, isContinuedBy, OLDEST_AGE, priceOf } from "./series.ts";

/** One that the user entered, dated within `detectionRange`. */
export type Expense = Pick<Transaction, "accountId" | "categoryId" | "note" | "amount" | "date">;

export type Finding = Omit<StoredCandidate, "id" | "userId" | "state">;

type ExpenseCharge = Charge & { expense: Expense; matched: boolean };

export function detectionRange(today: PlainDate): DateRange {
  return { from: shiftDays(today, -OLDEST_AGE), to: today };
}

/** Keeps accents, which tell words apart. The round trip through capitals equates ß and SS. */
export function noteKeyOf(note: string): string {
  return note.trim().toUpperCase().toLowerCase().normalize();
}

/** By account and note, and then what is left by account and category. */
export function detectSubscriptions(expenses: readonly Expense[], today: PlainDate): Finding[] {
  const charges = expenses
    .map((expense) => ({
      expense,
      age: daysBetween(expense.date, today),
      price: priceOf(expense.amount),
      matched: false,
    }))
    .sort((a, b) => a.age - b.age);
  const byNote = findByKey(charges, ({ note }) => noteKeyOf(note));
  const left = charges.filter((charge) => !charge.matched);
  const byCategory = findByKey(left, ({ categoryId }) => categoryId);
  return [...byNote, ...byCategory.map((finding) => ({ ...finding, note: "" }))];
}

function findByKey(
  charges: readonly ExpenseCharge[],
  keyOf: (expense: Expense) => string | null,
): Finding[] {
  const groups = new Map<string, { payeeKey: string; members: ExpenseCharge[] }>();
  for (const charge of charges) {
    const payeeKey = keyOf(charge.expense);
    if (!payeeKey) continue;
    const name = charge.expense.accountId + payeeKey;
    const group = groups.get(name);
    if (group) group.members.push(charge);
    else groups.set(name, { payeeKey, members: [charge] });
  }

  return [...groups.values()].flatMap(({ payeeKey, members }) => {
    const found = findSeries(members);
    for (const charge of found.flatMap((series) => series.charges)) charge.matched = true;
    return found
      .filter((series) => !found.some((other) => isContinuedBy(series, other)))
      .map(({ band: { frequency }, charges: [latest] }) => {
        const { accountId, categoryId, note, amount, date } = latest.expense;
        return { payeeKey, accountId, categoryId, note, amount, frequency, lastDate: date };
      });
  });
}
