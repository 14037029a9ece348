import type { AccountKind } from "./schemas.ts";

export const PALETTE = [
  "#2e9e6f",
  "#1a9aa3",
  "#2f7fd1",
  "#7c63d6",
  "#d6527c",
  "#e08a1e",
  "#64748b",
] as const;

/** The first of each kind is its default. */
export const EMOJI_BY_KIND: Record<AccountKind, readonly [string, ...string[]]> = {
  bank: ["🏦", "💼", "🏠", "🐷", "📈", "🌍"],
  card: ["💳", "✈️", "🛒", "🛍️", "⛽", "🎟️"],
  cash: ["💵", "👛", "💶", "💴", "🍜", "🧳"],
  exchange: ["💎", "📊", "🪙", "🚀", "⚡", "🌕"],
  hardware_wallet: ["🔐", "🗝️", "🧊", "🪙", "🛡️", "🚀"],
  other: ["📦", "🥇", "🤝", "🏡", "🚗", "🎁"],
};

/** The palette's first color among those least in use. */
export function leastUsedColor(used: readonly string[]): string {
  const uses = (color: string): number => used.filter((other) => other === color).length;
  return PALETTE.reduce((best, color) => (uses(color) < uses(best) ? color : best));
}
