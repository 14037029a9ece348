import { useChartData } from "@homesum/api-client/custom-charts.ts";
import { CHART_HEIGHT } from "@homesum/components/charts/chart-frame.tsx";
import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { IconAction } from "@homesum/components/controls/icon-action.tsx";
import { Bone } from "@homesum/components/feedback/skeleton.tsx";
import { ContentCard } from "@homesum/components/layout/cards.tsx";
import { Column, Row } from "@homesum/components/layout/flow.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import type { ChartData, CustomChart } from "@homesum/domain/charts/schemas.ts";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatRange } from "../date-ranges/format-range.ts";
import { PeriodChart } from "../reports/period-chart.tsx";
import { UnpricedNotice } from "../reports/unpriced-notice.tsx";
import { Loaded } from "../shell/loaded.tsx";
import { CategoryPie } from "./category-pie.tsx";
import { ChartEditor } from "./chart-editor.tsx";
import { useFilterLabels } from "./filter-labels.ts";

function editChart(chart: CustomChart): void {
  void present(<ChartEditor chart={chart} />);
}

export function ChartCard({ chart }: { chart: CustomChart }): ReactNode {
  const { t } = useTranslation("customCharts");
  const dataQuery = useChartData(chart.id);
  // After an edit, the caption must describe the plotted data until its refetch ends.
  const plottedChart = dataQuery.data?.chart ?? chart;
  const { accounts, categories } = useFilterLabels(plottedChart);
  return (
    <ContentCard role="group" aria-label={chart.name} style={{ gap: 16, marginTop: 12 }}>
      <Row style={{ alignItems: "flex-start" }}>
        <Column gap={2} style={{ flex: 1 }}>
          <Words role="heading" variant="heading">
            {chart.name}
          </Words>
          <Caption>{[formatRange(plottedChart.range), accounts, categories].join(" · ")}</Caption>
        </Column>
        <IconAction
          icon={PencilSimpleIcon}
          tone="secondary"
          label={t("edit", { name: chart.name })}
          onPress={() => editChart(chart)}
          style={{ marginTop: -8, marginRight: -8 }}
        />
      </Row>
      {dataQuery.data && <UnpricedNotice report={dataQuery.data} />}
      <Loaded reading={dataQuery} skeleton={<Bone height={CHART_HEIGHT} />}>
        {/* The key resets the page and the selection when the chart is edited or recycled. */}
        {(data) => <ChartPlot key={JSON.stringify(data.chart)} data={data} />}
      </Loaded>
    </ContentCard>
  );
}

function ChartPlot({ data }: { data: ChartData }): ReactNode {
  const { t } = useTranslation("customCharts", { keyPrefix: "noMatch" });
  const { chart, kinds, pies, currency, unpriced } = data;
  if (kinds.length === 0) {
    // Transactions match, but none has a rate. `UnpricedNotice` explains that.
    if (unpriced.length > 0) return null;
    return (
      <Column gap={8}>
        <Words tone="secondary">{t("message")}</Words>
        <ActionButton look="soft" label={t("action")} onPress={() => editChart(chart)} />
      </Column>
    );
  }
  if (chart.type === "pie") {
    return pies.map((pie) => <CategoryPie key={pie.kind} pie={pie} currency={currency} />);
  }
  return <PeriodChart type={chart.type} report={data} grouping={chart.grouping} kinds={kinds} />;
}
