import { useAccountList } from "@homesum/api-client/accounts.ts";
import { useNetWorthSeries } from "@homesum/api-client/net-worth.ts";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import type { SavedRange } from "@homesum/domain/dates/ranges.ts";
import { chooseHistoryGrouping } from "@homesum/domain/net-worth/chart-query.ts";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { ChartLineUpIcon } from "phosphor-react-native/src/icons/ChartLineUp";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAddAccount } from "../accounts/add-account.tsx";
import { PlaceholderDimmer } from "../date-ranges/placeholder-dimmer.tsx";
import { RangeSelector } from "../date-ranges/range-selector.tsx";
import { useToday } from "../platform/today.ts";
import { usePreferences } from "../preferences/preferences.ts";
import { useRefresh } from "../shell/refresh.ts";
import { SectionTabs } from "../shell/section-tabs.tsx";
import { ChartCard } from "./chart-card.tsx";
import { ChartHeader } from "./chart-header.tsx";
import { HistoryStartNote } from "./history-start-note.tsx";
import { MovementBreakdown } from "./movement-breakdown.tsx";
import { usePresetPrefetch } from "./use-preset-prefetch.ts";

const SECTION_TABS = <SectionTabs tab="charts" current="netWorth" />;

export function NetWorthChartScreen(): ReactNode {
  const { t } = useTranslation("netWorthChart");
  const today = useToday();
  const range = usePreferences((preferences) => preferences.netWorthRange);
  const grouping = usePreferences((preferences) => preferences.netWorthGrouping);
  const accounts = useAccountList().data;
  const seriesQuery = useNetWorthSeries(range, grouping, today);
  const addAccount = useAddAccount();
  const refresh = useRefresh();
  usePresetPrefetch({ isEnabled: seriesQuery.isSuccess && !seriesQuery.isFetching });

  function selectRange(nextRange: SavedRange): void {
    usePreferences.setState({
      netWorthRange: nextRange,
      netWorthGrouping: chooseHistoryGrouping(nextRange, accounts ?? [], today),
    });
  }

  if (accounts?.length === 0) {
    return (
      <Screen bar={SECTION_TABS} onRefresh={refresh}>
        <BlankState
          icon={ChartLineUpIcon}
          title={t("noAccounts.title")}
          message={t("noAccounts.message")}
          action={{ label: t("noAccounts.action"), onPress: addAccount }}
        />
      </Screen>
    );
  }

  const { data: series, isPlaceholderData } = seriesQuery;
  return (
    <Screen
      bar={SECTION_TABS}
      header={<ChartHeader seriesQuery={seriesQuery} />}
      onRefresh={refresh}
    >
      <RangeSelector value={range} onChange={selectRange} />
      {series?.dates.length === 0 ? (
        <BlankState
          icon={CalendarBlankIcon}
          title={t("emptyRange.title")}
          message={t("emptyRange.message")}
          action={{ label: t("emptyRange.action"), onPress: () => selectRange("all") }}
        />
      ) : (
        <>
          <ChartCard seriesQuery={seriesQuery} grouping={grouping} />
          {!isPlaceholderData && <HistoryStartNote range={range} startDate={series?.dates[0]} />}
          <PlaceholderDimmer isActive={isPlaceholderData}>
            {series && <MovementBreakdown series={series} />}
          </PlaceholderDimmer>
        </>
      )}
    </Screen>
  );
}
