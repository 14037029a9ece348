import { useIncomeExpenseReport } from "@homesum/api-client/reports.ts";
import { CHART_HEIGHT } from "@homesum/components/charts/chart-frame.tsx";
import { Bone } from "@homesum/components/feedback/skeleton.tsx";
import { ContentCard } from "@homesum/components/layout/cards.tsx";
import { ListScreen } from "@homesum/components/layout/list-screen.tsx";
import { CATEGORY_KINDS } from "@homesum/domain/categories/schemas.ts";
import type { Grouping } from "@homesum/domain/dates/periods.ts";
import type { SavedRange } from "@homesum/domain/dates/ranges.ts";
import { getDefaultGrouping } from "@homesum/domain/reports/presentation.ts";
import { type ReactNode, useMemo, useState } from "react";
import { GroupingSelector } from "../date-ranges/grouping-selector.tsx";
import { PlaceholderDimmer } from "../date-ranges/placeholder-dimmer.tsx";
import { RangeSelector } from "../date-ranges/range-selector.tsx";
import { useToday } from "../platform/today.ts";
import { Loaded } from "../shell/loaded.tsx";
import { useRefresh } from "../shell/refresh.ts";
import { SectionTabs } from "../shell/section-tabs.tsx";
import { BreakdownRow, buildBreakdownItems } from "./breakdown-row.tsx";
import { EmptyReport } from "./empty-report.tsx";
import { NetHeader } from "./net-header.tsx";
import { PeriodChart } from "./period-chart.tsx";
import { UnpricedNotice } from "./unpriced-notice.tsx";

export function IncomeExpenseScreen(): ReactNode {
  const [range, setRange] = useState<SavedRange>("1y");
  const [grouping, setGrouping] = useState<Grouping>("month");
  const reportQuery = useIncomeExpenseReport({ range, grouping }, useToday());
  const report = reportQuery.data;
  const breakdownItems = useMemo(() => buildBreakdownItems(report?.categories ?? []), [report]);
  const isEmpty = report?.categories.length === 0 && report.unpriced.length === 0;

  function changeRange(nextRange: SavedRange): void {
    setRange(nextRange);
    setGrouping(getDefaultGrouping(nextRange));
  }

  return (
    <ListScreen
      bar={<SectionTabs tab="charts" current="incomeExpense" />}
      header={<NetHeader reportQuery={reportQuery} />}
      onRefresh={useRefresh()}
      data={breakdownItems}
      keyExtractor={({ line }) => line.categoryId ?? line.kind}
      renderRow={(item) => report && <BreakdownRow {...item} report={report} />}
    >
      <RangeSelector value={range} onChange={changeRange} />
      {report && <UnpricedNotice report={report} />}
      {isEmpty ? (
        <EmptyReport onShowAllTime={() => changeRange("all")} />
      ) : (
        <ContentCard style={{ gap: 12 }}>
          <PlaceholderDimmer isActive={reportQuery.isPlaceholderData}>
            <Loaded reading={reportQuery} skeleton={<Bone height={CHART_HEIGHT} />}>
              {(loadedReport) => (
                <PeriodChart
                  key={JSON.stringify(loadedReport.query)}
                  type="bar"
                  report={loadedReport}
                  grouping={loadedReport.query.grouping}
                  kinds={CATEGORY_KINDS}
                />
              )}
            </Loaded>
          </PlaceholderDimmer>
          <GroupingSelector value={grouping} onChange={setGrouping} />
        </ContentCard>
      )}
    </ListScreen>
  );
}
