import { useAccountList } from "@homesum/api-client/accounts.ts";
import { useProfile } from "@homesum/api-client/profile.ts";
import { useUsageStats } from "@homesum/api-client/ranking.ts";
import {
  CATALOGUE,
  type Currency,
  describeCurrency,
} from "@homesum/domain/currencies/catalogue.ts";
import { ownTicker, searchCurrencies } from "@homesum/domain/currencies/search.ts";
import { orderByUsage } from "@homesum/domain/ranking/order.ts";
import { useLocales } from "expo-localization";
import { useMemo } from "react";

type Heading = "yours" | "local" | "fiat" | "crypto" | "own";

/** `heading` stands above the first option of each group. */
export type CurrencyOption = { currency: Currency; heading?: Heading };

/** The user's own currencies first, and then all the rest; or what matches `text`. */
export function useCurrencyOptions(text: string): CurrencyOption[] {
  const accounts = useAccountList().data;
  const primary = useProfile().data?.primaryCurrency;
  const stats = useUsageStats();
  const [{ currencyCode: local }] = useLocales();

  const groups = useMemo((): [Heading, Currency[]][] => {
    const held = new Set(
      accounts?.filter(({ archived }) => !archived).map(({ currency }) => currency),
    );
    if (primary) held.add(primary);
    const others = orderByUsage(
      CATALOGUE.filter(({ code }) => !held.has(code)),
      "currency",
      stats,
    );
    return [
      ["yours", orderByUsage([...held].map(describeCurrency), "currency", stats)],
      ["local", others.filter(({ code }) => code === local)],
      ["fiat", others.filter(({ code, kind }) => code !== local && kind !== "crypto")],
      ["crypto", others.filter(({ kind }) => kind === "crypto")],
    ];
  }, [accounts, primary, stats, local]);

  return useMemo(() => {
    if (!text.trim()) {
      return groups.flatMap(([heading, group]) =>
        group.map((currency, at) => ({ currency, heading: at === 0 ? heading : undefined })),
      );
    }
    const offered = groups.flatMap(([, group]) => group);
    const found = searchCurrencies(text, offered).map((currency) => ({ currency }));
    const own = ownTicker(text, offered);
    return own ? [...found, { currency: own, heading: "own" }] : found;
  }, [groups, text]);
}
