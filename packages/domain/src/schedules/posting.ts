import { positiveAmountField } from "../api/fields.ts";
import type { PlainDate } from "../dates/plain-date.ts";
import { toText } from "../money/decimal.ts";
import { convert, hasRate, roundIn } from "../rates/conversion.ts";
import type { RateBook } from "../rates/rate-book.ts";
import { accountOf } from "../transactions/rules.ts";
import { occurrenceAfter } from "./occurrences.ts";
import type { ScheduleContext } from "./rules.ts";
import type { StoredSchedule, Template, Wait } from "./schemas.ts";
import { countDue } from "./timing.ts";

export type PricingContext = ScheduleContext & { book: RateBook };

type Posting = Template & { date: PlainDate; occurrence: PlainDate; scheduleId: string };

type PostingPlan = {
  postings: Posting[];
  /** The schedules that posted, to be stored together with the postings. */
  advanced: StoredSchedule[];
  more: boolean;
};

/** Bounds the time of one catch-up, and still holds a daily schedule from 1970. */
const MOST_POSTINGS = 25_000;

/** One transaction for each due occurrence. A schedule that has to wait holds up no other. */
export function planPostings(context: PricingContext): PostingPlan {
  const backlogs = context.schedules
    .map((schedule) => ({ schedule, due: countDue(schedule, context.today) }))
    // A long backlog must not crowd out today's rent.
    .sort((a, b) => a.due - b.due);

  const plan: PostingPlan = { postings: [], advanced: [], more: false };
  for (const { schedule, due } of backlogs) {
    let { nextDate, lastPosted } = schedule;
    for (let left = due; left > 0; left--) {
      const entry = priceOccurrence(schedule.template, nextDate, context);
      if ("reason" in entry) break;
      plan.more = plan.postings.length === MOST_POSTINGS;
      if (plan.more) break;
      plan.postings.push({
        ...entry,
        date: nextDate,
        occurrence: nextDate,
        scheduleId: schedule.id,
      });
      lastPosted = nextDate;
      nextDate = occurrenceAfter(schedule, nextDate);
    }
    if (nextDate !== schedule.nextDate) plan.advanced.push({ ...schedule, nextDate, lastPosted });
  }
  return plan;
}

/** The entry to post on a date, with an open transfer at that date's rate, or why there is none. */
export function priceOccurrence(
  template: Template,
  date: PlainDate,
  context: PricingContext,
): Template | Wait {
  if (!template.toAccountId || template.toAmount) return template;
  const from = accountOf(template.accountId, context).currency;
  const to = accountOf(template.toAccountId, context).currency;
  const rates = context.book(date);
  const worth = convert(template.amount, from, to, rates);
  if (!worth) {
    return { reason: "no_rate", currencies: [from, to].filter((code) => !hasRate(code, rates)) };
  }
  const received = roundIn(worth, to);
  const toAmount = positiveAmountField.safeParse(toText(received)).data;
  if (toAmount) return { ...template, toAmount };
  return { reason: received.isZero() ? "too_small" : "too_large", currencies: [to] };
}
