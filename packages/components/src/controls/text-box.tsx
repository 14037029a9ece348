import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, type TextStyle, View } from "react-native";
import { Caption, Words } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { TYPE, type TypeVariant } from "../theme/typography.ts";
import { FieldFrame, type FieldNotes } from "./field-frame.tsx";

/** Removes the default padding and focus outline, because `FieldFrame` draws the focus. */
export const BARE_INPUT: TextStyle = StyleSheet.create({
  input: { padding: 0, minWidth: 0, outlineWidth: 0, outlineStyle: "solid" },
}).input;

export type TextBoxProps = FieldNotes &
  Omit<TextInputProps, "onChange" | "onChangeText" | "onBlur" | "style"> & {
    label: string;
    value: string;
    onChange: (text: string) => void;
    variant?: TypeVariant;
    suffix?: string;
    ref?: Ref<TextInput>;
  };

export function TextBox({
  label,
  error,
  hint,
  onChange,
  onFocus,
  variant = "strong",
  suffix,
  ...input
}: TextBoxProps): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame error={error} hint={hint} focused={focused}>
      <Caption aria-hidden style={styles.label}>
        {label}
      </Caption>
      <View style={styles.line}>
        <TextInput
          {...input}
          aria-label={label}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setFocused(false)}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          style={[
            BARE_INPUT,
            TYPE[variant],
            styles.input,
            input.multiline && styles.tall,
            { color: colors.text },
          ]}
        />
        {suffix ? (
          <Words variant="control" tone="secondary" style={styles.suffix}>
            {suffix}
          </Words>
        ) : null}
      </View>
    </FieldFrame>
  );
}

/** The input reaches up over its label, so that a tap anywhere in the frame lands on it. */
const LABEL_HEIGHT = 24;

const styles = StyleSheet.create({
  label: { paddingHorizontal: 12, paddingTop: 8, minHeight: LABEL_HEIGHT },
  line: { flexDirection: "row", alignItems: "baseline", marginTop: -LABEL_HEIGHT },
  input: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: 12,
    paddingTop: LABEL_HEIGHT,
    paddingBottom: 6,
  },
  tall: { minHeight: 140, paddingTop: 4, marginTop: LABEL_HEIGHT, textAlignVertical: "top" },
  suffix: { paddingRight: 12, flexShrink: 0 },
});
