import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SlowSpinner } from "../feedback/slow-spinner.tsx";
import { Glyph } from "../text/glyph.tsx";
import { Words } from "../text/words.tsx";
import { type Tone, useColors } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";
import { Touchable, type TouchableProps } from "./touchable.tsx";

const LOOKS = {
  primary: { fill: "accent", ink: "onAccent" },
  soft: { fill: "soft", ink: "text" },
  danger: { fill: "loss", ink: "onAccent" },
  link: { fill: null, ink: "accent" },
  dangerLink: { fill: null, ink: "loss" },
} satisfies Record<string, { fill: Tone | null; ink: Tone }>;

export type ActionButtonProps = TouchableProps & {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: Icon;
  /** A pill as wide as its label, in place of a full-width button. */
  compact?: boolean;
  /** Takes no taps, and shows a spinner if the wait drags on. */
  busy?: boolean;
};

export function ActionButton({
  label,
  look = "primary",
  icon,
  compact,
  busy,
  onPress,
  style,
  ...touchable
}: ActionButtonProps): ReactNode {
  const colors = useColors();
  const { fill, ink } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...touchable}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        compact ? styles.pill : styles.full,
        fill && { backgroundColor: colors[fill], paddingHorizontal: 14 },
        style,
      ]}
    >
      {busy && <SlowSpinner tone={ink} size={18} />}
      {icon && <Glyph icon={icon} tone={ink} size={compact ? 16 : 20} />}
      <Words variant={compact ? "control" : "strong"} tone={ink} align="center">
        {label}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 8,
    maxWidth: "100%",
  },
  full: { minHeight: 52, borderRadius: RADIUS.button },
  pill: { borderRadius: RADIUS.sheet },
});
