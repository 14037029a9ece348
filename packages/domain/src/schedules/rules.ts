import { invalid, Refusal } from "../api/refusal.ts";
import { answerRepeat } from "../api/repeated-create.ts";
import type { PlainDate } from "../dates/plain-date.ts";
import { refusePastLimit } from "../plan/limits.ts";
import { changeEntry } from "../transactions/changes.ts";
import {
  type EntryContext,
  refuseArchivedAccounts,
  settleEntry,
  withImpliedAmount,
} from "../transactions/rules.ts";
import type { ScheduleChanges, ScheduleDraft, StoredSchedule, Template } from "./schemas.ts";
import { firstTiming, resume, retime } from "./timing.ts";

/** One user's schedules, and what they are checked against. */
export type ScheduleContext = EntryContext & {
  userId: string;
  today: PlainDate;
  schedules: readonly StoredSchedule[];
};

/** The schedule as it is stored, or a refusal. A repeated id gives the stored one. */
export function settleSchedule(
  draft: ScheduleDraft & { id: string },
  context: ScheduleContext,
): StoredSchedule {
  const { id, template, status = "active", isSubscription = false } = draft;
  const stored = context.schedules.find((schedule) => schedule.id === id);
  if (stored) {
    return answerRepeat(stored, { ...draft, template: withImpliedAmount(template, context) });
  }
  const settled = inTemplate(() => settleEntry(template, { ...context, pricedLater: true }));
  if (status === "active") refuseWithoutRoom(context);
  const { userId } = context;
  return { id, userId, template: settled, ...firstTiming(draft), status, isSubscription };
}

export function changeSchedule(
  stored: StoredSchedule,
  changes: ScheduleChanges,
  context: ScheduleContext,
): StoredSchedule {
  const { frequency, startDate, status, isSubscription } = { ...stored, ...changes };
  const template = changes.template
    ? changeTemplate(stored.template, changes.template, context)
    : stored.template;
  const changed = retime(
    { ...stored, template, status, isSubscription },
    { frequency, startDate },
    context.today,
  );
  if (status === "paused" || stored.status === "active") return changed;

  refuseArchivedAccounts(template, context);
  refuseWithoutRoom(context);
  return resume(changed, context.today);
}

/** Unlike a transaction, a schedule may leave an archived account: no balance changes by it. */
function changeTemplate(
  stored: Template,
  changes: Partial<Template>,
  context: ScheduleContext,
): Template {
  const accounts = new Map(
    [...context.accounts].map(([id, account]) => [id, { ...account, archived: false }]),
  );
  const template = inTemplate(() =>
    changeEntry(stored, changes, { ...context, accounts, pricedLater: true }),
  );
  refuseArchivedAccounts(template, context);
  return template;
}

function refuseWithoutRoom({ schedules, isPro }: ScheduleContext): void {
  const active = schedules.filter(({ status }) => status === "active");
  refusePastLimit("schedules", active.length, isPro);
}

/** Names a faulty field by its whole path, as the schemas do. */
function inTemplate(settle: () => Template): Template {
  try {
    return settle();
  } catch (error) {
    if (!(error instanceof Refusal) || error.status !== 422) throw error;
    const fields = Object.entries(error.fields ?? {});
    throw invalid(Object.fromEntries(fields.map(([name, text]) => [`template.${name}`, text])));
  }
}
