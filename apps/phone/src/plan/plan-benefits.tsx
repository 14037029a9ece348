import { Column, Row } from "@homesum/components/layout/flow.tsx";
import { Glyph } from "@homesum/components/text/glyph.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { ColorsContext, HEADER_GRADIENT, ON_HEADER } from "@homesum/components/theme/colors.ts";
import { RADIUS } from "@homesum/components/theme/metrics.ts";
import { FREE_LIMITS, type PaidFeature } from "@homesum/domain/plan/limits.ts";
import { LinearGradient } from "expo-linear-gradient";
import type { Icon } from "phosphor-react-native";
import { ArrowsLeftRightIcon } from "phosphor-react-native/src/icons/ArrowsLeftRight";
import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots";
import { ChartLineUpIcon } from "phosphor-react-native/src/icons/ChartLineUp";
import { TargetIcon } from "phosphor-react-native/src/icons/Target";
import { WalletIcon } from "phosphor-react-native/src/icons/Wallet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

const BENEFITS: { name: PaidFeature; icon: Icon }[] = [
  { name: "accounts", icon: WalletIcon },
  { name: "charts", icon: ChartLineUpIcon },
  { name: "goals", icon: TargetIcon },
  { name: "schedules", icon: CalendarDotsIcon },
  { name: "customRate", icon: ArrowsLeftRightIcon },
];

export function PlanBenefits({ feature }: { feature: PaidFeature | undefined }): ReactNode {
  const { t } = useTranslation("plan");
  return (
    <>
      <Words tone="secondary">{t(`reasons.${feature ?? "general"}`, FREE_LIMITS)}</Words>
      <LinearGradient colors={HEADER_GRADIENT} style={{ borderRadius: RADIUS.card, padding: 20 }}>
        <ColorsContext value={ON_HEADER}>
          <Column>
            {BENEFITS.map(({ name, icon }) => (
              <Row key={name} gap={12}>
                <Glyph icon={icon} tone="accent" weight="duotone" />
                <Words variant={name === feature ? "strong" : "body"}>
                  {t(`benefits.${name}`)}
                </Words>
              </Row>
            ))}
          </Column>
        </ColorsContext>
      </LinearGradient>
    </>
  );
}
