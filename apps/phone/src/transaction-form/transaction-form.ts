import { useDayRates } from "@homesum/api-client/rates.ts";
import { useSaveTransaction } from "@homesum/api-client/transactions.ts";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import type { EntryPreset } from "@homesum/domain/transactions/entry-input.ts";
import { parseEntryInput } from "@homesum/domain/transactions/parse-entry-input.ts";
import type { Transaction } from "@homesum/domain/transactions/schemas.ts";
import { useTranslation } from "react-i18next";
import { useRowId } from "../forms/row-id.ts";
import { useEditor } from "../forms/use-editor.ts";
import { useToday } from "../platform/today.ts";
import { type EntryForm, getInitialInput, useEntryContext } from "./entry-form.ts";

type TransactionForm = EntryForm<{ date: PlainDate }> & { isSaved: boolean };

export function useTransactionForm(preset: EntryPreset, stored?: Transaction): TransactionForm {
  const { t } = useTranslation("transactionForm");
  const id = useRowId(stored);
  const today = useToday();
  const saveMutation = useSaveTransaction();
  const context = { ...useEntryContext(stored), liveRates: useDayRates().data };

  const editor = useEditor({
    initial: { ...getInitialInput(preset, context), date: stored?.date ?? today },
    read: (values) => ({ ...parseEntryInput(values, context), id, date: values.date }),
    async save(draft) {
      await saveMutation.mutateAsync({ isNew: !stored, draft });
      showToast(t(`saved.${draft.type}`));
    },
  });
  const { date } = editor.values;
  const rates = useDayRates(date < today ? date : undefined).data;
  return { ...editor, context, rates, isSaved: saveMutation.isSuccess };
}
