import { createHash } from "node:crypto";
import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import { Exact, toText } from "@homesum/domain/money/decimal.ts";
import type { AccountKey, DemoEntry } from "./demo-setup.ts";

type Purchase = [note: string, category: string, account: AccountKey, least: number, most: number];
type Habit = [timesAMonth: number, ...Purchase];

const IN_LISBON: readonly Habit[] = [
  [7, "Supermarket", "Groceries", "lisbon", 14, 68],
  [2, "Mercado de Arroios", "Groceries", "lisbon", 6, 27],
  [10, "Coffee and pastel de nata", "Coffee", "lisbon", 2, 6],
  [5, "Lunch at the tasca", "Restaurants", "lisbon", 9, 19],
  [3, "Dinner in Alfama", "Restaurants", "card", 22, 64],
  [3, "Metro and tram", "Transport", "lisbon", 5, 20],
  [0.7, "Pharmacy", "Health", "lisbon", 6, 38],
  [1.5, "Books and clothes", "Shopping", "card", 18, 140],
  [0.6, "Weekend by the coast", "Weekends away", "card", 110, 290],
];

const IN_HANOI: readonly Habit[] = [
  [7, "Chợ Châu Long", "Groceries", "hanoi", 90_000, 520_000],
  [14, "Cà phê sữa đá", "Coffee", "hanoi", 25_000, 70_000],
  [12, "Phở for lunch", "Restaurants", "hanoi", 45_000, 120_000],
  [4, "Dinner by West Lake", "Restaurants", "hanoi", 220_000, 780_000],
  [9, "Motorbike taxi", "Transport", "hanoi", 22_000, 110_000],
  [3, "Online order", "Shopping", "card", 25, 160],
  [1, "Weekend in Ninh Bình", "Weekends away", "card", 70, 210],
];

const FLIGHT: Purchase = ["Flight between Lisbon and Hanoi", "Flights", "card", 430, 690];
const UTILITIES: Purchase = ["Electricity and water", "Utilities", "lisbon", 48, 125];
const TAX: Purchase = ["Quarterly tax", "Taxes", "lisbon", 980, 1480];

/** Entered by hand each month, for detection to find. */
export const UNTRACKED_PLANS: readonly [day: number, ...Purchase][] = [
  [3, "Cloud storage", "Software", "card", 2.99, 2.99],
  [17, "Film streaming", "Streaming", "card", 12.99, 12.99],
];

const TODAYS: readonly Purchase[] = [
  ["Home internet", "Utilities", "lisbon", 41.6, 41.6],
  ["Dinner in the Old Quarter", "Restaurants", "hanoi", 450_000, 450_000],
];

/** A number from 0 to 1 that is the same on every run. */
export function chance(label: string, date: PlainDate): number {
  return createHash("sha256").update(`${label} ${date}`).digest().readUInt32BE() / 2 ** 32;
}

export function spendingOn(date: PlainDate, daysAgo: number): DemoEntry[] {
  const day = Number(date.slice(8));
  const habits = (isInHanoi(daysAgo) ? IN_HANOI : IN_LISBON).filter(
    ([timesAMonth, note]) => daysAgo > 0 && chance(note, date) < timesAMonth / 30,
  );
  const plans = UNTRACKED_PLANS.filter(([due]) => due === day && daysAgo < 250);
  const purchases = [...habits, ...plans].map(([, ...purchase]) => purchase);

  if (isInHanoi(daysAgo) !== isInHanoi(daysAgo + 1)) purchases.push(FLIGHT);
  if (day === 14) purchases.push(UTILITIES);
  if (day === 20 && Number(date.slice(5, 7)) % 3 === 2) purchases.push(TAX);
  if (daysAgo === 0) purchases.push(...TODAYS);

  return purchases.map(([note, category, account, least, most]) => {
    const price = new Exact(most - least).times(chance(`price of ${note}`, date)).plus(least);
    const amount = toText(price.toNearest(account === "hanoi" ? "1000" : "0.01"));
    return { type: "expense", account, amount, note, category };
  });
}

/** Two months in every six. The present stay began twenty days ago. */
export function isInHanoi(daysAgo: number): boolean {
  return (daysAgo + 40) % 182 <= 60;
}
