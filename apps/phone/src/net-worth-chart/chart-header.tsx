import { asFailure } from "@homesum/api-client/failure.ts";
import type { Reading } from "@homesum/api-client/reading.ts";
import { CautionBadge } from "@homesum/components/feedback/caution-badge.tsx";
import { Bone } from "@homesum/components/feedback/skeleton.tsx";
import { SlowSpinner } from "@homesum/components/feedback/slow-spinner.tsx";
import { ChangeLine } from "@homesum/components/figures/change-line.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import { type NetWorthSeries, summarizePoint } from "@homesum/domain/net-worth/chart-series.ts";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOnline } from "../platform/connectivity.ts";
import { useToday } from "../platform/today.ts";
import { PlaceholderDimmer } from "./placeholder-dimmer.tsx";
import { useScrubbedIndex } from "./scrubbed-index.ts";

/** The height with a total, so that the controls below do not move when there is none. */
const MIN_HEIGHT = 110;

/** Shows the scrubbed point, or else the last one. */
export function ChartHeader({ seriesQuery }: { seriesQuery: Reading<NetWorthSeries> }): ReactNode {
  const { t } = useTranslation("netWorthChart");
  const today = useToday();
  const isOnline = useIsOnline();
  const scrubbedIndex = useScrubbedIndex();
  const [measuredHeight, setMeasuredHeight] = useState(MIN_HEIGHT);

  const { data: series, error, isPending, isFetching, isPlaceholderData } = seriesQuery;
  const point = series && summarizePoint(series, scrubbedIndex ?? series.dates.length - 1);
  if (!point) {
    return (
      <View style={{ minHeight: MIN_HEIGHT, justifyContent: "center" }}>
        {isPending ? (
          <Bone width="65%" height={56} />
        ) : (
          <Words variant="title" tone="secondary">
            {t("noTotal")}
          </Words>
        )}
      </View>
    );
  }

  const isOffline = !isOnline || asFailure(error)?.kind === "offline";
  // A figure's height varies with its length. Never shrinking mid-scrub keeps the chart steady.
  const minHeight = scrubbedIndex === null ? MIN_HEIGHT : measuredHeight;
  return (
    <PlaceholderDimmer isActive={isPlaceholderData}>
      <View
        onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
        style={{ minHeight, justifyContent: "space-between" }}
      >
        <Row wrap style={{ minHeight: 18 }}>
          <Words testID="chart-date" variant="overline" tone="secondary">
            {point.date === today ? t("today") : writeDate(point.date)}
          </Words>
          {isOffline && <CautionBadge>{t("offline")}</CautionBadge>}
          {isFetching && <SlowSpinner tone="text" size={14} />}
        </Row>
        <Figure size="hero" testID="chart-total" amount={point.total} currency={series.currency} />
        <ChangeLine
          change={point.changeSinceStart}
          currency={series.currency}
          caption={t("since", { date: writeDate(point.startDate) })}
        />
      </View>
    </PlaceholderDimmer>
  );
}
