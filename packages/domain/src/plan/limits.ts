import { Refusal } from "../api/refusal.ts";

export const FREE_LIMITS = { accounts: 2, charts: 2, goals: 1, schedules: 3 } as const;
export type LimitedKind = keyof typeof FREE_LIMITS;

/** What a 402 asks the paid plan for. It is the one key of the error's `fields`. */
export type PaidFeature = LimitedKind | "customRate";

const REASONS: Record<PaidFeature, string> = {
  accounts: `The free plan holds ${FREE_LIMITS.accounts} accounts.`,
  charts: `The free plan holds ${FREE_LIMITS.charts} custom charts.`,
  goals: `The free plan holds ${FREE_LIMITS.goals} savings goal.`,
  schedules: `The free plan holds ${FREE_LIMITS.schedules} active scheduled payments.`,
  customRate: "A rate of your own needs the paid plan.",
};

export function needsPaidPlan(feature: PaidFeature): Refusal {
  return new Refusal(402, "plan_limit", REASONS[feature], { [feature]: REASONS[feature] });
}

export function hasRoomFor(kind: LimitedKind, inUse: number, isPro: boolean): boolean {
  return isPro || inUse < FREE_LIMITS[kind];
}

export function isFeatureAllowed(feature: PaidFeature, usedCount: number, isPro: boolean): boolean {
  return feature === "customRate" ? isPro : hasRoomFor(feature, usedCount, isPro);
}

/** Returns the feature named by the `fields` of a 402 reply. */
export function findPaidFeature(fields: Record<string, string>): PaidFeature | undefined {
  return (Object.keys(REASONS) as PaidFeature[]).find((feature) => feature in fields);
}

export function refusePastLimit(kind: LimitedKind, inUse: number, isPro: boolean): void {
  if (!hasRoomFor(kind, inUse, isPro)) throw needsPaidPlan(kind);
}
