import { usePrimaryCurrency, useUpdateProfile } from "@homesum/api-client/profile.ts";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { describeCurrency } from "@homesum/domain/currencies/catalogue.ts";
import { CoinsIcon } from "phosphor-react-native/src/icons/Coins";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CurrencySheet } from "../currencies/currency-sheet.tsx";
import { toastFailure } from "../shell/failure-words.ts";
import { SettingRow } from "./setting-row.tsx";

export function PrimaryCurrencyRow(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "primaryCurrency" });
  const { code, name } = describeCurrency(usePrimaryCurrency());
  const update = useUpdateProfile();

  function saveCurrency(primaryCurrency: string): void {
    update.mutate({ body: { primaryCurrency } }, { onError: toastFailure });
  }

  return (
    <SettingRow
      icon={CoinsIcon}
      title={t("title")}
      subtitle={t("value", { code, name })}
      isPending={update.isPending}
      onPress={() =>
        present(<CurrencySheet title={t("title")} value={code} onPick={saveCurrency} />)
      }
    />
  );
}
