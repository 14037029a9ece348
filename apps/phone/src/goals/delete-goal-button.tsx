import { useDeleteGoal } from "@homesum/api-client/goals.ts";
import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { confirmLoss } from "@homesum/components/overlays/confirm.tsx";
import type { Goal } from "@homesum/domain/goals/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toastFailure } from "../shell/failure-words.ts";

type DeleteGoalButtonProps = { goal: Goal; onDeleted: () => void };

export function DeleteGoalButton({ goal, onDeleted }: DeleteGoalButtonProps): ReactNode {
  const { t } = useTranslation("goals", { keyPrefix: "delete" });
  const { mutate: deleteGoal, isPending } = useDeleteGoal();

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirmLoss({
      title: t("title"),
      message: t("message", { name: goal.account.name }),
      confirm: t("confirm"),
    });
    if (isConfirmed) deleteGoal({ id: goal.id }, { onSuccess: onDeleted, onError: toastFailure });
  }

  return (
    <ActionButton look="dangerLink" label={t("action")} busy={isPending} onPress={confirmDelete} />
  );
}
