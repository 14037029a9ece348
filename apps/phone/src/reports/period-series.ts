import type { LineChartData, LineSeries } from "@homesum/components/charts/line-chart-data.ts";
import type { CategoryKind } from "@homesum/domain/categories/schemas.ts";
import type { Grouping } from "@homesum/domain/dates/periods.ts";
import { getPeriodStart } from "@homesum/domain/reports/presentation.ts";
import type { Report } from "@homesum/domain/reports/schemas.ts";
import { t } from "i18next";
import { formatPeriod } from "./format-periods.ts";

export type PeriodChartOptions = {
  type: "line" | "bar";
  grouping: Grouping;
  kinds: readonly CategoryKind[];
};

export type KindSeries = LineSeries & { kind: CategoryKind };

/** Builds one series for each of `kinds`, with one value for each of `periods`. */
export function buildPeriodSeries(
  { periods, currency }: Pick<Report, "periods" | "currency">,
  { type, grouping, kinds }: PeriodChartOptions,
): Omit<LineChartData, "series"> & { series: KindSeries[] } {
  /** Two lines differ in stroke as well as in color. Bars already differ in position. */
  function getVariant(kind: CategoryKind): LineSeries["variant"] {
    if (kinds.length === 1) return "area";
    return type === "line" && kind === "expense" ? "dashed" : "solid";
  }

  return {
    currency,
    grouping,
    dates: periods.map(({ period }) => getPeriodStart(period)),
    formatPointLabel(index) {
      const period = periods[index];
      return period ? formatPeriod(period, grouping) : "";
    },
    series: kinds.map((kind) => ({
      kind,
      label: t(`reports:kinds.${kind}`),
      tone: kind === "income" ? "accent" : "loss",
      variant: getVariant(kind),
      values: periods.map((period) => period[kind]),
    })),
  };
}
