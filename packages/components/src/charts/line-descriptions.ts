import type { DecimalText } from "@homesum/domain/money/decimal.ts";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFigureText } from "../figures/figure-text.ts";
import { findExtremes } from "./extremes.ts";
import {
  findCautionNote,
  getPointLabel,
  type LineChartData,
  type LineSeries,
} from "./line-chart-data.ts";

type LineDescriptions = { summary: string; describePoint: (index: number) => string };

/** The text that screen readers announce for a line chart. */
export function useLineDescriptions(data: LineChartData): LineDescriptions {
  const { t } = useTranslation("components", { keyPrefix: "charts" });
  const figureText = useFigureText();

  return useMemo(() => {
    function formatAmount(value: DecimalText | undefined): string {
      return value ? figureText.amount(value, data.currency) : "";
    }

    function summarizeSeries({ label, values }: LineSeries): string {
      const { min, max } = findExtremes(values);
      const formatPoint = (index: number): string =>
        t("point", { amount: formatAmount(values[index]), date: getPointLabel(data, index) });
      return t("summary", {
        label,
        first: formatPoint(0),
        last: formatPoint(values.length - 1),
        highest: formatPoint(max ? values.indexOf(max) : 0),
        lowest: formatPoint(min ? values.indexOf(min) : 0),
      });
    }

    function describePoint(index: number): string {
      const amounts = data.series.map(
        ({ label, values }) => `${label} ${formatAmount(values[index])}`,
      );
      return [getPointLabel(data, index), ...amounts, findCautionNote(data, index)]
        .filter(Boolean)
        .join(", ");
    }

    return { summary: data.series.map(summarizeSeries).join(" "), describePoint };
  }, [data, figureText, t]);
}
