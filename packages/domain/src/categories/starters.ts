import { PALETTE } from "../accounts/looks.ts";
import type { Category, CategoryKind } from "./schemas.ts";

const [GREEN, TEAL, BLUE, VIOLET, PINK, ORANGE, SLATE] = PALETTE;

const STARTERS: [kind: CategoryKind, name: string, emoji: string, color: string][] = [
  ["income", "Salary", "💼", GREEN],
  ["income", "Client work", "💻", BLUE],
  ["income", "Investments", "📈", VIOLET],
  ["expense", "Housing", "🏠", BLUE],
  ["expense", "Groceries", "🛒", GREEN],
  ["expense", "Eating out", "🍜", ORANGE],
  ["expense", "Transport", "🚌", SLATE],
  ["expense", "Travel", "✈️", TEAL],
  ["expense", "Health", "💊", PINK],
  ["expense", "Subscriptions", "🔁", VIOLET],
];

/** What a new profile begins with. */
export const STARTER_CATEGORIES: readonly Omit<Category, "id" | "userId">[] = STARTERS.map(
  ([kind, name, emoji, color]) => ({ parentId: null, kind, name, emoji, color }),
);
