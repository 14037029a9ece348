import { LinearGradient } from "expo-linear-gradient";
import { createContext, type ReactElement, type ReactNode, useContext, useState } from "react";
import {
  KeyboardAvoidingView,
  RefreshControl,
  type RefreshControlProps,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ColorsContext, HEADER_GRADIENT, ON_HEADER, useColors } from "../theme/colors.ts";
import { GUTTER, RADIUS } from "../theme/metrics.ts";

export type ScreenParts = {
  /** Stays at the top: a `TopBar` or `HeaderTabs`. */
  bar?: ReactNode;
  /** On the green, and scrolls away with the page. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
};

/** What the app has to say at the top of every screen's panel. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export function ScreenFrame({
  bar,
  footer,
  children,
}: ScreenParts & { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, backgroundColor: useColors().page, paddingBottom: insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={{ backgroundColor: ON_HEADER.page, paddingTop: insets.top }}>
          <ColorsContext value={ON_HEADER}>{bar}</ColorsContext>
        </View>
        <View style={styles.fill}>
          <View style={styles.behindPull} />
          {children}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The green header, and the lip of the panel that rises over it. */
export function Masthead({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <LinearGradient
        colors={HEADER_GRADIENT}
        style={[styles.header, !children && styles.noHeader]}
      >
        <ColorsContext value={ON_HEADER}>{children}</ColorsContext>
      </LinearGradient>
      <View style={[styles.lip, { backgroundColor: useColors().page }]} />
      {useContext(ScreenBannerContext)}
    </>
  );
}

export function usePullToRefresh(
  onRefresh: ScreenParts["onRefresh"],
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = (): void => {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={ON_HEADER.text}
      colors={[ON_HEADER.page]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
  behindPull: {
    position: "absolute",
    width: "100%",
    height: "40%",
    backgroundColor: ON_HEADER.page,
  },
  header: { paddingHorizontal: 20, paddingTop: 8, paddingBottom: GUTTER + RADIUS.sheet, gap: 4 },
  noHeader: { paddingBottom: RADIUS.sheet },
  lip: {
    height: RADIUS.sheet + 1,
    marginTop: -RADIUS.sheet,
    marginBottom: GUTTER - RADIUS.sheet - 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: GUTTER, gap: 8 },
});
