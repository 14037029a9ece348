import { Exact } from "@homesum/domain/money/decimal.ts";
import { writeForEditing } from "@homesum/domain/money/format.ts";
import { readTypedAmount } from "@homesum/domain/money/typed-amount.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { formatWithMask } from "react-native-mask-input";
import { FieldError } from "../controls/field-frame.tsx";
import { BARE_INPUT, TextBox, type TextBoxProps } from "../controls/text-box.tsx";
import { Caption, capGrowth, Words } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { FONT } from "../theme/typography.ts";
import { useFigureText } from "./figure-text.ts";
import { emsOfDigits, HERO_CODE_SIZE, useHeroSize } from "./hero-size.ts";

const LONGEST = 64;

/** Drops only what cannot be seen. Dropping a letter would turn a pasted `1.5k` into 1.5. */
const visibleOnly = (text = ""): RegExp[] =>
  Array(Math.min(text.length, LONGEST)).fill(/[^\t\n\r\u200b\ufeff]/);

export type AmountInputProps = TextBoxProps & {
  currency: string;
  /** Large and unframed, for the header. */
  hero?: boolean;
};

/** Takes every typed amount. Its value is the text as typed, so the caret never moves by itself. */
export function AmountInput({
  currency,
  hero,
  onChange,
  hint,
  ...field
}: AmountInputProps): ReactNode {
  const { t } = useTranslation("components");
  const { marks } = useFigureText();
  const amount = readTypedAmount(field.value, marks, currency);
  // Digits and one decimal mark speak for themselves; anything else is echoed as it was read.
  const isPlain = /^-?\d*\.?\d*$/.test(
    field.value.replace(marks.group, " ").replace(marks.decimal, "."),
  );
  const reading =
    amount && t("readAs", { amount: `${writeForEditing(new Exact(amount), marks)} ${currency}` });

  const input = {
    inputMode: "decimal",
    placeholder: "0",
    autoComplete: "off",
    autoCorrect: false,
    ...field,
    hint: isPlain ? hint : (reading ?? t("unreadable")),
    onChange: (text: string) => onChange(formatWithMask({ text, mask: visibleOnly }).masked),
  } as const;
  return hero ? (
    <HeroInput {...input} currency={currency} />
  ) : (
    <TextBox {...input} variant="mediumFigure" suffix={currency} />
  );
}

function HeroInput({
  label,
  error,
  hint,
  currency,
  onChange,
  ...input
}: AmountInputProps): ReactNode {
  const colors = useColors();
  const ems = emsOfDigits(input.value || "0") + 0.2;
  const fontSize = useHeroSize(ems, currency);
  return (
    <View>
      <Words variant="overline" tone="secondary">
        {label}
      </Words>
      <View style={{ justifyContent: "center" }}>
        <TextInput
          {...input}
          aria-label={label}
          onChangeText={onChange}
          {...capGrowth(1)}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          style={[
            BARE_INPUT,
            { fontFamily: FONT.serif, fontSize, minHeight: 64, color: colors.text },
          ]}
        />
        <View
          style={{
            position: "absolute",
            left: ems * fontSize,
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
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}
