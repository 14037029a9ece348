import { z } from "zod";
import { collectionEndpoints } from "../api/endpoint.ts";
import { currencyField, dateField, dateValue, idField } from "../api/fields.ts";
import { entryDraftSchema, entrySchema } from "../transactions/schemas.ts";

export const FREQUENCIES = ["daily", "weekly", "monthly", "yearly"] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const SCHEDULE_STATUSES = ["active", "paused"] as const;

const type = z.enum(["income", "expense", "transfer"], "Use income, expense or transfer.");

const templateSchema = entrySchema.extend({ type });
export type Template = z.infer<typeof templateSchema>;

const editable = z.object({
  /** A transfer across currencies with no `toAmount` is priced on each occurrence's date. */
  template: templateSchema,
  frequency: z.enum(FREQUENCIES, "Use daily, weekly, monthly or yearly."),
  startDate: dateField,
  status: z.enum(SCHEDULE_STATUSES, "Use active or paused."),
  isSubscription: z.boolean(),
});

const storedScheduleSchema = editable.extend({
  id: idField,
  userId: idField,
  nextDate: dateValue,
  /** The latest occurrence that was posted. */
  lastPosted: dateValue.nullable(),
  /** The day that it last resumed. Nothing up to that day is posted any more. */
  skippedThrough: dateValue.nullable(),
});
export type StoredSchedule = z.infer<typeof storedScheduleSchema>;

const waitSchema = z.object({
  /** The last two: what would arrive rounds to zero, or has over 20 whole digits. */
  reason: z.enum(["no_rate", "too_small", "too_large"]),
  /** Those without a rate on `nextDate`, or else the one that would arrive. */
  currencies: z.array(currencyField),
});
export type Wait = z.infer<typeof waitSchema>;

export const scheduleSchema = storedScheduleSchema
  .extend({
    /** Of the template's amount. */
    currency: currencyField,
    /** How many occurrences up to today are not posted yet. */
    due: z.int(),
    /** Why the first of them cannot be posted. */
    waiting: waitSchema.nullable(),
  })
  .meta({ id: "Schedule" });
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduleDraftSchema = editable
  .partial({ status: true, isSubscription: true })
  .extend({ id: idField.optional(), template: entryDraftSchema.extend({ type }) });
export type ScheduleDraft = z.infer<typeof scheduleDraftSchema>;

const scheduleChangesSchema = editable.extend({ template: templateSchema.partial() }).partial();
export type ScheduleChanges = z.infer<typeof scheduleChangesSchema>;

export const scheduleEndpoints = collectionEndpoints("/schedules", "scheduled payment", {
  entity: scheduleSchema,
  draft: scheduleDraftSchema,
  changes: scheduleChangesSchema,
});
