import type { ReactNode } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";
import { type Tone, useColors } from "../theme/colors.ts";
import { TYPE, type TypeVariant } from "../theme/typography.ts";

export type WordsProps = TextProps & {
  variant?: TypeVariant;
  tone?: Tone;
  align?: "center" | "right";
  /** How many times larger the system's text size may make it. Unlimited by default. */
  mostGrowth?: number;
};

export function Words({
  variant = "body",
  tone = "text",
  align,
  mostGrowth,
  style,
  ...text
}: WordsProps): ReactNode {
  const baseStyle: TextStyle = {
    color: useColors()[tone],
    textAlign: align,
    flexShrink: 1,
    maxWidth: "100%",
  };
  return (
    <Text
      {...text}
      {...(mostGrowth && capGrowth(mostGrowth))}
      style={[TYPE[variant], baseStyle, style]}
    />
  );
}

/** A second line, a hint, or any other small print. */
export function Caption(props: WordsProps): ReactNode {
  return <Words variant="caption" tone="secondary" {...props} />;
}

/** A browser drops the native prop, so the cap is also written where the page can read it. */
export function capGrowth(mostGrowth: number): { maxFontSizeMultiplier: number; dataSet: object } {
  return { maxFontSizeMultiplier: mostGrowth, dataSet: { mostGrowth } };
}
