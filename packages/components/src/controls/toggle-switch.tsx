import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { outOfReach } from "../overlays/overlay-stack.tsx";
import { Caption, Words } from "../text/words.tsx";
import { Touchable } from "./touchable.tsx";

type ToggleSwitchProps = {
  label: string;
  /** Renders the switch alone, such as in a list row. Screen readers still announce `label`. */
  isLabelHidden?: boolean;
  hint?: string;
  leading?: ReactNode;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

/** The platform switch is smaller than a touch target, so the enclosing row handles all input. */
export function ToggleSwitch({
  label,
  isLabelHidden,
  hint,
  leading,
  value,
  disabled,
  onChange,
}: ToggleSwitchProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {leading}
      {!isLabelHidden && (
        <View style={styles.text}>
          <Words variant="strong">{label}</Words>
          {hint ? <Caption>{hint}</Caption> : null}
        </View>
      )}
      <View {...outOfReach(true)} style={styles.indicator}>
        <Switch value={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 2, paddingVertical: 8 },
  indicator: { pointerEvents: "none" },
});
