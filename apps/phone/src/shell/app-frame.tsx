import { ToastHost } from "@homesum/components/feedback/toast.tsx";
import { FigureSettingsContext } from "@homesum/components/figures/figure-text.ts";
import { DARK, LIGHT } from "@homesum/components/theme/colors.ts";
import { LookProvider } from "@homesum/components/theme/look-provider.tsx";
import { COLUMN_WIDTH } from "@homesum/components/theme/metrics.ts";
import { useLocales } from "expo-localization";
import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useMemo } from "react";
import { Appearance, Platform, StyleSheet, useColorScheme, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { usePreferences } from "../preferences/preferences.ts";

/** Provides the theme and the locale's number separators, and centers `children` in a column. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const hidden = usePreferences((preferences) => preferences.amountsHidden);
  const system = useColorScheme();
  const dark = (appearance === "system" ? system : appearance) === "dark";
  const colors = dark ? DARK : LIGHT;
  const navigation = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [dark, colors],
  );
  useEffect(() => {
    // Applies `appearance` to native UI, such as the keyboard. react-native-web lacks this method.
    if (Platform.OS !== "web")
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

  const [{ decimalSeparator, digitGroupingSeparator }] = useLocales();
  const figures = useMemo(
    () => ({
      hidden,
      marks: { decimal: decimalSeparator || ".", group: digitGroupingSeparator || " " },
    }),
    [hidden, decimalSeparator, digitGroupingSeparator],
  );

  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: colors.line }]}>
      <StatusBar style="light" />
      <LookProvider dark={dark}>
        <ThemeProvider value={navigation}>
          <FigureSettingsContext value={figures}>
            <View style={styles.column}>
              {children}
              <ToastHost />
            </View>
          </FigureSettingsContext>
        </ThemeProvider>
      </LookProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, overflow: "hidden" },
});
