import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { FittedFigureText } from "@homesum/components/figures/fitted-figure-text.tsx";
import { RowsCard } from "@homesum/components/layout/cards.tsx";
import { Column } from "@homesum/components/layout/flow.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { TopBar } from "@homesum/components/layout/top-bar.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import { formatCategoryPath } from "@homesum/domain/categories/path.ts";
import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import { Exact } from "@homesum/domain/money/decimal.ts";
import { accountOf } from "@homesum/domain/transactions/rules.ts";
import type { Transaction } from "@homesum/domain/transactions/schemas.ts";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { goBack } from "../shell/go-back.ts";
import { ACCOUNT_DIRECTIONS } from "./entry-fields.tsx";
import { useEntryContext } from "./entry-form.ts";

type ArchivedTransactionProps = { transaction: Transaction; archivedAccount: Account };

/** The read-only view of a transaction that touches an archived account. */
export function ArchivedTransaction({
  transaction,
  archivedAccount,
}: ArchivedTransactionProps): ReactNode {
  const { t } = useTranslation("transactionForm");
  const figureText = useFigureText();
  const context = useEntryContext(transaction);
  const {
    type,
    toAccountId,
    toAmount,
    customRate,
    customRateBase: base,
    customRateQuote: quote,
  } = transaction;
  const account = accountOf(transaction.accountId, context);
  const destination = toAccountId ? accountOf(toAccountId, context) : undefined;

  const details = [
    { label: t(`account.${ACCOUNT_DIRECTIONS[type]}.label`), text: account.name },
    { label: t("account.to.label"), text: destination?.name },
    {
      label: t("exchange.received"),
      text:
        destination &&
        toAmount &&
        figureText.amount(toAmount, destination.currency, { short: false }),
    },
    {
      label: t("category.label"),
      text: formatCategoryPath(transaction.categoryId, context.categories),
    },
    {
      label: t("exchange.userRate"),
      text:
        customRate &&
        base &&
        quote &&
        figureText.rate({ base, quote, rate: new Exact(customRate) }),
    },
    { label: t("date.label"), text: writeDate(transaction.date) },
    { label: t("note"), text: transaction.note },
  ].flatMap(({ label, text }) => (text ? { label, text } : []));

  return (
    <Screen
      bar={<TopBar title={t(`types.${type}`)} leave="close" onLeave={goBack} />}
      header={
        <>
          <Words variant="overline" tone="secondary">
            {t(`amountLabels.${type}`)}
          </Words>
          <Figure
            size="hero"
            short={false}
            amount={transaction.amount}
            currency={account.currency}
          />
        </>
      }
    >
      <RowsCard>
        {details.map(({ label, text }) => (
          <Column key={label} gap={2} style={{ paddingVertical: 12 }}>
            <Caption>{label}</Caption>
            <FittedFigureText variant="strong">{text}</FittedFigureText>
          </Column>
        ))}
      </RowsCard>
      <Words tone="secondary" align="center">
        {t("archived.message", { name: archivedAccount.name })}
      </Words>
      <ActionButton
        look="soft"
        label={t("archived.action")}
        onPress={() => router.dismissTo(`/accounts/${archivedAccount.id}`)}
      />
    </Screen>
  );
}
