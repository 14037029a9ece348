import { useGoalList } from "@homesum/api-client/goals.ts";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { FittedFigureText } from "@homesum/components/figures/fitted-figure-text.tsx";
import type { Goal } from "@homesum/domain/goals/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GoalCard } from "./goal-card.tsx";
import { GOAL_HEADING_INSET } from "./goal-progress.tsx";

export function useAccountGoal(accountId: string): Goal | undefined {
  return useGoalList().data?.find((goal) => goal.accountId === accountId);
}

/** The goal card on Account Detail. Renders nothing if the account has no goal. */
export function AccountGoal({ accountId }: { accountId: string }): ReactNode {
  const { t } = useTranslation("goals");
  const figureText = useFigureText();
  const goal = useAccountGoal(accountId);
  if (!goal) return null;
  const target = figureText.amount(goal.target, goal.account.currency);
  return (
    <GoalCard
      goal={goal}
      heading={
        <FittedFigureText variant="figure" inset={GOAL_HEADING_INSET}>
          {t("titleWithTarget", { target })}
        </FittedFigureText>
      }
    />
  );
}
