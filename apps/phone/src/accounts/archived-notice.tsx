import { RowsCard } from "@homesum/components/layout/cards.tsx";
import { ListRow } from "@homesum/components/layout/list-row.tsx";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RestoreButton } from "./restore-button.tsx";

export function ArchivedNotice({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation("accounts", { keyPrefix: "detail.archived" });
  return (
    <RowsCard>
      <ListRow title={t("title")} subtitle={t("message")}>
        <RestoreButton account={account} look="primary" />
      </ListRow>
    </RowsCard>
  );
}
