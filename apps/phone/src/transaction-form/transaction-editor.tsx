import { useDeleteTransaction, useRestoreTransaction } from "@homesum/api-client/transactions.ts";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import type { EntryPreset } from "@homesum/domain/transactions/entry-input.ts";
import type { Transaction } from "@homesum/domain/transactions/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useFormExit } from "../forms/use-form-exit.ts";
import { describeFailure, toastFailure } from "../shell/failure-words.ts";
import { DateChips } from "./date-chips.tsx";
import { EntryFormScreen } from "./entry-form-screen.tsx";
import { useTransactionForm } from "./transaction-form.ts";

type TransactionEditorProps = { title: string; preset: EntryPreset; stored?: Transaction };

export function TransactionEditor({ title, preset, stored }: TransactionEditorProps): ReactNode {
  const { t } = useTranslation("transactionForm");
  const form = useTransactionForm(preset, stored);
  const deleteMutation = useDeleteTransaction();
  const restoreMutation = useRestoreTransaction();
  useFormExit({ isDirty: form.isDirty, isFinished: form.isSaved || deleteMutation.isSuccess });

  /** A failed restore offers Undo again, because the toast is the only way to reach it. */
  function offerUndo(message: string, id: string): void {
    showToast(message, {
      label: t("undo"),
      onPress: () =>
        restoreMutation
          .mutateAsync({ id })
          .catch((error: unknown) => offerUndo(describeFailure(error), id)),
    });
  }

  function deleteTransaction(id: string): void {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    deleteMutation.mutateAsync({ id }).then(() => offerUndo(t("deleted"), id), toastFailure);
  }

  return (
    <EntryFormScreen
      form={form}
      title={title}
      saveLabel={t(`save.${form.values.type}`)}
      deleteAction={
        stored && {
          label: t("delete"),
          disabled: deleteMutation.isPending || deleteMutation.isSuccess,
          onPress: () => deleteTransaction(stored.id),
        }
      }
    >
      <DateChips {...form.field("date")} />
    </EntryFormScreen>
  );
}
