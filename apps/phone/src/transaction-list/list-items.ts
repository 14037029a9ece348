import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import type { Transaction } from "@homesum/domain/transactions/schemas.ts";

export const COLLAPSED_UPCOMING_COUNT = 3;

export type ListItem = { key: string } & (
  | { type: "upcomingHeading"; upcomingCount: number }
  | { type: "dayHeading"; date: PlainDate }
  | { type: "transaction"; transaction: Transaction; isFirst: boolean; isLast: boolean }
);

/**
 * Flattens `transactions`, sorted newest first, into headings and rows: one group for all dates
 * after `today`, then one group per day. Collapsed, the upcoming group keeps its earliest dates.
 */
export function buildListItems(
  transactions: readonly Transaction[],
  today: PlainDate,
  isUpcomingExpanded: boolean,
): ListItem[] {
  const upcoming = transactions.filter(({ date }) => date > today);
  const past = transactions.filter(({ date }) => date <= today);
  return [...buildUpcomingItems(upcoming, isUpcomingExpanded), ...buildDayItems(past)];
}

function buildUpcomingItems(upcoming: Transaction[], isExpanded: boolean): ListItem[] {
  if (upcoming.length === 0) return [];
  return [
    { type: "upcomingHeading", key: "upcoming", upcomingCount: upcoming.length },
    ...buildRowItems(isExpanded ? upcoming : upcoming.slice(-COLLAPSED_UPCOMING_COUNT)),
  ];
}

function buildDayItems(transactions: Transaction[]): ListItem[] {
  const groupsByDate = new Map<PlainDate, Transaction[]>();
  for (const transaction of transactions) {
    const group = groupsByDate.get(transaction.date) ?? [];
    group.push(transaction);
    groupsByDate.set(transaction.date, group);
  }
  return [...groupsByDate].flatMap(([date, group]): ListItem[] => [
    { type: "dayHeading", key: date, date },
    ...buildRowItems(group),
  ]);
}

function buildRowItems(group: Transaction[]): ListItem[] {
  return group.map((transaction, index) => ({
    type: "transaction",
    key: transaction.id,
    transaction,
    isFirst: index === 0,
    isLast: index === group.length - 1,
  }));
}
