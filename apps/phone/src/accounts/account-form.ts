import { useAccountList, useSaveAccount, useUpdateAccount } from "@homesum/api-client/accounts.ts";
import { usePrimaryCurrency } from "@homesum/api-client/profile.ts";
import { getAccountChanges } from "@homesum/domain/accounts/changes.ts";
import { EMOJI_BY_KIND, leastUsedColor } from "@homesum/domain/accounts/looks.ts";
import { accountProblems, negateIfCard } from "@homesum/domain/accounts/rules.ts";
import {
  type Account,
  type AccountDraft,
  type AccountKind,
  accountDraftSchema,
} from "@homesum/domain/accounts/schemas.ts";
import { parseOrRefuse, refuseProblems } from "@homesum/domain/api/refusal.ts";
import { laterOf } from "@homesum/domain/dates/plain-date.ts";
import { type DecimalText, Exact, toText } from "@homesum/domain/money/decimal.ts";
import { useRowId } from "../forms/row-id.ts";
import { useTypedAmounts } from "../forms/typed-amounts.ts";
import { type Editor, useEditor } from "../forms/use-editor.ts";
import { useToday } from "../platform/today.ts";

type AccountValues = Omit<Required<AccountDraft>, "id" | "openingBalance"> & {
  openingBalance: string;
};

type AccountForm = Editor<AccountValues> & {
  /** Today's balance, as it would be after saving. */
  balance: DecimalText;
  changeKind: (kind: AccountKind) => void;
};

export function useAccountForm(stored: Account | undefined, onSaved: () => void): AccountForm {
  const id = useRowId(stored);
  const today = useToday();
  const amounts = useTypedAmounts();
  const createMutation = useSaveAccount();
  const updateMutation = useUpdateAccount();
  const defaults = {
    name: "",
    kind: "bank" as AccountKind,
    currency: usePrimaryCurrency(),
    openingDate: today,
    emoji: EMOJI_BY_KIND.bank[0],
    color: leastUsedColor(useAccountList().data?.map((account) => account.color) ?? []),
  };
  const { name, kind, currency, openingDate, emoji, color } = stored ?? defaults;
  const openingBalance = stored
    ? amounts.write(negateIfCard(kind, stored.openingBalance), currency)
    : "";

  function parseOpeningBalance(values: AccountValues): DecimalText | null {
    const typed = amounts.read(values.openingBalance.trim() || "0", values.currency);
    return typed && negateIfCard(values.kind, typed);
  }

  function saveAccount(draft: AccountDraft): Promise<Account> {
    if (!stored) return createMutation.mutateAsync({ isNew: true, draft: { ...draft, id } });
    const body = getAccountChanges(stored, draft, updateMutation.variables?.body);
    return updateMutation.mutateAsync({ id, body });
  }

  const editor = useEditor({
    initial: { name, kind, currency, openingBalance, openingDate, emoji, color },
    read(values) {
      const draft = parseOrRefuse(accountDraftSchema, {
        ...values,
        openingBalance: parseOpeningBalance(values) ?? "",
      });
      refuseProblems(accountProblems(draft, laterOf(today, openingDate)));
      return draft;
    },
    save: (draft) => saveAccount(draft).then(onSaved),
  });
  const { values } = editor;
  const opening = parseOpeningBalance(values);
  const transactionTotal = stored ? new Exact(stored.balance).minus(stored.openingBalance) : 0;

  function changeKind(next: AccountKind): void {
    const hasCustomEmoji = values.emoji !== EMOJI_BY_KIND[values.kind][0];
    editor.change({
      kind: next,
      ...(!hasCustomEmoji && { emoji: EMOJI_BY_KIND[next][0] }),
      // Changing `kind` to or from a card must preserve the sign of a stored opening balance.
      ...(stored &&
        opening && { openingBalance: amounts.write(negateIfCard(next, opening), values.currency) }),
    });
  }

  return { ...editor, changeKind, balance: toText(new Exact(opening ?? 0).plus(transactionTotal)) };
}
