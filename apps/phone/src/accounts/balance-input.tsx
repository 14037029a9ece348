import { IconAction } from "@homesum/components/controls/icon-action.tsx";
import { AmountInput } from "@homesum/components/figures/amount-input.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { useColors } from "@homesum/components/theme/colors.ts";
import { hasMinusSign, toggleMinusSign } from "@homesum/domain/money/typed-amount.ts";
import { PlusMinusIcon } from "phosphor-react-native/src/icons/PlusMinus";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

type BalanceInputProps = ComponentProps<typeof AmountInput> & {
  /** A card's `value` is the amount owed, and that replaces `label`. */
  isCard: boolean;
  /** Adds a sign button, because the iOS decimal keypad has no minus key. */
  allowsNegative: boolean;
};

export function BalanceInput({
  isCard,
  allowsNegative,
  label,
  ...inputProps
}: BalanceInputProps): ReactNode {
  const { t } = useTranslation("accounts", { keyPrefix: "balanceInput" });
  const colors = useColors();
  const { value, onChange } = inputProps;
  return (
    <Row style={{ alignItems: "flex-start" }}>
      <View style={{ flex: 1 }}>
        <AmountInput
          {...inputProps}
          label={isCard ? t("owed") : label}
          hint={isCard && hasMinusSign(value) ? t("inCredit") : undefined}
        />
      </View>
      {allowsNegative && (
        <IconAction
          icon={PlusMinusIcon}
          label={t("toggleSign")}
          onPress={() => onChange(toggleMinusSign(value))}
          style={{ height: 58, backgroundColor: colors.soft }}
        />
      )}
    </Row>
  );
}
