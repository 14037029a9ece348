import { Exact } from "@homesum/domain/money/decimal.ts";
import { writeAmount, writeForEditing } from "@homesum/domain/money/format.ts";
import {
  findForeignCurrency,
  isPlainNumber,
  readTypedAmount,
} from "@homesum/domain/money/typed-amount.ts";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { formatWithMask } from "react-native-mask-input";
import { TextBox, type TextBoxProps } from "../controls/text-box.tsx";
import { capGrowth } from "../text/words.tsx";
import { HIDDEN_FIGURE, useFigureText } from "./figure-text.ts";
import { HeroInput } from "./hero-input.tsx";

const MAX_LENGTH = 64;

/** A longer value gets a smaller font, so that 18 decimals fit a 320-point screen. */
const MAX_FULL_SIZE_LENGTH = 14;
const LONG_VALUE_PROPS = { variant: "smallFigure", ...capGrowth(1) } as const;

/** From here on the grouped form has two group marks, so it cannot be misread as a decimal. */
const MIN_GROUPED_ECHO = 1_000_000;

/** Drops only invisible characters. Dropping a letter would turn a pasted `1.5k` into 1.5. */
const createMask = (text = ""): RegExp[] =>
  Array(Math.min(text.length, MAX_LENGTH)).fill(/[^\t\n\r\u200b\ufeff]/);

type AmountInputProps = Omit<TextBoxProps, "onFocus"> & {
  currency: string;
  /** Large and unframed, for the header. */
  hero?: boolean;
};

/** The field for every typed amount. `value` is never reformatted, so the caret keeps its position. */
export function AmountInput({ currency, hero, onChange, ...field }: AmountInputProps): ReactNode {
  const { t } = useTranslation("components");
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const [typedText, setTypedText] = useState<string>();
  const isMasked = useFigureText().hidden && !hasBeenFocused && field.value !== "";
  const echo = useParsedEcho(field.value, currency);
  const foreignCurrency = findForeignCurrency(field.value, currency);

  function changeText(text: string): void {
    const { masked } = formatWithMask({ text, mask: createMask });
    setTypedText(masked);
    onChange(masked);
  }

  const inputProps = {
    inputMode: "decimal",
    placeholder: "0",
    autoComplete: "off",
    autoCorrect: false,
    ...field,
    ...(isMasked && { value: "", placeholder: HIDDEN_FIGURE }),
    ...(echo && field.value === typedText && { hint: echo }),
    ...(foreignCurrency && {
      error: t("foreignAmount", { foreignCurrency, currency }),
    }),
    onChange: changeText,
    onFocus: () => setHasBeenFocused(true),
  } as const;
  return hero ? (
    <HeroInput {...inputProps} currency={currency} />
  ) : (
    <TextBox
      variant="mediumFigure"
      {...inputProps}
      {...(inputProps.value.length > MAX_FULL_SIZE_LENGTH && LONG_VALUE_PROPS)}
      suffix={currency}
    />
  );
}

/** States how `text` was parsed. Undefined for short, plain digits, which cannot be misread. */
function useParsedEcho(text: string, currency: string): string | undefined {
  const { t } = useTranslation("components");
  const { marks } = useFigureText();
  const amount = readTypedAmount(text, marks, currency);
  const isPlain = isPlainNumber(text, marks);
  if (!amount) return isPlain ? undefined : t("unreadable");
  const isLarge = new Exact(amount).abs().gte(MIN_GROUPED_ECHO);
  if (isPlain && !isLarge) return undefined;
  const digits = isLarge
    ? writeAmount(amount, currency, marks)
    : writeForEditing(amount, marks, currency);
  return t("readAs", { amount: `${digits} ${currency}` });
}
