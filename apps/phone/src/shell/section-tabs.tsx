import { HeaderTabs } from "@homesum/components/controls/header-tabs.tsx";
import { router } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TabScene } from "./tab-scene.tsx";

const SECTION_PATHS = {
  netWorth: "/charts",
  incomeExpense: "/charts/income-expense",
  customCharts: "/charts/custom",
  scheduled: "/planning",
  subscriptions: "/planning/subscriptions",
  goals: "/planning/goals",
};

type SectionName = keyof typeof SECTION_PATHS;

const SECTIONS_BY_TAB: Record<"charts" | "planning", SectionName[]> = {
  charts: ["netWorth", "incomeExpense", "customCharts"],
  planning: ["scheduled", "subscriptions", "goals"],
};

/** A nested tab navigator, so that each section keeps its state while another is focused. */
export function SectionsLayout(): ReactNode {
  return (
    <Tabs
      backBehavior="none"
      tabBar={() => null}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    />
  );
}

type SectionTabsProps = { tab: keyof typeof SECTIONS_BY_TAB; current: SectionName };

/** The `bar` of each section screen in the Charts and Planning tabs. */
export function SectionTabs({ tab, current }: SectionTabsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderTabs
      label={t(`tabs.${tab}`)}
      options={SECTIONS_BY_TAB[tab]}
      labelOf={(section) => t(`sections.${section}`)}
      value={current}
      onChange={(section) => router.navigate(SECTION_PATHS[section])}
    />
  );
}
