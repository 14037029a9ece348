import { useDayRates } from "@homesum/api-client/rates.ts";
import { CautionBadge } from "@homesum/components/feedback/caution-badge.tsx";
import { OptionRow } from "@homesum/components/layout/option-row.tsx";
import { Section } from "@homesum/components/layout/section.tsx";
import { hasRate } from "@homesum/domain/rates/conversion.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { CurrencyOption } from "./currency-options.ts";

type CurrencyLineProps = CurrencyOption & {
  value: string | undefined;
  onPick: (code: string) => void;
};

export function CurrencyLine({
  currency: { code, name },
  heading,
  value,
  onPick,
}: CurrencyLineProps): ReactNode {
  const { t } = useTranslation("currencies");
  const rates = useDayRates().data;
  return (
    <>
      {heading && (
        <View style={{ paddingTop: 16 }}>
          <Section title={t(heading)} />
        </View>
      )}
      <OptionRow
        title={code}
        subtitle={heading === "own" ? t("useTicker", { code }) : name}
        chosen={code === value}
        onPress={() => onPick(code)}
      >
        {rates && !hasRate(code, rates) && <CautionBadge>{t("noRate")}</CautionBadge>}
      </OptionRow>
    </>
  );
}
