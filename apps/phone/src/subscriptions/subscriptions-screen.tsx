import { useScheduleList } from "@homesum/api-client/schedules.ts";
import { useSubscriptionCandidates, useSubscriptions } from "@homesum/api-client/subscriptions.ts";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { Notice } from "@homesum/components/feedback/notice.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { RowsCard } from "@homesum/components/layout/cards.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { Section } from "@homesum/components/layout/section.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import type { Subscriptions } from "@homesum/domain/subscriptions/schemas.ts";
import { RepeatIcon } from "phosphor-react-native/src/icons/Repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DueCard } from "../schedules/due-card.tsx";
import { useAddSchedule } from "../schedules/schedule-limit.ts";
import { ScheduleSection } from "../schedules/schedule-section.tsx";
import { Pending } from "../shell/loaded.tsx";
import { useRefresh } from "../shell/refresh.ts";
import { SectionTabs } from "../shell/section-tabs.tsx";
import { CandidateRow } from "./candidate-row.tsx";

export function SubscriptionsScreen(): ReactNode {
  const subscriptions = useSubscriptions().data;
  return (
    <Screen
      bar={<SectionTabs tab="planning" current="subscriptions" />}
      header={subscriptions && subscriptions.items.length > 0 && <MonthlyCost {...subscriptions} />}
      onRefresh={useRefresh()}
    >
      <SubscriptionsPanel />
    </Screen>
  );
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

function SubscriptionsPanel(): ReactNode {
  const { t } = useTranslation("subscriptions");
  const { data: subscriptions, error: subscriptionsError } = useSubscriptions();
  const { data: candidates, error: candidatesError } = useSubscriptionCandidates();
  const allSchedules = useScheduleList().data ?? [];
  const addAction = { label: t("add"), onPress: useAddSchedule("subscription") };
  if (!subscriptions || !candidates)
    return <Pending reading={{ error: subscriptionsError ?? candidatesError }} />;

  const { items, unpriced } = subscriptions;
  return (
    <>
      {unpriced.length > 0 && (
        <Notice kind="caution">{t("unpriced", { currencies: unpriced.join(", ") })}</Notice>
      )}
      {items.some(({ due }) => due > 0) && <DueCard schedules={allSchedules} />}
      {candidates.length > 0 && (
        <Section title={t("suggested")}>
          <RowsCard>
            {candidates.map((candidate) => (
              <CandidateRow key={candidate.id} candidate={candidate} />
            ))}
          </RowsCard>
        </Section>
      )}
      {items.length > 0 ? (
        <ScheduleSection title={t("title")} schedules={items} addAction={addAction} />
      ) : (
        <BlankState
          icon={RepeatIcon}
          title={t("empty.title")}
          message={t("empty.message")}
          action={addAction}
        />
      )}
    </>
  );
}
