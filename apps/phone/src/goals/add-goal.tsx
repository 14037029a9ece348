import { useGoalList } from "@homesum/api-client/goals.ts";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import { useTranslation } from "react-i18next";
import { usePlanGate } from "../plan/plan-gate.tsx";
import { useRankedAccounts } from "../transaction-form/ranked-accounts.ts";
import { GoalEditor } from "./goal-editor.tsx";

/** Returns `addGoal`, whose `account` defaults to the most used account that has no goal. */
export function useAddGoal(): (account?: Account) => Promise<void> {
  const { t } = useTranslation("goals");
  const ensurePlanAllows = usePlanGate();
  const goals = useGoalList().data ?? [];
  const defaultAccount = useRankedAccounts().find(
    ({ id }) => !goals.some(({ accountId }) => accountId === id),
  );
  return async function addGoal(account = defaultAccount) {
    if (!(await ensurePlanAllows("goals", goals.length))) return;
    if (account) await present(<GoalEditor initialAccount={account} />);
    else showToast(t("noAccountAvailable"));
  };
}
