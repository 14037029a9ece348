import type { Reading } from "@homesum/api-client/reading.ts";
import { IconAction } from "@homesum/components/controls/icon-action.tsx";
import { Bone } from "@homesum/components/feedback/skeleton.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { TOUCH_TARGET } from "@homesum/components/theme/metrics.ts";
import type { NetWorth } from "@homesum/domain/net-worth/schemas.ts";
import { router } from "expo-router";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePreferences } from "../preferences/preferences.ts";
import { DailyDelta } from "./daily-delta.tsx";
import { RatesStatus } from "./rates-status.tsx";

export function HomeHeader({ reading }: { reading: Reading<NetWorth> }): ReactNode {
  const { t } = useTranslation("home");
  const hidden = usePreferences((preferences) => preferences.amountsHidden);
  const worth = reading.data;
  const hasAccounts = worth && worth.accounts.length + worth.movedAccounts.length > 0;
  return (
    <View>
      <Row gap={4} style={{ minHeight: TOUCH_TARGET, marginRight: -10 }}>
        <Words role="heading" variant="overline" tone="secondary" style={{ flex: 1 }}>
          {t("netWorth")}
        </Words>
        {hasAccounts && (
          <IconAction
            icon={MagnifyingGlassIcon}
            label={t("search")}
            onPress={() => router.navigate("/search")}
          />
        )}
        {(hasAccounts || hidden) && (
          <IconAction
            icon={hidden ? EyeSlashIcon : EyeIcon}
            label={t(hidden ? "show" : "hide")}
            onPress={() => usePreferences.setState({ amountsHidden: !hidden })}
          />
        )}
      </Row>
      {worth ? (
        <Figure size="hero" testID="net-worth" amount={worth.total} currency={worth.currency} />
      ) : (
        <Bone width="65%" height={56} />
      )}
      {hasAccounts && <DailyDelta worth={worth} />}
      {worth && (
        <RatesStatus worth={worth} error={reading.error} isRefreshing={reading.isFetching} />
      )}
    </View>
  );
}
