import { ProgressBar } from "@homesum/components/feedback/progress-bar.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { FittedCaption } from "@homesum/components/figures/fitted-figure-text.tsx";
import { Column, Row } from "@homesum/components/layout/flow.tsx";
import { Glyph } from "@homesum/components/text/glyph.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import type { Goal, GoalStanding } from "@homesum/domain/goals/schemas.ts";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

const MAX_PERCENT_SCALE = 1.4;

/** The screen gutters, card padding and `100%` at `MAX_PERCENT_SCALE` around `heading`. */
export const GOAL_HEADING_INSET = 128;

/** Satisfied by a stored goal and by the editor's unsaved values. */
type GoalSummary = GoalStanding & Pick<Goal, "account" | "deadline">;

type GoalProgressProps = { goal: GoalSummary; heading: ReactNode };

export function GoalProgress({ goal, heading }: GoalProgressProps): ReactNode {
  const { t } = useTranslation("goals");
  return (
    <Column gap={8} testID="goal">
      <Row>
        <View style={{ flex: 1 }}>{heading}</View>
        <Words variant="figure" mostGrowth={MAX_PERCENT_SCALE}>
          {t("percent", { percent: goal.percent })}
        </Words>
      </Row>
      <ProgressBar label={t("progress")} percent={goal.percent} color={goal.account.color} />
      <GoalStatus goal={goal} />
    </Column>
  );
}

function GoalStatus({ goal }: { goal: GoalSummary }): ReactNode {
  const { t } = useTranslation("goals", { keyPrefix: "status" });
  const figureText = useFigureText();
  const { account, deadline, monthlyNeed } = goal;
  if (goal.reached) {
    return (
      <Row gap={4}>
        <Glyph icon={CheckCircleIcon} weight="fill" tone="accent" size={16} />
        <Words variant="control" tone="accent">
          {t("reached")}
        </Words>
      </Row>
    );
  }
  const remaining = figureText.amount(goal.remaining, account.currency);
  if (!deadline || !monthlyNeed)
    return <FittedCaption>{t("remaining", { amount: remaining })}</FittedCaption>;

  const date = writeDate(deadline);
  if (goal.deadlinePassed) {
    return (
      <Row spread>
        <Words variant="control" tone="loss">
          {t("deadlinePassed")}
        </Words>
        <FittedCaption>{t("overdue", { amount: remaining, date })}</FittedCaption>
      </Row>
    );
  }
  const amount = figureText.amount(monthlyNeed, account.currency);
  return <FittedCaption>{t("monthlyNeed", { amount, date })}</FittedCaption>;
}
