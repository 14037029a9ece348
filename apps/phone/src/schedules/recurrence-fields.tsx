import { ChoiceBar } from "@homesum/components/controls/choice-bar.tsx";
import { SelectBox } from "@homesum/components/controls/select-box.tsx";
import { ToggleSwitch } from "@homesum/components/controls/toggle-switch.tsx";
import { DateSheet } from "@homesum/components/dates/date-sheet.tsx";
import { RowsCard } from "@homesum/components/layout/cards.tsx";
import { Section } from "@homesum/components/layout/section.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import { FREQUENCIES, type Schedule } from "@homesum/domain/schedules/schemas.ts";
import { previewTiming } from "@homesum/domain/schedules/timing.ts";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../platform/today.ts";
import type { ScheduleForm } from "./schedule-form.ts";

type RecurrenceFieldsProps = { form: ScheduleForm; stored: Schedule | undefined };

export function RecurrenceFields({ form, stored }: RecurrenceFieldsProps): ReactNode {
  const { t } = useTranslation("schedules");
  const startDate = form.field("startDate");
  const { nextDate, due } = previewTiming(form.values, useToday(), stored);

  function describeTiming(): string {
    if (stored?.status === "paused") return t("editor.paused");
    if (due > 0) return t("editor.duePreview", { count: due });
    return t("editor.nextPreview", { date: writeDate(nextDate) });
  }

  function pickStartDate(): void {
    void present(
      <DateSheet
        title={t("editor.startDate")}
        value={startDate.value}
        onPick={startDate.onChange}
      />,
    );
  }

  return (
    <>
      <Section title={t("editor.frequency")}>
        <ChoiceBar
          label={t("editor.frequency")}
          options={FREQUENCIES}
          labelOf={(frequency) => t(`frequencies.${frequency}`)}
          {...form.field("frequency")}
        />
      </Section>
      <SelectBox
        label={t("editor.startDate")}
        text={writeDate(startDate.value)}
        icon={CalendarBlankIcon}
        hint={describeTiming()}
        error={startDate.error}
        onPress={pickStartDate}
      />
      {form.values.type === "expense" && (
        <RowsCard>
          <ToggleSwitch
            label={t("editor.subscription")}
            hint={t("editor.subscriptionHint")}
            {...form.field("isSubscription")}
          />
        </RowsCard>
      )}
    </>
  );
}
