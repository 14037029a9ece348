import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { formatCategoryPath } from "@homesum/domain/categories/path.ts";
import type { CategoryKind } from "@homesum/domain/categories/schemas.ts";
import { applySelection } from "@homesum/domain/transactions/entry-input.ts";
import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import { WalletIcon } from "phosphor-react-native/src/icons/Wallet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryPickerSheet } from "../categories/category-picker-sheet.tsx";
import { AccountPickerSheet } from "./account-picker-sheet.tsx";
import type { EntryForm } from "./entry-form.ts";
import { SelectorRow } from "./selector-row.tsx";

type AccountSelectorProps = {
  form: EntryForm;
  name: "accountId" | "toAccountId";
  direction: "from" | "to" | "in";
};

export function AccountSelector({ form, name, direction }: AccountSelectorProps): ReactNode {
  const { t } = useTranslation("transactionForm", { keyPrefix: "account" });
  const figureText = useFigureText();
  const { values, context } = form;
  const { value: accountId, error } = form.field(name);
  const account = accountId ? context.accounts.get(accountId) : undefined;

  function openPicker(): void {
    void present(
      <AccountPickerSheet
        title={t(`${direction}.label`)}
        selectedId={accountId}
        excludedIds={name === "toAccountId" ? [values.accountId] : []}
        onPick={({ id }) => form.change(applySelection(values, { [name]: id }, context))}
      />,
    );
  }

  return (
    <SelectorRow
      prefix={t(`${direction}.prefix`)}
      label={t(`${direction}.label`)}
      tile={
        account ? <Tile emoji={account.emoji} color={account.color} /> : <Tile icon={WalletIcon} />
      }
      title={account?.name}
      placeholder={t("placeholder")}
      balanceText={account && figureText.amount(account.balance, account.currency)}
      error={error}
      onPress={openPicker}
    />
  );
}

export function CategorySelector({
  form,
  kind,
}: {
  form: EntryForm;
  kind: CategoryKind;
}): ReactNode {
  const { t } = useTranslation("transactionForm", { keyPrefix: "category" });
  const { categories } = form.context;
  const { value: categoryId, onChange, error } = form.field("categoryId");
  const category = categoryId ? categories.get(categoryId) : undefined;
  return (
    <SelectorRow
      prefix={t("prefix")}
      label={t("label")}
      tile={
        category ? <Tile emoji={category.emoji} color={category.color} /> : <Tile icon={TagIcon} />
      }
      title={category && formatCategoryPath(category.id, categories)}
      placeholder={t("placeholder")}
      error={error}
      onPress={() =>
        present(<CategoryPickerSheet kind={kind} selectedId={categoryId} onPick={onChange} />)
      }
    />
  );
}
