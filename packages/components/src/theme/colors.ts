import { createContext, useContext } from "react";

export const LIGHT = {
  page: "#f1f5f2",
  card: "#ffffff",
  soft: "#e3f0e9",
  /** The chosen one among options that lie on `soft`. */
  raised: "#ffffff",
  line: "#dfe8e3",
  outline: "#a9bfb5",
  text: "#16241f",
  secondary: "#566b63",
  accent: "#1f7357",
  onAccent: "#ffffff",
  loss: "#a63f2b",
  rates: "#2a6496",
  caution: "#7a5717",
  cautionFill: "#f9efd6",
  tooltip: "#16241f",
  scrim: "#04120e99",
};
export type Colors = typeof LIGHT;
export type Tone = keyof Colors;

export const DARK: Colors = {
  page: "#0e1613",
  card: "#17221e",
  soft: "#20322b",
  raised: "#344d43",
  line: "#26352f",
  outline: "#465d54",
  text: "#e8f0ec",
  secondary: "#9db3a9",
  accent: "#5fce9f",
  onAccent: "#06231a",
  loss: "#f29a85",
  rates: "#8cc2f0",
  caution: "#ecc878",
  cautionFill: "#3a2f14",
  tooltip: "#2a4037",
  scrim: "#000000a6",
};

export const HEADER_GRADIENT = ["#0b2b24", "#14463a"] as const;

/** The header is dark in both themes, and gives these to whatever is drawn on it. */
export const ON_HEADER: Colors = {
  ...DARK,
  page: HEADER_GRADIENT[0],
  card: "#ffffff17",
  soft: "#ffffff17",
  text: "#ffffff",
  secondary: "#a9c9bb",
  accent: "#7fe0b0",
  loss: "#ffb09c",
};

export const ColorsContext = createContext<Colors>(LIGHT);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** A six-digit color as a faint fill. */
export function tint(color: string): string {
  return `${color}26`;
}
