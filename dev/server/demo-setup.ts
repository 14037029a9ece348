import { PALETTE } from "@homesum/domain/accounts/looks.ts";
import type { AccountKind } from "@homesum/domain/accounts/schemas.ts";
import type { CategoryKind } from "@homesum/domain/categories/schemas.ts";
import { type PlainDate, shiftDays, shiftMonths } from "@homesum/domain/dates/plain-date.ts";
import type { Recurrence } from "@homesum/domain/schedules/occurrences.ts";
import type { Frequency } from "@homesum/domain/schedules/schemas.ts";

export const DEMO_MONTHS = 36;

export type AccountKey = "clients" | "cold" | "lisbon" | "trading" | "hanoi" | "card";

type DemoAccount = [
  key: AccountKey,
  name: string,
  kind: AccountKind,
  emoji: string,
  color: string,
  openingBalance: string,
  currency: string,
  monthsHeld: number,
];

const [GREEN, , BLUE, VIOLET, PINK, ORANGE, SLATE] = PALETTE;

export const DEMO_ACCOUNTS: readonly DemoAccount[] = [
  ["clients", "Client income", "bank", "💼", BLUE, "6850.5", "USD", DEMO_MONTHS],
  ["cold", "Cold storage", "hardware_wallet", "🔐", ORANGE, "0.0744", "BTC", DEMO_MONTHS],
  ["lisbon", "Lisbon current", "bank", "🏠", GREEN, "4310.4", "EUR", DEMO_MONTHS],
  ["trading", "Trading", "exchange", "💎", VIOLET, "1.187268", "ETH", 5],
  ["hanoi", "Hanoi wallet", "cash", "🍜", PINK, "36500000", "VND", DEMO_MONTHS],
  ["card", "Travel card", "card", "💳", SLATE, "-412.6", "EUR", DEMO_MONTHS],
];

type DemoCategory = [kind: CategoryKind, name: string, emoji: string, parent?: string];

/** Beside the starter categories, and below them. */
export const DEMO_CATEGORIES: readonly DemoCategory[] = [
  ["income", "Retainers", "🤝", "Client work"],
  ["income", "Projects", "🧩", "Client work"],
  ["expense", "Rent", "🔑", "Housing"],
  ["expense", "Utilities", "💡", "Housing"],
  ["expense", "Coffee", "☕", "Eating out"],
  ["expense", "Restaurants", "🍽️", "Eating out"],
  ["expense", "Flights", "🛫", "Travel"],
  ["expense", "Weekends away", "🏖️", "Travel"],
  ["expense", "Software", "🧰", "Subscriptions"],
  ["expense", "Streaming", "🎧", "Subscriptions"],
  ["expense", "Shopping", "🛍️"],
  ["expense", "Taxes", "🧾"],
];

/** Names its accounts and its category, which have no ids yet. */
export type DemoEntry = {
  type: "income" | "expense" | "transfer";
  account: AccountKey;
  amount: string;
  note: string;
  category?: string;
  to?: AccountKey;
  toAmount?: string;
  customRate?: string;
  customRateBase?: string;
  customRateQuote?: string;
};

type DemoSchedule = Recurrence & { entry: DemoEntry; isSubscription: boolean; isPaused: boolean };

type Plan = [
  note: string,
  account: AccountKey,
  amount: string,
  category: string,
  frequency: Frequency,
  monthsAgo: number,
  day: number,
];

const RETAINER: Plan = ["Design retainer", "clients", "2400", "Retainers", "monthly", 35, 1];
const RENT: Plan = ["Flat in Lisbon", "lisbon", "950", "Rent", "monthly", 35, 5];
const PAUSED: Plan = ["Climbing gym", "lisbon", "39", "Health", "monthly", 14, 12];
const SUBSCRIPTIONS: readonly Plan[] = [
  ["Design software", "clients", "24", "Software", "monthly", 30, 18],
  ["Music streaming", "card", "10.99", "Streaming", "monthly", 26, 22],
  ["Domain and hosting", "clients", "96", "Software", "yearly", 33, 9],
  PAUSED,
];

export function demoSchedules(today: PlainDate): DemoSchedule[] {
  const monthStart = `${today.slice(0, 8)}01` as PlainDate;
  return [RETAINER, RENT, ...SUBSCRIPTIONS].map((plan) => {
    const [note, account, amount, category, frequency, monthsAgo, day] = plan;
    return {
      entry: { type: plan === RETAINER ? "income" : "expense", account, amount, note, category },
      frequency,
      startDate: shiftDays(shiftMonths(monthStart, -monthsAgo), day - 1),
      isSubscription: SUBSCRIPTIONS.includes(plan),
      isPaused: plan === PAUSED,
    };
  });
}
