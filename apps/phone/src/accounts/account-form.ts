import { useAccountList, useSaveAccount } from "@homesum/api-client/accounts.ts";
import { usePrimaryCurrency } from "@homesum/api-client/profile.ts";
import { EMOJI_BY_KIND, leastUsedColor } from "@homesum/domain/accounts/looks.ts";
import { accountProblems } from "@homesum/domain/accounts/rules.ts";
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

/** A card's field holds what is owed, which is its balance with the sign turned. */
function turnedForCard(kind: AccountKind, amount: DecimalText): DecimalText {
  return kind === "card" ? toText(new Exact(amount).neg()) : amount;
}

export function useAccountForm(stored: Account | undefined, onSaved: () => void): AccountForm {
  const id = useRowId(stored);
  const today = useToday();
  const amounts = useTypedAmounts();
  const saving = useSaveAccount();
  const blank = {
    name: "",
    kind: "bank" as AccountKind,
    currency: usePrimaryCurrency(),
    openingDate: today,
    emoji: EMOJI_BY_KIND.bank[0],
    color: leastUsedColor(useAccountList().data?.map((account) => account.color) ?? []),
  };
  const { name, kind, currency, openingDate, emoji, color } = stored ?? blank;
  const openingBalance = stored ? amounts.write(turnedForCard(kind, stored.openingBalance)) : "";

  function openingOf(values: AccountValues): DecimalText | null {
    const typed = amounts.read(values.openingBalance.trim() || "0", values.currency);
    return typed && turnedForCard(values.kind, typed);
  }

  const editor = useEditor({
    initial: { name, kind, currency, openingBalance, openingDate, emoji, color },
    read(values) {
      const draft = parseOrRefuse(accountDraftSchema, {
        ...values,
        openingBalance: openingOf(values) ?? "",
      });
      refuseProblems(accountProblems(draft, laterOf(today, openingDate)));
      return { ...draft, id };
    },
    save: (draft) => saving.mutateAsync({ isNew: !stored, draft }).then(onSaved),
  });
  const { values } = editor;
  const opening = openingOf(values);
  const moved = stored ? new Exact(stored.balance).minus(stored.openingBalance) : 0;

  function changeKind(next: AccountKind): void {
    const hasOwnEmoji = values.emoji !== EMOJI_BY_KIND[values.kind][0];
    editor.change({
      kind: next,
      ...(!hasOwnEmoji && { emoji: EMOJI_BY_KIND[next][0] }),
      // Calling a stored account a card must not turn its money into a debt.
      ...(stored && opening && { openingBalance: amounts.write(turnedForCard(next, opening)) }),
    });
  }

  return { ...editor, changeKind, balance: toText(new Exact(opening ?? 0).plus(moved)) };
}
