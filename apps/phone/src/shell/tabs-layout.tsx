import { TAB_ROLE } from "@homesum/components/controls/tab-role.ts";
import { Touchable } from "@homesum/components/controls/touchable.tsx";
import { Glyph } from "@homesum/components/text/glyph.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { useColors } from "@homesum/components/theme/colors.ts";
import { router } from "expo-router";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots";
import { ChartLineUpIcon } from "phosphor-react-native/src/icons/ChartLineUp";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { HouseIcon } from "phosphor-react-native/src/icons/House";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TabScene } from "./tab-scene.tsx";

const ICONS = {
  index: HouseIcon,
  charts: ChartLineUpIcon,
  planning: CalendarDotsIcon,
  settings: GearSixIcon,
};

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(bar) => <TabBar {...bar} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    />
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation("shell", { keyPrefix: "tabs" });
  const colors = useColors();

  function tab(name: keyof typeof ICONS): ReactNode {
    const isCurrent = state.routes[state.index]?.name === name;
    const tone = isCurrent ? "accent" : "secondary";
    return (
      <Touchable
        role={TAB_ROLE}
        aria-selected={isCurrent}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Glyph
          icon={ICONS[name]}
          tone={tone}
          size={24}
          weight={isCurrent ? "duotone" : "regular"}
        />
        <Words variant="label" tone={tone} mostGrowth={1.2}>
          {t(name)}
        </Words>
      </Touchable>
    );
  }

  return (
    <View
      role="navigation"
      aria-label={t("label")}
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.line, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.side}>
        {tab("index")}
        {tab("charts")}
      </View>
      <Touchable
        aria-label={t("add")}
        onPress={() => router.navigate("/transactions/new")}
        style={[styles.add, { backgroundColor: colors.accent }]}
      >
        <Glyph icon={PlusIcon} tone="onAccent" size={28} />
      </Touchable>
      <View role="tablist" style={styles.side}>
        {tab("planning")}
        {tab("settings")}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1, gap: 4 },
  side: { flex: 1, flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 3, paddingVertical: 9 },
  add: {
    width: 58,
    height: 58,
    marginTop: -16,
    borderRadius: 29,
    alignItems: "center",
    boxShadow: "0 6px 14px #0b2b2440",
  },
});
