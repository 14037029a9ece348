import { asFailure } from "@homesum/api-client/failure.ts";
import { Notice } from "@homesum/components/feedback/notice.tsx";
import { GUTTER } from "@homesum/components/theme/metrics.ts";
import { notifyManager, type Query, useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useCallback, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRefresh } from "./refresh.ts";

/** A read with no data says so in its own place. */
function showsOutdatedData({ state }: Query): boolean {
  const kind = asFailure(state.error)?.kind;
  return state.data !== undefined && (kind === "server" || kind === "timeout");
}

export function RetryBanner(): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const cache = useQueryClient().getQueryCache();
  const isTroubled = useSyncExternalStore(
    useCallback((onChange) => cache.subscribe(notifyManager.batchCalls(onChange)), [cache]),
    () => cache.findAll({ type: "active" }).some(showsOutdatedData),
  );
  if (!isTroubled) return null;
  return (
    <View style={{ paddingHorizontal: GUTTER, paddingBottom: 12 }}>
      <Notice kind="failure" action={{ label: t("retry"), onPress: refresh }}>
        {t("serverTrouble")}
      </Notice>
    </View>
  );
}
