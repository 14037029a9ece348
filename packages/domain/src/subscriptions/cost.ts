import { ZERO } from "../money/decimal.ts";
import { figureIn } from "../rates/conversion.ts";
import type { PricingContext } from "../schedules/posting.ts";
import { presentSchedules } from "../schedules/presentation.ts";
import type { Frequency } from "../schedules/schemas.ts";
import { valueEntry } from "../transactions/value.ts";
import type { Subscriptions } from "./schemas.ts";

const CHARGES_A_YEAR: Record<Frequency, number> = {
  daily: 365,
  weekly: 52,
  monthly: 12,
  yearly: 1,
};

export function presentSubscriptions(context: PricingContext): Subscriptions {
  const { primary, book, today } = context;
  const items = presentSchedules(context).filter((schedule) => schedule.isSubscription);
  const rates = book(today);
  const unpriced = new Set<string>();
  let yearlyCost = ZERO;
  for (const { template, currency, frequency, status } of items) {
    if (status === "paused" || template.type !== "expense") continue;
    const worth = valueEntry(template, currency, primary, rates);
    if (worth) yearlyCost = yearlyCost.plus(worth.times(CHARGES_A_YEAR[frequency]));
    else unpriced.add(currency);
  }
  const monthlyCost = figureIn(yearlyCost.div(12), primary);
  return { items, currency: primary, monthlyCost, unpriced: [...unpriced].sort() };
}
