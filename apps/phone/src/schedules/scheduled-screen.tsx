import { useScheduleList } from "@homesum/api-client/schedules.ts";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import type { Schedule } from "@homesum/domain/schedules/schemas.ts";
import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Loaded } from "../shell/loaded.tsx";
import { useRefresh } from "../shell/refresh.ts";
import { SectionTabs } from "../shell/section-tabs.tsx";
import { DueCard } from "./due-card.tsx";
import { usePaymentTitle } from "./payment-summary.tsx";
import { useAddSchedule } from "./schedule-limit.ts";
import { ScheduleSection } from "./schedule-section.tsx";

export function ScheduledScreen(): ReactNode {
  const { t } = useTranslation("schedules");
  const schedulesQuery = useScheduleList();
  const nextSchedule = schedulesQuery.data?.find(
    ({ status, waiting }) => status === "active" && !waiting,
  );
  const addAction = { label: t("add"), onPress: useAddSchedule("payment") };
  return (
    <Screen
      bar={<SectionTabs tab="planning" current="scheduled" />}
      header={nextSchedule && <NextPayment schedule={nextSchedule} />}
      onRefresh={useRefresh()}
    >
      <Loaded reading={schedulesQuery}>
        {(schedules) =>
          schedules.length === 0 ? (
            <BlankState
              icon={CalendarDotsIcon}
              title={t("empty.title")}
              message={t("empty.message")}
              action={addAction}
            />
          ) : (
            <>
              <DueCard schedules={schedules} />
              <ScheduleSection title={t("title")} schedules={schedules} addAction={addAction} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

function NextPayment({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation("schedules");
  const { template, currency, nextDate } = schedule;
  const title = usePaymentTitle(template);
  return (
    <>
      <Words variant="overline" tone="secondary">
        {t(`next.${template.type}`)}
      </Words>
      <Figure size="hero" amount={template.amount} currency={currency} />
      <Caption>{[title, writeDate(nextDate)].join(" · ")}</Caption>
    </>
  );
}
