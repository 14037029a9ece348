import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { formatCategoryPath } from "@homesum/domain/categories/path.ts";
import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import { Exact } from "@homesum/domain/money/decimal.ts";
import type { Transaction } from "@homesum/domain/transactions/schemas.ts";
import { useTranslation } from "react-i18next";
import type { RowLookups } from "./row-lookups.ts";

const MAX_TITLE_LENGTH = 80;

export type TransactionLineProps = {
  transaction: Transaction;
  lookups: RowLookups;
  /** The account that the list is filtered by. Undefined in a list across all accounts. */
  viewedAccountId: string | undefined;
  isUpcoming: boolean;
};

/** The title is the note. Without a note, it is the category or a transfer's other account. */
export function useTransactionLabels({
  transaction,
  lookups: { accountsById, categoriesById },
  viewedAccountId,
  isUpcoming,
}: TransactionLineProps): { title: string; subtitle: string } {
  const { t } = useTranslation("transactionList", { keyPrefix: "row" });
  const figureText = useFigureText();
  const { type, amount, toAmount, toAccountId, categoryId, note } = transaction;
  const source = accountsById.get(transaction.accountId);
  const destination = toAccountId ? accountsById.get(toAccountId) : undefined;
  const isIncoming = toAccountId === viewedAccountId;

  function describeTransaction(): string {
    if (type === "adjustment") return t("adjustment");
    if (type === "transfer") {
      const names = { source: source?.name, destination: destination?.name };
      if (!viewedAccountId) return t("transfer", names);
      return t(isIncoming ? "transferIn" : "transferOut", names);
    }
    return formatCategoryPath(categoryId, categoriesById) || t(note ? "uncategorized" : type);
  }

  function describeOtherAmount(): string | undefined {
    if (!source || !destination || !toAmount || source.currency === destination.currency) return;
    return isIncoming
      ? t("sent", { amount: figureText.amount(amount, source.currency) })
      : t("received", { amount: figureText.amount(toAmount, destination.currency) });
  }

  function describeCustomRate(): string | undefined {
    const { customRate, customRateBase: base, customRateQuote: quote } = transaction;
    if (!customRate || !base || !quote) return;
    return t("customRate", { rate: figureText.rate({ base, quote, rate: new Exact(customRate) }) });
  }

  const metadata = [
    isUpcoming && writeDate(transaction.date),
    !viewedAccountId && type !== "transfer" && source?.name,
    transaction.scheduleId && t("scheduled"),
  ];
  const subtitleLines = [
    note && describeTransaction(),
    metadata.filter(Boolean).join(" · "),
    describeOtherAmount(),
    describeCustomRate(),
  ];
  return {
    title: note ? truncateNote(note) : describeTransaction(),
    subtitle: subtitleLines.filter(Boolean).join("\n"),
  };
}

function truncateNote(note: string): string {
  const codePoints = [...note.replace(/\s+/g, " ")];
  const ellipsis = codePoints.length > MAX_TITLE_LENGTH ? "…" : "";
  return codePoints.slice(0, MAX_TITLE_LENGTH).join("") + ellipsis;
}
