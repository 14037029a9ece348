import { type ReactNode, useMemo } from "react";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  ThemeProvider,
} from "react-native-paper";
import { type Colors, ColorsContext, DARK, LIGHT } from "./colors.ts";
import { FONT } from "./typography.ts";

export function LookProvider({
  dark,
  children,
}: {
  dark: boolean;
  children: ReactNode;
}): ReactNode {
  const colors = dark ? DARK : LIGHT;
  const paper = useMemo(
    () => forPaper(dark ? MD3DarkTheme : MD3LightTheme, colors),
    [dark, colors],
  );
  return (
    <ColorsContext value={colors}>
      <ThemeProvider theme={paper}>{children}</ThemeProvider>
    </ColorsContext>
  );
}

function forPaper(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONT.regular } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.soft,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outline: colors.outline,
      outlineVariant: colors.line,
      error: colors.loss,
      backdrop: colors.scrim,
    },
  };
}
