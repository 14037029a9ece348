import { BarChart } from "@homesum/components/charts/bar-chart.tsx";
import { LineChart } from "@homesum/components/charts/line-chart.tsx";
import { Column } from "@homesum/components/layout/flow.tsx";
import { MAX_BAR_PERIOD_COUNT, paginatePeriods } from "@homesum/domain/reports/presentation.ts";
import type { Report } from "@homesum/domain/reports/schemas.ts";
import { type ReactNode, useMemo, useState } from "react";
import { formatPeriodSpan } from "./format-periods.ts";
import { PeriodPager } from "./period-pager.tsx";
import { buildPeriodSeries, type PeriodChartOptions } from "./period-series.ts";
import { PeriodTotals } from "./period-totals.tsx";

type PeriodChartProps = PeriodChartOptions & {
  /** Must contain at least one period. */
  report: Report;
};

/** Plots the periods of `report`, above the totals of the selected period or the whole report. */
export function PeriodChart({ type, report, grouping, kinds }: PeriodChartProps): ReactNode {
  const { currency } = report;
  const pages = useMemo(
    () =>
      type === "bar" ? paginatePeriods(report.periods, MAX_BAR_PERIOD_COUNT) : [report.periods],
    [type, report.periods],
  );
  const lastPageIndex = pages.length - 1;
  const [requestedPageIndex, setRequestedPageIndex] = useState<number>();
  const pageIndex = Math.min(requestedPageIndex ?? lastPageIndex, lastPageIndex);
  const periods = pages[pageIndex] ?? report.periods;
  const data = useMemo(
    () => buildPeriodSeries({ periods, currency }, { type, grouping, kinds }),
    [periods, currency, type, grouping, kinds],
  );
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedPeriod = selectedIndex === null ? undefined : periods[selectedIndex];
  const Chart = type === "bar" ? BarChart : LineChart;

  return (
    <Column>
      {pages.length > 1 && (
        <PeriodPager
          title={formatPeriodSpan(periods)}
          pageIndex={pageIndex}
          pageCount={pages.length}
          onChange={setRequestedPageIndex}
        />
      )}
      <Chart data={data} onScrub={setSelectedIndex} />
      <PeriodTotals
        title={formatPeriodSpan(selectedPeriod ? [selectedPeriod] : report.periods)}
        totals={selectedPeriod ?? report}
        series={data.series}
        currency={currency}
      />
    </Column>
  );
}
