import { useChartList } from "@homesum/api-client/custom-charts.ts";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { ListHeading } from "@homesum/components/layout/list-heading.tsx";
import { ListScreen } from "@homesum/components/layout/list-screen.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { ChartDonutIcon } from "phosphor-react-native/src/icons/ChartDonut";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePlanGate } from "../plan/plan-gate.tsx";
import { Loaded } from "../shell/loaded.tsx";
import { useRefresh } from "../shell/refresh.ts";
import { SectionTabs } from "../shell/section-tabs.tsx";
import { ChartCard } from "./chart-card.tsx";
import { ChartEditor } from "./chart-editor.tsx";

const SECTION_TABS = <SectionTabs tab="charts" current="customCharts" />;

export function CustomChartsScreen(): ReactNode {
  const { t } = useTranslation("customCharts");
  const ensurePlanAllows = usePlanGate();
  const refresh = useRefresh();
  const chartList = useChartList();
  // Newest first, so that a new chart is on screen as soon as it is saved.
  const charts = [...(chartList.data ?? [])].reverse();

  async function addChart(): Promise<void> {
    if (await ensurePlanAllows("charts", charts.length)) await present(<ChartEditor />);
  }

  if (charts.length === 0) {
    return (
      <Screen bar={SECTION_TABS} onRefresh={refresh}>
        <Loaded reading={chartList}>
          {() => (
            <BlankState
              icon={ChartDonutIcon}
              title={t("empty.title")}
              message={t("empty.message")}
              action={{ label: t("empty.action"), onPress: addChart }}
            />
          )}
        </Loaded>
      </Screen>
    );
  }

  return (
    <ListScreen
      bar={SECTION_TABS}
      onRefresh={refresh}
      data={charts}
      keyExtractor={({ id }) => id}
      renderRow={(chart) => <ChartCard chart={chart} />}
    >
      <ListHeading title={t("list")} addLabel={t("add")} onAdd={addChart} />
    </ListScreen>
  );
}
