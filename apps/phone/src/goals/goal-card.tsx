import { Touchable } from "@homesum/components/controls/touchable.tsx";
import { ContentCard } from "@homesum/components/layout/cards.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import type { Goal } from "@homesum/domain/goals/schemas.ts";
import type { ReactNode } from "react";
import { GoalEditor } from "./goal-editor.tsx";
import { GoalProgress } from "./goal-progress.tsx";

export function GoalCard({ goal, heading }: { goal: Goal; heading: ReactNode }): ReactNode {
  return (
    <Touchable onPress={() => present(<GoalEditor goal={goal} initialAccount={goal.account} />)}>
      <ContentCard>
        <GoalProgress goal={goal} heading={heading} />
      </ContentCard>
    </Touchable>
  );
}
