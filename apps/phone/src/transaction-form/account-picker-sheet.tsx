import { Figure } from "@homesum/components/figures/figure.tsx";
import { OptionRow } from "@homesum/components/layout/option-row.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { usePickAndDismiss } from "@homesum/components/overlays/overlay-stack.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRankedAccounts } from "./ranked-accounts.ts";

type AccountPickerSheetProps = {
  title: string;
  selectedId: string | null | undefined;
  excludedIds?: readonly string[];
  onPick: (account: Account) => void;
};

export function AccountPickerSheet({
  title,
  selectedId,
  excludedIds = [],
  onPick,
}: AccountPickerSheetProps): ReactNode {
  const { t } = useTranslation(["transactionForm", "accounts"]);
  const pickAccount = usePickAndDismiss(onPick);
  const accounts = useRankedAccounts().filter((account) => !excludedIds.includes(account.id));
  return (
    <Sheet title={title}>
      {accounts.length === 0 ? (
        <Words tone="secondary">{t("accountPicker.empty")}</Words>
      ) : (
        <View role="radiogroup" aria-label={title}>
          {accounts.map((account) => (
            <OptionRow
              key={account.id}
              leading={<Tile emoji={account.emoji} color={account.color} />}
              title={account.name}
              subtitle={t(`accounts:kinds.${account.kind}`)}
              chosen={account.id === selectedId}
              onPress={() => pickAccount(account)}
            >
              <Figure amount={account.balance} currency={account.currency} align="right" />
            </OptionRow>
          ))}
        </View>
      )}
    </Sheet>
  );
}
