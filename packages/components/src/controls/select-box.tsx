import type { Icon } from "phosphor-react-native";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Glyph } from "../text/glyph.tsx";
import { Caption, Words } from "../text/words.tsx";
import { RADIUS } from "../theme/metrics.ts";
import { FieldFrame, type FieldNotes } from "./field-frame.tsx";
import { Touchable } from "./touchable.tsx";

type SelectBoxProps = FieldNotes & {
  label: string;
  text: string;
  icon?: Icon;
  onPress: () => void;
};

/** A field whose value is chosen in a sheet. */
export function SelectBox({
  label,
  text,
  icon = CaretDownIcon,
  onPress,
  error,
  hint,
}: SelectBoxProps): ReactNode {
  return (
    <FieldFrame error={error} hint={hint}>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.box}>
        <View style={styles.words}>
          <Caption>{label}</Caption>
          <Words variant="strong">{text}</Words>
        </View>
        <Glyph icon={icon} size={18} tone="secondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: 56,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.field,
  },
  words: { flex: 1, gap: 5 },
});
