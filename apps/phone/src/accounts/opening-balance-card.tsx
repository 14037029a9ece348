import { Figure } from "@homesum/components/figures/figure.tsx";
import { RowsCard } from "@homesum/components/layout/cards.tsx";
import { ListRow } from "@homesum/components/layout/list-row.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountEditor } from "./account-editor.tsx";

/** Ends the transaction list, so that the past rows sum to the account's balance. */
export function OpeningBalanceCard({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation("accounts", { keyPrefix: "detail" });
  return (
    <RowsCard>
      <ListRow
        testID="opening-balance"
        leading={<Tile icon={FlagIcon} />}
        title={t("openingBalance")}
        subtitle={t("heldSince", { date: writeDate(account.openingDate) })}
        onPress={() => present(<AccountEditor account={account} />)}
      >
        <Figure
          amount={account.openingBalance}
          currency={account.currency}
          short={false}
          bare
          tone="text"
          align="right"
        />
      </ListRow>
    </RowsCard>
  );
}
