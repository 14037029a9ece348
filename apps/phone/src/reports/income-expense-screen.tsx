import { type QueriedReport, useIncomeExpenseReport } from "@homesum/api-client/reports.ts";
import { LINE_CHART_HEIGHT } from "@homesum/components/charts/line-chart.tsx";
import { Bone } from "@homesum/components/feedback/skeleton.tsx";
import { SlowSpinner } from "@homesum/components/feedback/slow-spinner.tsx";
import { ContentCard } from "@homesum/components/layout/cards.tsx";
import { ListScreen } from "@homesum/components/layout/list-screen.tsx";
import { CATEGORY_KINDS } from "@homesum/domain/categories/schemas.ts";
import type { Grouping } from "@homesum/domain/dates/periods.ts";
import { resolveRange, type SavedRange } from "@homesum/domain/dates/ranges.ts";
import { getDefaultGrouping } from "@homesum/domain/reports/presentation.ts";
import { type ReactNode, useMemo, useState } from "react";
import { GroupingSelector } from "../date-ranges/grouping-selector.tsx";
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
  const today = useToday();
  const reportQuery = useIncomeExpenseReport({ ...resolveRange(range, today), group: grouping });
  const report = reportQuery.data;
  const breakdownItems = useMemo(() => buildBreakdownItems(report?.categories ?? []), [report]);

  function changeRange(nextRange: SavedRange): void {
    setRange(nextRange);
    setGrouping(getDefaultGrouping(nextRange));
  }

  function renderChart(loadedReport: QueriedReport): ReactNode {
    const { categories, unpriced, query } = loadedReport;
    if (categories.length === 0 && unpriced.length === 0) {
      return <EmptyReport onShowAllTime={() => changeRange("all")} />;
    }
    return (
      <>
        <UnpricedNotice report={loadedReport} />
        <ContentCard style={{ gap: 12 }}>
          <PeriodChart
            key={JSON.stringify(query)}
            type="bar"
            report={loadedReport}
            grouping={query.group}
            kinds={CATEGORY_KINDS}
          />
          <GroupingSelector value={grouping} onChange={setGrouping} />
        </ContentCard>
      </>
    );
  }

  return (
    <ListScreen
      bar={<SectionTabs tab="charts" current="incomeExpense" />}
      header={<NetHeader report={report} />}
      onRefresh={useRefresh()}
      data={breakdownItems}
      keyExtractor={({ line }) => line.categoryId ?? line.kind}
      renderRow={(item) => report && <BreakdownRow {...item} report={report} />}
    >
      <RangeSelector value={range} onChange={changeRange} />
      {reportQuery.isPlaceholderData && <SlowSpinner />}
      <Loaded reading={reportQuery} skeleton={<Bone height={LINE_CHART_HEIGHT} />}>
        {renderChart}
      </Loaded>
    </ListScreen>
  );
}
