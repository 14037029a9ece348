import { UTCDate } from "@date-fns/utc";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import type { Account } from "../accounts/schemas.ts";
import { describeCurrency } from "../currencies/catalogue.ts";
import { type PlainDate, shiftMonths } from "../dates/plain-date.ts";
import { type DecimalText, Exact, toText } from "../money/decimal.ts";
import type { GoalStanding, GoalTerms } from "./schemas.ts";

const PROGRESS_DECIMALS = 12;

/** How far a goal has come, whether it is saved or still being typed. */
export function goalStanding(
  { target, deadline }: Pick<GoalTerms, "target" | "deadline">,
  { balance, currency }: Pick<Account, "balance" | "currency">,
  today: PlainDate,
): GoalStanding {
  const progress = new Exact(balance).clamp(0, target).div(target);
  const remaining = Exact.max(new Exact(target).minus(balance), 0);
  const monthsLeft = deadline && monthsUntil(deadline, today);
  return {
    progress: progress.toDecimalPlaces(PROGRESS_DECIMALS, Exact.ROUND_DOWN).toNumber(),
    percent: progress.times(100).floor().toNumber(),
    reached: remaining.isZero(),
    remaining: toText(remaining),
    monthsLeft,
    monthlyNeed: monthsLeft ? roundUpIn(remaining.div(monthsLeft), currency) : null,
    deadlinePassed: deadline !== null && deadline < today,
  };
}

/** The fewest calendar months, at least one, that take today to the deadline or past it. */
function monthsUntil(deadline: PlainDate, today: PlainDate): number {
  const months = differenceInCalendarMonths(new UTCDate(deadline), new UTCDate(today));
  return Math.max(shiftMonths(today, months) < deadline ? months + 1 : months, 1);
}

function roundUpIn(value: Exact, currency: string): DecimalText {
  const { roundingDecimals } = describeCurrency(currency);
  return toText(value.toDecimalPlaces(roundingDecimals, Exact.ROUND_UP), roundingDecimals);
}
