import { useAccountList } from "@homesum/api-client/accounts.ts";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { Column, Row } from "@homesum/components/layout/flow.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import { Exact } from "@homesum/domain/money/decimal.ts";
import type { Frequency, Template } from "@homesum/domain/schedules/schemas.ts";
import { ArrowsLeftRightIcon } from "phosphor-react-native/src/icons/ArrowsLeftRight";
import { RepeatIcon } from "phosphor-react-native/src/icons/Repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCategoriesById } from "../categories/categories-by-id.ts";

/** The fields that a schedule's template and a subscription candidate have in common. */
export type Payment = Pick<Template, "type" | "amount" | "note" | "categoryId" | "toAccountId">;

/** Returns the note, falling back to the category's name, the destination account and the type. */
export function usePaymentTitle({ type, note, categoryId, toAccountId }: Payment): string {
  const { t } = useTranslation(["schedules", "transactionForm"]);
  const categories = useCategoriesById();
  const destination = useAccountList().data?.find(({ id }) => id === toAccountId);
  if (note) return note;
  if (destination) return t("transferTo", { name: destination.name });
  return (categoryId && categories.get(categoryId)?.name) ?? t(`transactionForm:types.${type}`);
}

type PaymentSummaryProps = {
  payment: Payment;
  currency: string;
  frequency: Frequency;
  statusText: string;
};

export function PaymentSummary({
  payment,
  currency,
  frequency,
  statusText,
}: PaymentSummaryProps): ReactNode {
  const { t } = useTranslation("schedules");
  const { type, amount, categoryId } = payment;
  const categories = useCategoriesById();
  const category = categoryId ? categories.get(categoryId) : undefined;
  const title = usePaymentTitle(payment);
  return (
    <Row gap={12} style={{ paddingVertical: 10 }}>
      {category ? (
        <Tile emoji={category.emoji} color={category.color} />
      ) : (
        <Tile icon={type === "transfer" ? ArrowsLeftRightIcon : RepeatIcon} />
      )}
      <Column gap={2} style={{ flex: 1 }}>
        <Words variant="strong">{title}</Words>
        <Figure
          amount={type === "expense" ? new Exact(amount).neg() : amount}
          currency={currency}
          signed={type === "income"}
          tone={type === "income" ? undefined : "text"}
        />
        <Caption>{[t(`frequencies.${frequency}`), statusText].join(" · ")}</Caption>
      </Column>
    </Row>
  );
}
