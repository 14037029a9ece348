import { useChartList } from "@homesum/api-client/custom-charts.ts";
import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { ListScreen } from "@homesum/components/layout/list-screen.tsx";
import { Section } from "@homesum/components/layout/section.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { ChartDonutIcon } from "phosphor-react-native/src/icons/ChartDonut";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePlanGate } from "../plan/plan-gate.tsx";
import { Pending } from "../shell/loaded.tsx";
import { useRefresh } from "../shell/refresh.ts";
import { SectionTabs } from "../shell/section-tabs.tsx";
import { ChartCard } from "./chart-card.tsx";
import { ChartEditor } from "./chart-editor.tsx";

export function CustomChartsScreen(): ReactNode {
  const { t } = useTranslation("customCharts");
  const ensurePlanAllows = usePlanGate();
  const chartList = useChartList();
  // Newest first, so that a new chart is on screen as soon as it is saved.
  const charts = [...(chartList.data ?? [])].reverse();

  async function addChart(): Promise<void> {
    if (await ensurePlanAllows("charts", charts.length)) await present(<ChartEditor />);
  }

  return (
    <ListScreen
      bar={<SectionTabs tab="charts" current="customCharts" />}
      onRefresh={useRefresh()}
      data={charts}
      keyExtractor={({ id }) => id}
      renderRow={(chart) => <ChartCard chart={chart} />}
    >
      {!chartList.data && <Pending reading={chartList} />}
      {chartList.data?.length === 0 && (
        <BlankState
          icon={ChartDonutIcon}
          title={t("empty.title")}
          message={t("empty.message")}
          action={{ label: t("empty.action"), onPress: addChart }}
        />
      )}
      {charts.length > 0 && (
        <View style={{ marginTop: -12 }}>
          <Section
            title={t("list")}
            aside={
              <ActionButton
                compact
                look="link"
                icon={PlusIcon}
                label={t("add")}
                onPress={addChart}
              />
            }
          />
        </View>
      )}
    </ListScreen>
  );
}
