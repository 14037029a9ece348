import type { Reading } from "@homesum/api-client/reading.ts";
import { CHART_HEIGHT } from "@homesum/components/charts/chart-frame.tsx";
import { SeriesSwatch } from "@homesum/components/charts/series-swatch.tsx";
import { ToggleSwitch } from "@homesum/components/controls/toggle-switch.tsx";
import { Notice } from "@homesum/components/feedback/notice.tsx";
import { Bone } from "@homesum/components/feedback/skeleton.tsx";
import { ContentCard } from "@homesum/components/layout/cards.tsx";
import { Column } from "@homesum/components/layout/flow.tsx";
import type { Grouping } from "@homesum/domain/dates/periods.ts";
import type { NetWorthSeries } from "@homesum/domain/net-worth/chart-series.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GroupingSelector } from "../date-ranges/grouping-selector.tsx";
import { PlaceholderDimmer } from "../date-ranges/placeholder-dimmer.tsx";
import { usePreferences } from "../preferences/preferences.ts";
import { Loaded } from "../shell/loaded.tsx";
import { NetWorthLines, WITHOUT_FX_STROKE } from "./net-worth-lines.tsx";

type ChartCardProps = { seriesQuery: Reading<NetWorthSeries>; grouping: Grouping };

export function ChartCard({ seriesQuery, grouping }: ChartCardProps): ReactNode {
  const { t } = useTranslation("netWorthChart");
  const isLineWithoutFxVisible = usePreferences(
    (preferences) => preferences.isLineWithoutFxVisible,
  );
  const unpricedCodes = new Set(seriesQuery.data?.unpricedRanges.flatMap((range) => range.codes));
  return (
    <ContentCard style={{ paddingBottom: 4 }}>
      <PlaceholderDimmer isActive={seriesQuery.isPlaceholderData}>
        <Loaded reading={seriesQuery} skeleton={<Bone height={CHART_HEIGHT} />}>
          {(series) => (
            <NetWorthLines series={series} isLineWithoutFxVisible={isLineWithoutFxVisible} />
          )}
        </Loaded>
      </PlaceholderDimmer>
      {seriesQuery.data && unpricedCodes.size > 0 && (
        <Notice kind="caution">
          {t("unpriced.notice", {
            count: unpricedCodes.size,
            codes: [...unpricedCodes].sort().join(", "),
            currency: seriesQuery.data.currency,
          })}
        </Notice>
      )}
      <Column gap={4}>
        <GroupingSelector
          value={grouping}
          onChange={(netWorthGrouping) => usePreferences.setState({ netWorthGrouping })}
        />
        <ToggleSwitch
          label={t("withoutFx")}
          leading={<SeriesSwatch {...WITHOUT_FX_STROKE} />}
          value={isLineWithoutFxVisible}
          onChange={(isVisible) => usePreferences.setState({ isLineWithoutFxVisible: isVisible })}
        />
      </Column>
    </ContentCard>
  );
}
