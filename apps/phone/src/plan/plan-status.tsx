import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { ContentCard } from "@homesum/components/layout/cards.tsx";
import { ListRow } from "@homesum/components/layout/list-row.tsx";
import { Glyph } from "@homesum/components/text/glyph.tsx";
import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import { FREE_LIMITS } from "@homesum/domain/plan/limits.ts";
import type { Profile } from "@homesum/domain/profile/schemas.ts";
import { SealCheckIcon } from "phosphor-react-native/src/icons/SealCheck";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { localDateOf } from "../platform/today.ts";
import { presentPaywall } from "./paywall.tsx";

export function PlanStatus({ profile: { isPro, proUntil } }: { profile: Profile }): ReactNode {
  const { t } = useTranslation("plan");
  const endDate = proUntil && writeDate(localDateOf(new Date(proUntil)));
  return (
    <ContentCard testID="plan-status" style={{ paddingVertical: 4 }}>
      {isPro ? (
        <ListRow
          title={t("name")}
          subtitle={endDate ? t("status.activeUntil", { date: endDate }) : t("status.active")}
          accessory={<Glyph icon={SealCheckIcon} tone="accent" weight="duotone" size={28} />}
        />
      ) : (
        <ListRow title={t("status.free")} subtitle={t("status.limits", FREE_LIMITS)}>
          <ActionButton compact label={t("status.upgrade")} onPress={() => presentPaywall()} />
        </ListRow>
      )}
    </ContentCard>
  );
}
