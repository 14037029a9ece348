import type { Reading } from "@homesum/api-client/reading.ts";
import { ChangeLine } from "@homesum/components/figures/change-line.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import { type NetWorthSeries, summarizePoint } from "@homesum/domain/net-worth/chart-series.ts";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyRangeHeader, RangeHeader } from "../date-ranges/range-header.tsx";
import { useToday } from "../platform/today.ts";
import { useScrubbedIndex } from "./scrubbed-index.ts";

/** Shows the scrubbed point, or else the last one. */
export function ChartHeader({ seriesQuery }: { seriesQuery: Reading<NetWorthSeries> }): ReactNode {
  const { t } = useTranslation("netWorthChart");
  const today = useToday();
  const scrubbedIndex = useScrubbedIndex();
  const [measuredHeight, setMeasuredHeight] = useState(0);

  const series = seriesQuery.data;
  const point = series && summarizePoint(series, scrubbedIndex ?? series.dates.length - 1);
  if (!point) return <EmptyRangeHeader isLoading={seriesQuery.isPending} />;

  const label = point.date === today ? t("today") : writeDate(point.date);
  return (
    <View
      onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
      // A figure's height varies with its length. Never shrinking mid-scrub keeps the chart steady.
      style={scrubbedIndex !== null && { minHeight: measuredHeight }}
    >
      <RangeHeader query={seriesQuery} label={label}>
        <Figure size="hero" testID="chart-total" amount={point.total} currency={series.currency} />
        <ChangeLine
          change={point.changeSinceStart}
          currency={series.currency}
          caption={t("since", { date: writeDate(point.startDate) })}
        />
      </RangeHeader>
    </View>
  );
}
