import { type ReactNode, useMemo } from "react";
// Paper's Babel plugin has no mapping for MD3LightTheme or MD3DarkTheme: either bundles all of Paper.
import { configureFonts, type MD3Theme, ThemeProvider, useTheme } from "react-native-paper";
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
  const defaultTheme = useTheme();
  const paperTheme = useMemo(
    () => createPaperTheme({ ...defaultTheme, dark }, colors),
    [defaultTheme, dark, colors],
  );
  return (
    <ColorsContext value={colors}>
      <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
    </ColorsContext>
  );
}

function createPaperTheme(base: MD3Theme, colors: Colors): MD3Theme {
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
