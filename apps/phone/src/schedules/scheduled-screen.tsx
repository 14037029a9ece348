import { useScheduleList } from "@homesum/api-client/schedules.ts";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { CardSlice } from "@homesum/components/layout/cards.tsx";
import { ListHeading } from "@homesum/components/layout/list-heading.tsx";
import { ListScreen } from "@homesum/components/layout/list-screen.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import type { Schedule } from "@homesum/domain/schedules/schemas.ts";
import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Loaded } from "../shell/loaded.tsx";
import { useRefresh } from "../shell/refresh.ts";
import { SectionTabs } from "../shell/section-tabs.tsx";
import { useDescribePayment } from "./describe-payment.ts";
import { DueCard } from "./due-card.tsx";
import { useAddSchedule, useScheduleLimit } from "./schedule-limit.ts";
import { ScheduleRow } from "./schedule-row.tsx";

export function ScheduledScreen(): ReactNode {
  const { t } = useTranslation("schedules");
  const schedulesQuery = useScheduleList();
  const schedules = schedulesQuery.data ?? [];
  const addSchedule = useAddSchedule("payment");
  const describePayment = useDescribePayment();
  const ensureScheduleAllowed = useScheduleLimit();
  const frame = {
    bar: <SectionTabs tab="planning" current="scheduled" />,
    onRefresh: useRefresh(),
  };

  if (schedules.length === 0) {
    return (
      <Screen {...frame}>
        <Loaded reading={schedulesQuery}>
          {() => (
            <BlankState
              icon={CalendarDotsIcon}
              title={t("empty.title")}
              message={t("empty.message")}
              action={{ label: t("add"), onPress: addSchedule }}
            />
          )}
        </Loaded>
      </Screen>
    );
  }

  const nextSchedule = schedules.find(({ status, waiting }) => status === "active" && !waiting);
  return (
    <ListScreen
      {...frame}
      header={nextSchedule && <NextPayment schedule={nextSchedule} />}
      data={schedules}
      keyExtractor={({ id }) => id}
      renderRow={(schedule, index) => (
        <CardSlice first={index === 0} last={index === schedules.length - 1}>
          <ScheduleRow
            schedule={schedule}
            describePayment={describePayment}
            ensureScheduleAllowed={ensureScheduleAllowed}
          />
        </CardSlice>
      )}
    >
      <DueCard schedules={schedules} />
      <View style={{ marginBottom: 12 }}>
        <ListHeading title={t("title")} addLabel={t("add")} onAdd={addSchedule} />
      </View>
    </ListScreen>
  );
}

function NextPayment({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation("schedules");
  const { template, currency, nextDate } = schedule;
  const describePayment = useDescribePayment();
  const { title } = describePayment(template);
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
