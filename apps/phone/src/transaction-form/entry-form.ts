import { useAccountList } from "@homesum/api-client/accounts.ts";
import { usePrimaryCurrency, useProfile } from "@homesum/api-client/profile.ts";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import type { Category } from "@homesum/domain/categories/schemas.ts";
import type { DayRates } from "@homesum/domain/rates/conversion.ts";
import {
  createEntryInput,
  type EntryInput,
  type EntryInputContext,
  type EntryPreset,
  formatEntryInput,
} from "@homesum/domain/transactions/entry-input.ts";
import type { Entry } from "@homesum/domain/transactions/schemas.ts";
import { useState } from "react";
import { useCategoriesById } from "../categories/categories-by-id.ts";
import type { Editor } from "../forms/use-editor.ts";

type EntryFormContext = Omit<EntryInputContext, "accounts" | "categories"> & {
  accounts: ReadonlyMap<string, Account>;
  categories: ReadonlyMap<string, Category>;
};

/** The state behind the fields that the transaction form and the schedule form share. */
export type EntryForm<ExtraValues = unknown> = Editor<EntryInput & ExtraValues> & {
  context: EntryFormContext;
  /** The market rates on the entry's date. Undefined until loaded. */
  rates: DayRates | undefined;
};

export function useEntryContext(stored: Entry | undefined): EntryFormContext {
  const accounts = useAccountList().data ?? [];
  // A selected account must still resolve if another device deletes it while the form is open.
  const [accountsAtMount] = useState(accounts);
  return {
    stored,
    accounts: new Map([...accountsAtMount, ...accounts].map((account) => [account.id, account])),
    categories: useCategoriesById(),
    primary: usePrimaryCurrency(),
    isPro: useProfile().data?.isPro ?? false,
    marks: useFigureText().marks,
  };
}

export function getInitialInput(preset: EntryPreset, context: EntryInputContext): EntryInput {
  return context.stored ? formatEntryInput(context.stored, context) : createEntryInput(preset);
}
