import { useUpdateSchedule } from "@homesum/api-client/schedules.ts";
import { ToggleSwitch } from "@homesum/components/controls/toggle-switch.tsx";
import { Touchable } from "@homesum/components/controls/touchable.tsx";
import { Notice } from "@homesum/components/feedback/notice.tsx";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import type { Schedule } from "@homesum/domain/schedules/schemas.ts";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { toastFailure } from "../shell/failure-words.ts";
import type { DescribePayment } from "./describe-payment.ts";
import { PaymentSummary } from "./payment-summary.tsx";

type ScheduleRowProps = {
  schedule: Schedule;
  describePayment: DescribePayment;
  ensureScheduleAllowed: () => Promise<boolean>;
};

export function ScheduleRow({
  schedule,
  describePayment,
  ensureScheduleAllowed,
}: ScheduleRowProps): ReactNode {
  const { t } = useTranslation("schedules");
  const { id, template, currency, frequency, status, due, waiting } = schedule;
  const description = describePayment(template);
  const date = writeDate(schedule.nextDate);
  // `nextDate` is not advanced while a schedule is paused.
  const statusText =
    status === "paused" ? t("status.paused") : t(due > 0 ? "status.due" : "status.next", { date });
  return (
    <View testID="schedule" style={{ paddingBottom: waiting ? 12 : 0 }}>
      <Row>
        <Touchable onPress={() => router.navigate(`/schedules/${id}`)} style={{ flex: 1 }}>
          <PaymentSummary
            payment={template}
            description={description}
            currency={currency}
            frequency={frequency}
            statusText={statusText}
          />
        </Touchable>
        {/* The key keeps a recycled row from inheriting another schedule's pending update. */}
        <PauseSwitch
          key={id}
          schedule={schedule}
          title={description.title}
          ensureScheduleAllowed={ensureScheduleAllowed}
        />
      </Row>
      {waiting && (
        <Notice kind="caution">
          {t(`waiting.${waiting.reason}`, { currencies: waiting.currencies.join(", "), date })}
        </Notice>
      )}
    </View>
  );
}

type PauseSwitchProps = Omit<ScheduleRowProps, "describePayment"> & { title: string };

function PauseSwitch({ schedule, title, ensureScheduleAllowed }: PauseSwitchProps): ReactNode {
  const { t } = useTranslation("schedules");
  const updateMutation = useUpdateSchedule();
  const status = updateMutation.isPending ? updateMutation.variables.body.status : schedule.status;

  async function setActive(isActive: boolean): Promise<void> {
    if (isActive && !(await ensureScheduleAllowed())) return;
    const updated = await updateMutation.mutateAsync({
      id: schedule.id,
      body: { status: isActive ? "active" : "paused" },
    });
    // The new status moves the row, possibly out of the viewport.
    showToast(t(`statusChanged.${updated.status}`, { title, date: writeDate(updated.nextDate) }));
  }

  return (
    <ToggleSwitch
      isLabelHidden
      label={t("activeSwitch", { title })}
      value={status === "active"}
      disabled={updateMutation.isPending}
      onChange={(isActive) => setActive(isActive).catch(toastFailure)}
    />
  );
}
