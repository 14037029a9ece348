import { type ReactNode, type Ref, useState } from "react";
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
} from "react-native";
import { Caption, Words } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { TYPE, type TypeVariant } from "../theme/typography.ts";
import { FieldFrame, type FieldNotes } from "./field-frame.tsx";
import { getSelectionProps } from "./selection-colors.ts";

/** Removes the default padding and focus outline, because `FieldFrame` draws the focus. */
export const BARE_INPUT: TextStyle = StyleSheet.create({
  input: { padding: 0, minWidth: 0, outlineWidth: 0, outlineStyle: "solid" },
}).input;

const AUTO_GROW_PROPS: TextInputProps = {
  multiline: true,
  scrollEnabled: false,
  submitBehavior: "blurAndSubmit",
};

/** A native multiline input fits its content by default. */
const WEB_AUTO_GROW = Platform.select<object>({ web: { fieldSizing: "content" } });

export type TextBoxProps = FieldNotes &
  Omit<TextInputProps, "onChange" | "onChangeText" | "onBlur" | "style"> & {
    label: string;
    value: string;
    onChange: (text: string) => void;
    variant?: TypeVariant;
    suffix?: string;
    /** Starts at one line and grows as `value` wraps. The return key still submits. */
    autoGrow?: boolean;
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
  autoGrow,
  ...input
}: TextBoxProps): ReactNode {
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const isLabelInline = !isFocused && input.value === "" && !input.placeholder;
  return (
    <FieldFrame error={error} hint={hint} focused={isFocused}>
      <Caption aria-hidden style={[styles.label, isLabelInline && styles.inlineLabel]}>
        {label}
      </Caption>
      <View style={styles.line}>
        <TextInput
          {...input}
          {...(autoGrow && AUTO_GROW_PROPS)}
          aria-label={label}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setFocused(false)}
          placeholderTextColor={colors.secondary}
          {...getSelectionProps(colors)}
          style={[
            BARE_INPUT,
            TYPE[variant],
            styles.input,
            input.multiline && styles.tall,
            autoGrow && [styles.autoGrow, WEB_AUTO_GROW],
            { color: colors.text },
          ]}
        />
        {suffix ? (
          <Words
            variant="control"
            tone="secondary"
            mostGrowth={input.maxFontSizeMultiplier ?? undefined}
            style={styles.suffix}
          >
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
  label: { marginHorizontal: 12, paddingTop: 8, minHeight: LABEL_HEIGHT, alignSelf: "flex-start" },
  // A transform does not affect layout, so the frame keeps its height on focus.
  inlineLabel: {
    maxWidth: "80%",
    transformOrigin: "left",
    transform: [{ translateY: 12 }, { scale: 1.15 }],
  },
  line: { flexDirection: "row", alignItems: "baseline", marginTop: -LABEL_HEIGHT },
  input: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: 12,
    paddingTop: LABEL_HEIGHT,
    paddingBottom: 6,
  },
  tall: { minHeight: 140, paddingTop: 4, marginTop: LABEL_HEIGHT, textAlignVertical: "top" },
  autoGrow: { paddingTop: LABEL_HEIGHT + 4, paddingBottom: 10, textAlignVertical: "top" },
  suffix: { paddingRight: 12, flexShrink: 0 },
});
