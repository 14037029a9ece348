import { ChoiceBar } from "@homesum/components/controls/choice-bar.tsx";
import { RowsCard } from "@homesum/components/layout/cards.tsx";
import { applySelection } from "@homesum/domain/transactions/entry-input.ts";
import { getReceivedCurrency } from "@homesum/domain/transactions/parse-entry-input.ts";
import { isReported } from "@homesum/domain/transactions/rules.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CustomRateField } from "./custom-rate-field.tsx";
import type { EntryForm } from "./entry-form.ts";
import { AccountSelector, CategorySelector } from "./entry-selectors.tsx";
import { ExchangeCard } from "./exchange-card.tsx";

/** In display order. Only Set balance creates an adjustment. */
export const SELECTABLE_TYPES = ["expense", "income", "transfer"] as const;

const ADJUSTMENT_SIGNS = ["increase", "decrease"] as const;
export const ACCOUNT_DIRECTIONS = {
  expense: "from",
  transfer: "from",
  income: "to",
  adjustment: "in",
} as const;

/** The type, accounts, category and rates of a transaction or of a schedule's template. */
export function EntryFields({ form }: { form: EntryForm }): ReactNode {
  const { t } = useTranslation("transactionForm");
  const { values, context } = form;
  const { type } = values;
  const receivedCurrency = getReceivedCurrency(values, context);
  return (
    <>
      {type === "adjustment" ? (
        <ChoiceBar
          label={t("adjustmentSign.label")}
          options={ADJUSTMENT_SIGNS}
          labelOf={(sign) => t(`adjustmentSign.${sign}`)}
          value={values.isDecrease ? "decrease" : "increase"}
          onChange={(sign) => form.change({ isDecrease: sign === "decrease" })}
        />
      ) : (
        <ChoiceBar
          label={t("type")}
          options={SELECTABLE_TYPES}
          labelOf={(option) => t(`types.${option}`)}
          value={type}
          onChange={(option) => form.change(applySelection(values, { type: option }, context))}
        />
      )}
      <RowsCard>
        <AccountSelector form={form} name="accountId" direction={ACCOUNT_DIRECTIONS[type]} />
        {type === "transfer" && <AccountSelector form={form} name="toAccountId" direction="to" />}
        {isReported(type) && <CategorySelector form={form} kind={type} />}
      </RowsCard>
      {receivedCurrency ? <ExchangeCard form={form} receivedCurrency={receivedCurrency} /> : null}
      {isReported(type) && <CustomRateField form={form} />}
    </>
  );
}
