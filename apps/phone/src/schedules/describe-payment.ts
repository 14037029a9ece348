import { useAccountList } from "@homesum/api-client/accounts.ts";
import type { Category } from "@homesum/domain/categories/schemas.ts";
import type { Template } from "@homesum/domain/schedules/schemas.ts";
import { useTranslation } from "react-i18next";
import { useCategoriesById } from "../categories/categories-by-id.ts";

/** The fields that a schedule's template and a subscription candidate have in common. */
export type Payment = Pick<Template, "type" | "amount" | "note" | "categoryId" | "toAccountId">;

export type PaymentDescription = {
  /** The note, falling back to the destination account, the category's name and the type. */
  title: string;
  category: Category | undefined;
};

export type DescribePayment = (payment: Payment) => PaymentDescription;

/** Call once per list, so that rows hold no query subscriptions. */
export function useDescribePayment(): DescribePayment {
  const { t } = useTranslation(["schedules", "transactionForm"]);
  const categoriesById = useCategoriesById();
  const accounts = useAccountList().data;
  return function describePayment({ type, note, categoryId, toAccountId }) {
    const category = categoryId ? categoriesById.get(categoryId) : undefined;
    if (note) return { title: note, category };
    const destination = accounts?.find(({ id }) => id === toAccountId);
    if (destination) return { title: t("transferTo", { name: destination.name }), category };
    return { title: category?.name ?? t(`transactionForm:types.${type}`), category };
  };
}
