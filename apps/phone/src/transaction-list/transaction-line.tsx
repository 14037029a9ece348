import { Figure } from "@homesum/components/figures/figure.tsx";
import { ListRow } from "@homesum/components/layout/list-row.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import { getBalanceChange } from "@homesum/domain/accounts/balance-change.ts";
import { Exact } from "@homesum/domain/money/decimal.ts";
import type { Transaction } from "@homesum/domain/transactions/schemas.ts";
import { router } from "expo-router";
import { ArrowDownLeftIcon } from "phosphor-react-native/src/icons/ArrowDownLeft";
import { ArrowsLeftRightIcon } from "phosphor-react-native/src/icons/ArrowsLeftRight";
import { ArrowUpRightIcon } from "phosphor-react-native/src/icons/ArrowUpRight";
import { ScalesIcon } from "phosphor-react-native/src/icons/Scales";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type TransactionLineProps, useTransactionLabels } from "./transaction-labels.ts";

const ICONS_BY_TYPE = {
  income: ArrowDownLeftIcon,
  expense: ArrowUpRightIcon,
  transfer: ArrowsLeftRightIcon,
  adjustment: ScalesIcon,
};

export const TransactionLine = memo(function TransactionLine(
  props: TransactionLineProps,
): ReactNode {
  const { transaction, lookups, viewedAccountId } = props;
  const labels = useTransactionLabels(props);
  const sourceAccount = lookups.accountsById.get(transaction.accountId);
  const account = lookups.accountsById.get(viewedAccountId ?? transaction.accountId);
  // A cached page can reference a deleted account until the page is refetched.
  if (!account || !sourceAccount) return null;

  const category = transaction.categoryId && lookups.categoriesById.get(transaction.categoryId);
  const change = getBalanceChange(transaction, account.id);
  // Across all accounts, a transfer is neither a gain nor a loss.
  const isSigned = viewedAccountId !== undefined || transaction.type !== "transfer";
  // `converted` is the value of `amount`, and does not apply to a `toAmount` in another currency.
  const hasConvertedValue =
    account.currency === sourceAccount.currency &&
    account.currency !== transaction.convertedCurrency;

  return (
    <ListRow
      {...labels}
      testID="transaction"
      leading={
        category ? (
          <Tile emoji={category.emoji} color={category.color} />
        ) : (
          <Tile icon={ICONS_BY_TYPE[transaction.type]} />
        )
      }
      onPress={() => router.navigate(`/transactions/${transaction.id}`)}
    >
      <Figure
        amount={isSigned ? change : transaction.amount}
        currency={account.currency}
        signed={isSigned}
        short={false}
        bare={viewedAccountId !== undefined}
        tone={change.isNegative() ? "text" : undefined}
        align="right"
      />
      {hasConvertedValue && <ConvertedValue transaction={transaction} />}
    </ListRow>
  );
});

function ConvertedValue({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation("transactionList");
  const { converted, convertedCurrency } = transaction;
  if (converted === null) return <Caption tone="caution">{t("noRate")}</Caption>;
  return (
    <Figure
      amount={new Exact(converted).abs()}
      currency={convertedCurrency}
      size="small"
      tone="secondary"
      align="right"
    />
  );
}
