import { useSchedule } from "@homesum/api-client/schedules.ts";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NewEntryLoader, StoredEntryLoader } from "../transaction-form/entry-loaders.tsx";
import { ScheduleEditor } from "./schedule-editor.tsx";

export function NewScheduleScreen(): ReactNode {
  const { t } = useTranslation("schedules", { keyPrefix: "editor" });
  const isSubscription = useLocalSearchParams<{ kind?: string }>().kind === "subscription";
  const title = t(isSubscription ? "newSubscription" : "new");
  return (
    <NewEntryLoader title={title}>
      {(preset) => <ScheduleEditor title={title} preset={preset} isSubscription={isSubscription} />}
    </NewEntryLoader>
  );
}

export function EditScheduleScreen(): ReactNode {
  const { t } = useTranslation("schedules", { keyPrefix: "editor" });
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: schedule, error } = useSchedule(id);
  return (
    <StoredEntryLoader title={t("edit")} entry={schedule?.template} error={error}>
      {schedule && (
        <ScheduleEditor
          key={id}
          title={t("edit")}
          preset={schedule.template}
          isSubscription={schedule.isSubscription}
          stored={schedule}
        />
      )}
    </StoredEntryLoader>
  );
}
