import { useScheduleList } from "@homesum/api-client/schedules.ts";
import {
  useSubscriptionCandidates,
  useSubscriptionDetection,
  useSubscriptions,
} from "@homesum/api-client/subscriptions.ts";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { Notice } from "@homesum/components/feedback/notice.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { CardSlice } from "@homesum/components/layout/cards.tsx";
import { ListHeading } from "@homesum/components/layout/list-heading.tsx";
import { ListScreen } from "@homesum/components/layout/list-screen.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { Section } from "@homesum/components/layout/section.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import type { Schedule } from "@homesum/domain/schedules/schemas.ts";
import type {
  SubscriptionCandidate,
  Subscriptions,
} from "@homesum/domain/subscriptions/schemas.ts";
import { useIsFocused } from "expo-router";
import { RepeatIcon } from "phosphor-react-native/src/icons/Repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDescribePayment } from "../schedules/describe-payment.ts";
import { DueCard } from "../schedules/due-card.tsx";
import { useAddSchedule, useScheduleLimit } from "../schedules/schedule-limit.ts";
import { ScheduleRow } from "../schedules/schedule-row.tsx";
import { Pending } from "../shell/loaded.tsx";
import { useRefresh } from "../shell/refresh.ts";
import { SectionTabs } from "../shell/section-tabs.tsx";
import { CandidateRow } from "./candidate-row.tsx";

type ListItem = SubscriptionCandidate | Schedule;

export function SubscriptionsScreen(): ReactNode {
  const { t } = useTranslation("subscriptions");
  useSubscriptionDetection({ enabled: useIsFocused() });
  const { data: subscriptions, error: subscriptionsError } = useSubscriptions();
  const { data: candidates, error: candidatesError } = useSubscriptionCandidates();
  const allSchedules = useScheduleList().data ?? [];
  const addSubscription = useAddSchedule("subscription");
  const describePayment = useDescribePayment();
  const ensureScheduleAllowed = useScheduleLimit();
  const frame = {
    bar: <SectionTabs tab="planning" current="subscriptions" />,
    onRefresh: useRefresh(),
  };

  if (!subscriptions || !candidates) {
    return (
      <Screen {...frame}>
        <Pending reading={{ error: subscriptionsError ?? candidatesError }} />
      </Screen>
    );
  }

  const { items: tracked, unpriced } = subscriptions;
  const items = [...candidates, ...tracked];
  const emptyState = (
    <BlankState
      icon={RepeatIcon}
      title={t("empty.title")}
      message={t("empty.message")}
      action={{ label: t("add"), onPress: addSubscription }}
    />
  );
  if (items.length === 0) return <Screen {...frame}>{emptyState}</Screen>;

  const renderRow = (item: ListItem): ReactNode =>
    isCandidate(item) ? (
      <CardSlice first={item === candidates[0]} last={item === candidates.at(-1)}>
        <CandidateRow
          key={item.id}
          candidate={item}
          describePayment={describePayment}
          ensureScheduleAllowed={ensureScheduleAllowed}
        />
      </CardSlice>
    ) : (
      <>
        {item === tracked[0] && (
          <View style={{ paddingVertical: 12 }}>
            <ListHeading title={t("title")} addLabel={t("add")} onAdd={addSubscription} />
          </View>
        )}
        <CardSlice first={item === tracked[0]} last={item === tracked.at(-1)}>
          <ScheduleRow
            schedule={item}
            describePayment={describePayment}
            ensureScheduleAllowed={ensureScheduleAllowed}
          />
        </CardSlice>
      </>
    );

  return (
    <ListScreen
      {...frame}
      header={tracked.length > 0 && <MonthlyCost {...subscriptions} />}
      data={items}
      // A tracked candidate passes its id on to its schedule, and both can be listed during a refetch.
      keyExtractor={(item) => `${getItemType(item)}:${item.id}`}
      getItemType={getItemType}
      renderRow={renderRow}
      below={tracked.length === 0 && emptyState}
    >
      {unpriced.length > 0 && (
        <Notice kind="caution">
          {t("unpriced", { currencies: unpriced.join(", "), currency: subscriptions.currency })}
        </Notice>
      )}
      {tracked.some(({ due }) => due > 0) && <DueCard schedules={allSchedules} />}
      {candidates.length > 0 && (
        <View style={{ marginBottom: 8 }}>
          <Section title={t("suggested")} />
        </View>
      )}
    </ListScreen>
  );
}

function isCandidate(item: ListItem): item is SubscriptionCandidate {
  return "payeeKey" in item;
}

function getItemType(item: ListItem): string {
  return isCandidate(item) ? "candidate" : "schedule";
}

function MonthlyCost({ items, monthlyCost, currency }: Subscriptions): ReactNode {
  const { t } = useTranslation("subscriptions");
  const activeCount = items.filter(({ status }) => status === "active").length;
  return (
    <>
      <Words variant="overline" tone="secondary">
        {t("monthlyCost")}
      </Words>
      <Figure testID="monthly-cost" size="hero" amount={monthlyCost} currency={currency} />
      <Caption>{t("activeCount", { count: activeCount })}</Caption>
    </>
  );
}
