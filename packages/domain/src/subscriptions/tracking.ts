import { laterOf, type PlainDate } from "../dates/plain-date.ts";
import { occurrenceAfter } from "../schedules/occurrences.ts";
import { bySoonest } from "../schedules/presentation.ts";
import { type ScheduleContext, settleSchedule } from "../schedules/rules.ts";
import { type StoredSchedule, scheduleDraftSchema } from "../schedules/schemas.ts";
import { firstTiming, resume, type Timing } from "../schedules/timing.ts";
import { accountOf } from "../transactions/rules.ts";
import { noteKeyOf } from "./detection.ts";
import type { StoredCandidate, SubscriptionCandidate } from "./schemas.ts";
import { isNear, priceOf } from "./series.ts";

/** `candidates` are all of the user's, in any state. */
export type CandidateContext = ScheduleContext & { candidates: readonly StoredCandidate[] };

/** The suggested ones that have no schedule yet, soonest charge first. */
export function presentCandidates(context: CandidateContext): SubscriptionCandidate[] {
  return context.candidates
    .filter(({ state }) => state === "suggested")
    .filter(({ accountId }) => context.accounts.get(accountId)?.archived === false)
    .filter((candidate) => !scheduleOf(candidate, context))
    .map((candidate) => ({
      ...candidate,
      categoryId: categoryOf(candidate, context),
      currency: accountOf(candidate.accountId, context).currency,
      nextDate: timingOf(candidate, context.today).nextDate,
    }))
    .sort(bySoonest);
}

/** The schedule takes the candidate's id, so that tracking twice gives the same one. */
export function trackedSchedule(
  candidate: StoredCandidate,
  context: CandidateContext,
): StoredSchedule {
  const existing = scheduleOf(candidate, context);
  if (existing) return { ...existing, isSubscription: true };

  const { id, accountId, amount, note } = candidate;
  const categoryId = categoryOf(candidate, context);
  const template = scheduleDraftSchema.shape.template.parse({
    type: "expense",
    accountId,
    amount,
    note,
    categoryId,
  });
  const timing = timingOf(candidate, context.today);
  return {
    ...settleSchedule({ id, template, isSubscription: true, ...timing }, context),
    ...timing,
  };
}

function timingOf({ frequency, lastDate }: StoredCandidate, today: PlainDate): Timing {
  const sinceLast = { frequency, startDate: lastDate };
  const paidThrough = laterOf(today, lastDate);
  const startDate = occurrenceAfter(sinceLast, paidThrough);
  // Counting from 28 February would lose the 31st for good.
  const isCutShort = frequency !== "weekly" && startDate.slice(-2) !== lastDate.slice(-2);
  return isCutShort
    ? resume(firstTiming(sinceLast), paidThrough)
    : firstTiming({ frequency, startDate });
}

function scheduleOf(
  candidate: StoredCandidate,
  { schedules, candidates }: CandidateContext,
): StoredSchedule | undefined {
  // A second plan at the same price is not paid by the first one's schedule.
  const isOfSibling = ({ id }: StoredSchedule): boolean =>
    candidates.some(
      (other) =>
        other.id === id &&
        other.payeeKey === candidate.payeeKey &&
        other.accountId === candidate.accountId &&
        other.amount === candidate.amount,
    );
  return (
    schedules.find(({ id }) => id === candidate.id) ??
    schedules.find((schedule) => pays(schedule, candidate) && !isOfSibling(schedule))
  );
}

function pays({ template }: StoredSchedule, candidate: StoredCandidate): boolean {
  if (template.type !== "expense" || template.accountId !== candidate.accountId) return false;
  const isSamePayee =
    template.note && candidate.note
      ? noteKeyOf(template.note) === candidate.payeeKey
      : template.categoryId !== null && template.categoryId === candidate.categoryId;
  return isSamePayee && isNear(priceOf(template.amount))(priceOf(candidate.amount));
}

function categoryOf({ categoryId }: StoredCandidate, context: ScheduleContext): string | null {
  return categoryId && context.categories.get(categoryId)?.kind === "expense" ? categoryId : null;
}
