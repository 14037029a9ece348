import { signOf } from "../money/decimal.ts";
import type { NetWorth } from "./schemas.ts";

type Direction = "Up" | "Down";
export type DeltaStory =
  | "still"
  | "cancelled"
  | `${"balances" | "rates" | "both" | "balancesWon" | "ratesWon"}${Direction}`;

/** Which of the two parts moved the total, and which way. */
export function storyOf(delta: NetWorth["delta"]): DeltaStory {
  const [total, balance, fx] = [signOf(delta.total), signOf(delta.balance), signOf(delta.fx)];
  if (total === 0) return fx === 0 ? "still" : "cancelled";
  const direction = total > 0 ? "Up" : "Down";
  if (fx === 0) return `balances${direction}`;
  if (balance === 0) return `rates${direction}`;
  if (balance === fx) return `both${direction}`;
  return fx === total ? `ratesWon${direction}` : `balancesWon${direction}`;
}
