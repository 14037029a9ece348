import { useIncomeExpenseReport } from "@homesum/api-client/reports.ts";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { router } from "expo-router";
import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../platform/today.ts";
import { Pending } from "../shell/loaded.tsx";

/** Fetches the all-time report to distinguish an empty range from an empty history. */
export function EmptyReport({ onShowAllTime }: { onShowAllTime: () => void }): ReactNode {
  const { t } = useTranslation("reports");
  const allTimeQuery = useIncomeExpenseReport({ range: "all", grouping: "year" }, useToday());
  if (allTimeQuery.isPending) return <Pending reading={allTimeQuery} />;

  const isHistoryEmpty = allTimeQuery.data?.periods.length === 0;
  const state = isHistoryEmpty ? "nothingYet" : "nothingInRange";
  return (
    <BlankState
      icon={ChartBarIcon}
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
      action={{
        label: t(`${state}.action`),
        onPress: isHistoryEmpty ? () => router.navigate("/transactions/new") : onShowAllTime,
      }}
    />
  );
}
