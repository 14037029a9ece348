import { useDeleteSchedule } from "@homesum/api-client/schedules.ts";
import { confirmLoss } from "@homesum/components/overlays/confirm.tsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormExit } from "../forms/use-form-exit.ts";
import { toastFailure } from "../shell/failure-words.ts";
import { EntryFormScreen } from "../transaction-form/entry-form-screen.tsx";
import { RecurrenceFields } from "./recurrence-fields.tsx";
import { type ScheduleFormOptions, useScheduleForm } from "./schedule-form.ts";

export function ScheduleEditor({
  title,
  ...options
}: ScheduleFormOptions & { title: string }): ReactNode {
  const { t } = useTranslation("schedules");
  const { stored } = options;
  const form = useScheduleForm(options);
  const deleteMutation = useDeleteSchedule();
  useFormExit({ isDirty: form.isDirty, isFinished: form.isSaved || deleteMutation.isSuccess });

  async function deleteSchedule(id: string): Promise<void> {
    if (await confirmLoss(t("deletion", { returnObjects: true }))) {
      deleteMutation.mutate({ id }, { onError: toastFailure });
    }
  }

  return (
    <EntryFormScreen
      form={form}
      title={title}
      saveLabel={t("editor.save")}
      deleteAction={
        stored && {
          label: t("editor.delete"),
          disabled: deleteMutation.isPending,
          onPress: () => deleteSchedule(stored.id),
        }
      }
    >
      <RecurrenceFields form={form} stored={stored} />
    </EntryFormScreen>
  );
}
