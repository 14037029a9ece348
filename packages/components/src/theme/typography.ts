import { StyleSheet } from "react-native";

/** Each weight is a face of its own, which the app loads under these names. */
export const FONT = {
  regular: "Figtree_400Regular",
  semibold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
  serif: "SourceSerif4_600SemiBold",
} as const;

export const TYPE = StyleSheet.create({
  title: { fontFamily: FONT.serif, fontSize: 24 },
  heading: { fontFamily: FONT.semibold, fontSize: 17 },
  strong: { fontFamily: FONT.semibold, fontSize: 15 },
  body: { fontFamily: FONT.regular, fontSize: 15 },
  control: { fontFamily: FONT.semibold, fontSize: 14 },
  caption: { fontFamily: FONT.regular, fontSize: 13 },
  label: { fontFamily: FONT.semibold, fontSize: 12 },
  axis: { fontFamily: FONT.regular, fontSize: 11.5 },
  overline: {
    fontFamily: FONT.bold,
    fontSize: 11.5,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
  largeFigure: { fontFamily: FONT.serif, fontSize: 24 },
  mediumFigure: { fontFamily: FONT.serif, fontSize: 18 },
  figure: { fontFamily: FONT.serif, fontSize: 16 },
  smallFigure: { fontFamily: FONT.serif, fontSize: 13.5 },
});
export type TypeVariant = keyof typeof TYPE;
