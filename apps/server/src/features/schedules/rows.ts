import { definePreparedQuery } from "@homesum/database/prepared-query.ts";
import { schedules } from "@homesum/database/tables/schedules.ts";
import type { PricingContext } from "@homesum/domain/schedules/posting.ts";
import type { StoredSchedule } from "@homesum/domain/schedules/schemas.ts";
import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { loadRateBook } from "../rates/stored-rates.ts";
import { loadEntryContext } from "../transactions/entry-context.ts";

type OuterField = Exclude<keyof StoredSchedule, "template">;

/** Groups the entry fields of a flat schedule row, or of the table's columns, under `template`. */
export function nestTemplate<Row extends Record<OuterField, unknown>>({
  id,
  userId,
  frequency,
  startDate,
  nextDate,
  lastPosted,
  skippedThrough,
  status,
  isSubscription,
  ...template
}: Row): Pick<Row, OuterField> & { template: Omit<Row, OuterField> } {
  const timing = { frequency, startDate, nextDate, lastPosted, skippedThrough };
  return { id, userId, template, ...timing, status, isSubscription };
}

const selectSchedules = definePreparedQuery("schedules", (db) =>
  db
    .select(nestTemplate(getTableColumns(schedules)))
    .from(schedules)
    .where(eq(schedules.userId, sql.placeholder("userId"))),
);

export function readSchedules({ db, userId }: Scope): Promise<StoredSchedule[]> {
  return selectSchedules(db, { userId });
}

export async function loadScheduleContext(scope: Scope): Promise<PricingContext> {
  const [all, context] = await Promise.all([readSchedules(scope), loadEntryContext(scope)]);
  const currencyOf = (id: string | null): string | undefined =>
    context.accounts.get(id ?? "")?.currency;
  const codes = all.flatMap(({ template }) => [
    currencyOf(template.accountId),
    currencyOf(template.toAccountId),
    template.customRateBase,
    template.customRateQuote,
  ]);
  const book = await loadRateBook(
    scope,
    codes.flatMap((code) => code ?? []),
  );
  return { ...context, userId: scope.userId, today: scope.today, schedules: all, book };
}

export async function storeSchedule({ db }: Scope, schedule: StoredSchedule): Promise<void> {
  const { template, ...rest } = schedule;
  const row = { ...rest, ...template };
  await db
    .insert(schedules)
    .values(row)
    .onConflictDoUpdate({ target: [schedules.userId, schedules.id], set: row });
}
