import { useDayRates } from "@homesum/api-client/rates.ts";
import { useSaveSchedule } from "@homesum/api-client/schedules.ts";
import { parseOrRefuse } from "@homesum/domain/api/refusal.ts";
import { type Schedule, scheduleDraftSchema } from "@homesum/domain/schedules/schemas.ts";
import type { EntryPreset } from "@homesum/domain/transactions/entry-input.ts";
import { parseEntryInput } from "@homesum/domain/transactions/parse-entry-input.ts";
import { useEnableAlerts } from "../alerts/enable-alerts.ts";
import { useRowId } from "../forms/row-id.ts";
import { useEditor } from "../forms/use-editor.ts";
import { useToday } from "../platform/today.ts";
import {
  type EntryForm,
  getInitialInput,
  useEntryContext,
} from "../transaction-form/entry-form.ts";

export type ScheduleFormOptions = {
  preset: EntryPreset;
  isSubscription: boolean;
  stored?: Schedule;
};

export type ScheduleForm = EntryForm<
  Pick<Schedule, "frequency" | "startDate" | "isSubscription">
> & {
  isSaved: boolean;
};

export function useScheduleForm({
  preset,
  isSubscription,
  stored,
}: ScheduleFormOptions): ScheduleForm {
  const id = useRowId(stored);
  const today = useToday();
  const context = { ...useEntryContext(stored?.template), pricedLater: true };
  const saveMutation = useSaveSchedule();
  const enableAlerts = useEnableAlerts();
  const rates = useDayRates().data;

  const editor = useEditor({
    initial: {
      ...getInitialInput(preset, context),
      frequency: stored?.frequency ?? "monthly",
      startDate: stored?.startDate ?? today,
      isSubscription,
    },
    fieldPrefix: "template.",
    read: (values) =>
      parseOrRefuse(scheduleDraftSchema, {
        template: parseEntryInput(values, context),
        frequency: values.frequency,
        startDate: values.startDate,
        isSubscription: values.isSubscription && values.type === "expense",
      }),
    async save(draft) {
      await saveMutation.mutateAsync({ isNew: !stored, draft: { ...draft, id } });
      void enableAlerts();
    },
  });
  return { ...editor, context, rates, isSaved: saveMutation.isSuccess };
}
