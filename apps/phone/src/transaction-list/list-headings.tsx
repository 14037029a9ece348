import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { Section } from "@homesum/components/layout/section.tsx";
import { daysBetween, type PlainDate, writeDate } from "@homesum/domain/dates/plain-date.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COLLAPSED_UPCOMING_COUNT } from "./list-items.ts";

export function DayHeading({ date, today }: { date: PlainDate; today: PlainDate }): ReactNode {
  const { t } = useTranslation("transactionList");

  function formatTitle(): string {
    if (date === today) return t("today");
    if (daysBetween(date, today) === 1) return t("yesterday");
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return writeDate(date, isCurrentYear ? "EEE d MMM" : "EEE d MMM yyyy");
  }

  return (
    <View style={styles.heading}>
      <Section title={formatTitle()} />
    </View>
  );
}

type UpcomingHeadingProps = { upcomingCount: number; isExpanded: boolean; onToggle: () => void };

export function UpcomingHeading({
  upcomingCount,
  isExpanded,
  onToggle,
}: UpcomingHeadingProps): ReactNode {
  const { t } = useTranslation("transactionList", { keyPrefix: "upcoming" });
  const toggle = upcomingCount > COLLAPSED_UPCOMING_COUNT && (
    <ActionButton
      compact
      look="link"
      aria-expanded={isExpanded}
      label={isExpanded ? t("collapse") : t("expand", { upcomingCount })}
      onPress={onToggle}
    />
  );
  return (
    <View style={!toggle && styles.heading}>
      <Section title={t("title")} aside={toggle} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: 8 } });
