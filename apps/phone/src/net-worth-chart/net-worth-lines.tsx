import { LineChart } from "@homesum/components/charts/line-chart.tsx";
import type { LineChartData, LineSeries } from "@homesum/components/charts/line-chart-data.ts";
import {
  computeTotalsWithoutFx,
  type NetWorthSeries,
} from "@homesum/domain/net-worth/chart-series.ts";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { setScrubbedIndex } from "./scrubbed-index.ts";

export const WITHOUT_FX_STROKE = { tone: "rates", variant: "dashed" } as const;

type NetWorthLinesProps = { series: NetWorthSeries; isLineWithoutFxVisible: boolean };

export function NetWorthLines({ series, isLineWithoutFxVisible }: NetWorthLinesProps): ReactNode {
  const { t } = useTranslation("netWorthChart");

  const chartData = useMemo((): LineChartData => {
    const { currency, grouping, dates, totals, unpricedRanges } = series;
    const lines: LineSeries[] = [
      { label: t("netWorth"), tone: "accent", variant: "area", values: totals },
    ];
    if (isLineWithoutFxVisible) {
      lines.push({
        label: t("withoutFx"),
        ...WITHOUT_FX_STROKE,
        values: computeTotalsWithoutFx(series),
      });
    }
    const cautionRanges = unpricedRanges.map(({ from, to, codes }) => ({
      from,
      to,
      note: t("unpriced.note", { codes: codes.join(", ") }),
    }));
    return { currency, grouping, dates, series: lines, cautionRanges };
  }, [series, isLineWithoutFxVisible, t]);

  return <LineChart data={chartData} onScrub={setScrubbedIndex} />;
}
