import type { LineChartData } from "@homesum/components/charts/line-chart-data.ts";
import type { Tone } from "@homesum/components/theme/colors.ts";
import type { CategoryKind } from "@homesum/domain/categories/schemas.ts";
import type { Grouping } from "@homesum/domain/dates/periods.ts";
import { getPeriodStart } from "@homesum/domain/reports/presentation.ts";
import type { Report } from "@homesum/domain/reports/schemas.ts";
import { t } from "i18next";

export const TONE_BY_KIND: Record<CategoryKind, Tone> = { income: "accent", expense: "loss" };

const DATE_PATTERNS: Record<Grouping, string> = {
  day: "d MMM yyyy",
  month: "MMMM yyyy",
  year: "yyyy",
};

/** Builds one series for each of `kinds`, with one value for each of `periods`. */
export function buildPeriodSeries(
  { periods, currency }: Pick<Report, "periods" | "currency">,
  grouping: Grouping,
  kinds: readonly CategoryKind[],
): LineChartData {
  return {
    currency,
    grouping,
    dates: periods.map(({ period }) => getPeriodStart(period)),
    datePattern: DATE_PATTERNS[grouping],
    series: kinds.map((kind) => ({
      label: t(`reports:kinds.${kind}`),
      tone: TONE_BY_KIND[kind],
      variant: kinds.length === 1 ? "area" : "solid",
      values: periods.map((period) => period[kind]),
    })),
  };
}
