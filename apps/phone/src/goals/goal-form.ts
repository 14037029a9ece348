import { useSaveGoal } from "@homesum/api-client/goals.ts";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import { parseOrRefuse, refuseProblems } from "@homesum/domain/api/refusal.ts";
import { type Goal, type GoalStanding, goalDraftSchema } from "@homesum/domain/goals/schemas.ts";
import { goalStanding } from "@homesum/domain/goals/standing.ts";
import { decimalsProblem } from "@homesum/domain/money/amount-rules.ts";
import { useCurrentAccount } from "../accounts/current-account.ts";
import { useRowId } from "../forms/row-id.ts";
import { useTypedAmounts } from "../forms/typed-amounts.ts";
import { type Editor, useEditor } from "../forms/use-editor.ts";
import { useToday } from "../platform/today.ts";

type GoalValues = Pick<Goal, "accountId" | "deadline"> & { currency: string; target: string };

type GoalForm = Editor<GoalValues> & {
  account: Account;
  /** Null until `target` parses as a positive amount. */
  standing: GoalStanding | null;
  changeAccount: (account: Account) => void;
};

export function useGoalForm(
  storedGoal: Goal | undefined,
  initialAccount: Account,
  onSaved: () => void,
): GoalForm {
  const id = useRowId(storedGoal);
  const today = useToday();
  const typedAmounts = useTypedAmounts();
  const saveMutation = useSaveGoal();
  const initial: GoalValues = {
    accountId: initialAccount.id,
    currency: initialAccount.currency,
    target: storedGoal ? typedAmounts.write(storedGoal.target) : "",
    deadline: storedGoal?.deadline ?? null,
  };

  const editor = useEditor({
    initial,
    read({ currency, ...values }) {
      const target = typedAmounts.read(values.target, currency) ?? "";
      const draft = parseOrRefuse(goalDraftSchema, { ...values, target });
      refuseProblems({ target: decimalsProblem(draft.target, currency) });
      return { ...draft, id };
    },
    save: (draft) => saveMutation.mutateAsync({ isNew: !storedGoal, draft }).then(onSaved),
  });
  const { accountId, currency, deadline } = editor.values;
  const account = useCurrentAccount(accountId) ?? initialAccount;
  const target = typedAmounts.readPositive(editor.values.target, currency);

  function changeAccount(nextAccount: Account): void {
    // A stored target of 5,000 USD must not become 5,000 VND.
    const shouldClearTarget = storedGoal !== undefined && nextAccount.currency !== currency;
    editor.change({
      accountId: nextAccount.id,
      currency: nextAccount.currency,
      ...(shouldClearTarget && { target: "" }),
    });
  }

  return {
    ...editor,
    account,
    changeAccount,
    standing: target ? goalStanding({ target, deadline }, account, today) : null,
  };
}
