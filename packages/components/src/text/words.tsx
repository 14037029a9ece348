import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { type Tone, useColors } from "../theme/colors.ts";
import { TYPE, type TypeVariant } from "../theme/typography.ts";

export type WordsProps = TextProps & {
  variant?: TypeVariant;
  tone?: Tone;
  align?: "center" | "right";
};

export function Words({
  variant = "body",
  tone = "text",
  align,
  style,
  ...text
}: WordsProps): ReactNode {
  const look = { color: useColors()[tone], textAlign: align, flexShrink: 1 };
  return <Text {...text} style={[TYPE[variant], look, style]} />;
}

/** A second line, a hint, or any other small print. */
export function Caption(props: WordsProps): ReactNode {
  return <Words variant="caption" tone="secondary" {...props} />;
}
