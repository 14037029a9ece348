import { useAccountList } from "@homesum/api-client/accounts.ts";
import { usePrefetchNetWorthSeries } from "@homesum/api-client/net-worth.ts";
import { RANGE_PRESETS } from "@homesum/domain/dates/ranges.ts";
import { chooseHistoryGrouping } from "@homesum/domain/net-worth/chart-query.ts";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useToday } from "../platform/today.ts";

/** Loads every preset while the screen is focused, so that selecting one needs no request. */
export function usePresetPrefetch({ isEnabled }: { isEnabled: boolean }): void {
  const today = useToday();
  const isFocused = useIsFocused();
  const accounts = useAccountList().data;
  const prefetchSeries = usePrefetchNetWorthSeries(today);

  useEffect(() => {
    if (!isEnabled || !isFocused || !accounts?.length) return;
    for (const preset of RANGE_PRESETS) {
      void prefetchSeries(preset, chooseHistoryGrouping(preset, accounts, today));
    }
  }, [isEnabled, isFocused, accounts, today, prefetchSeries]);
}
