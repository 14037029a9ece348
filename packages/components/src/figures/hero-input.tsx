import type { ReactNode } from "react";
import { TextInput, View } from "react-native";
import { FieldError } from "../controls/field-frame.tsx";
import { getSelectionProps } from "../controls/selection-colors.ts";
import { BARE_INPUT, type TextBoxProps } from "../controls/text-box.tsx";
import { capGrowth, Words } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { FONT } from "../theme/typography.ts";
import { FittedCaption } from "./fitted-figure-text.tsx";
import { emsOfDigits, HERO_CODE_SIZE, useHeroSize } from "./hero-size.ts";

/** The large, unframed amount field of a screen's header. Its font shrinks to fit one line. */
export function HeroInput({
  label,
  error,
  hint,
  currency,
  onChange,
  ...input
}: TextBoxProps & { currency: string }): ReactNode {
  const colors = useColors();
  const widthInEms = emsOfDigits(input.value || (input.placeholder ?? "")) + 0.2;
  const fontSize = useHeroSize(widthInEms, currency);
  return (
    <View>
      <Words aria-hidden variant="overline" tone="secondary">
        {label}
      </Words>
      <View style={{ justifyContent: "center" }}>
        <TextInput
          {...input}
          aria-label={label}
          onChangeText={onChange}
          {...capGrowth(1)}
          placeholderTextColor={colors.secondary}
          {...getSelectionProps(colors)}
          style={[
            BARE_INPUT,
            { fontFamily: FONT.serif, fontSize, minHeight: 64, color: colors.text },
          ]}
        />
        <View
          style={{
            position: "absolute",
            left: widthInEms * fontSize,
            paddingLeft: 4,
            paddingTop: Math.max(fontSize - HERO_CODE_SIZE, 0) * 0.7,
            pointerEvents: "none",
          }}
        >
          <Words
            variant="strong"
            tone="secondary"
            mostGrowth={1}
            style={{ fontSize: HERO_CODE_SIZE }}
          >
            {currency}
          </Words>
        </View>
      </View>
      <FieldError message={error} />
      {hint && !error ? <FittedCaption>{hint}</FittedCaption> : null}
    </View>
  );
}
