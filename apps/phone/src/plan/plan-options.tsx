import { Touchable } from "@homesum/components/controls/touchable.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { Glyph } from "@homesum/components/text/glyph.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import { useColors } from "@homesum/components/theme/colors.ts";
import { RADIUS } from "@homesum/components/theme/metrics.ts";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { BillingPlan } from "../platform/billing-service.ts";

type PlanOptionsProps = {
  plans: BillingPlan[];
  selectedId: string;
  onSelect: (plan: BillingPlan) => void;
};

export function PlanOptions({ plans, selectedId, onSelect }: PlanOptionsProps): ReactNode {
  const { t } = useTranslation("plan", { keyPrefix: "periods" });
  const colors = useColors();
  return (
    <Row wrap role="radiogroup" aria-label={t("label")} style={{ alignItems: "stretch" }}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedId;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(plan)}
            style={[
              styles.option,
              isSelected
                ? { borderColor: colors.accent, backgroundColor: colors.soft }
                : { borderColor: colors.outline },
            ]}
          >
            <Row spread>
              <Words variant="strong">{t(`${plan.period}.name`)}</Words>
              <Glyph
                icon={isSelected ? CheckCircleIcon : CircleIcon}
                tone={isSelected ? "accent" : "outline"}
                weight={isSelected ? "fill" : "regular"}
              />
            </Row>
            <Words variant="largeFigure">{plan.localizedPrice}</Words>
            <Caption>{t(`${plan.period}.unit`)}</Caption>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: "48%",
    gap: 2,
    padding: 12,
    borderWidth: 1.5,
    borderRadius: RADIUS.button,
  },
});
