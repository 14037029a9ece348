import { useAccountList } from "@homesum/api-client/accounts.ts";
import { useTransaction } from "@homesum/api-client/transactions.ts";
import type { Transaction } from "@homesum/domain/transactions/schemas.ts";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ArchivedTransaction } from "./archived-transaction.tsx";
import { NewEntryLoader, StoredEntryLoader } from "./entry-loaders.tsx";
import { TransactionEditor } from "./transaction-editor.tsx";

export function NewTransactionScreen(): ReactNode {
  const { t } = useTranslation("transactionForm");
  return (
    <NewEntryLoader title={t("new")}>
      {(preset) => <TransactionEditor title={t("new")} preset={preset} />}
    </NewEntryLoader>
  );
}

export function EditTransactionScreen(): ReactNode {
  const { t } = useTranslation("transactionForm");
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: transaction, error } = useTransaction(id);
  return (
    <StoredEntryLoader title={t("edit")} entry={transaction} error={error}>
      {transaction && <StoredTransaction key={id} transaction={transaction} />}
    </StoredEntryLoader>
  );
}

function StoredTransaction({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation("transactionForm");
  const accountIds = [transaction.accountId, transaction.toAccountId];
  const archivedAccount = useAccountList().data?.find(
    ({ id, archived }) => archived && accountIds.includes(id),
  );
  return archivedAccount ? (
    <ArchivedTransaction transaction={transaction} archivedAccount={archivedAccount} />
  ) : (
    <TransactionEditor title={t("edit")} preset={transaction} stored={transaction} />
  );
}
