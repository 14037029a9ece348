import { useAccountList } from "@homesum/api-client/accounts.ts";
import { useGoalList } from "@homesum/api-client/goals.ts";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { FittedCaption } from "@homesum/components/figures/fitted-figure-text.tsx";
import { Column, Row } from "@homesum/components/layout/flow.tsx";
import { ListHeading } from "@homesum/components/layout/list-heading.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import type { Goal } from "@homesum/domain/goals/schemas.ts";
import { TargetIcon } from "phosphor-react-native/src/icons/Target";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAddAccount } from "../accounts/add-account.tsx";
import { Loaded } from "../shell/loaded.tsx";
import { useRefresh } from "../shell/refresh.ts";
import { SectionTabs } from "../shell/section-tabs.tsx";
import { useAddGoal } from "./add-goal.tsx";
import { GoalCard } from "./goal-card.tsx";
import { GOAL_HEADING_INSET } from "./goal-progress.tsx";

/** The account's tile and the gap after it. */
const TILE_INSET = 54;

export function GoalsScreen(): ReactNode {
  return (
    <Screen bar={<SectionTabs tab="planning" current="goals" />} onRefresh={useRefresh()}>
      <Loaded reading={useGoalList()}>
        {(goals) => (goals.length > 0 ? <GoalList goals={goals} /> : <GoalsEmptyState />)}
      </Loaded>
    </Screen>
  );
}

function GoalList({ goals }: { goals: Goal[] }): ReactNode {
  const { t } = useTranslation("goals");
  const addGoal = useAddGoal();
  return (
    <>
      <ListHeading title={t("title")} addLabel={t("add")} onAdd={addGoal} />
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} heading={<GoalHeading goal={goal} />} />
      ))}
    </>
  );
}

function GoalHeading({ goal: { account, target } }: { goal: Goal }): ReactNode {
  const { t } = useTranslation("goals");
  const figureText = useFigureText();
  const { name, balance, currency } = account;
  return (
    <Row gap={12}>
      <Tile emoji={account.emoji} color={account.color} />
      <Column gap={2} style={{ flex: 1 }}>
        <Words variant="strong">{account.archived ? t("archivedAccount", { name }) : name}</Words>
        <FittedCaption inset={GOAL_HEADING_INSET + TILE_INSET}>
          {t("balanceOfTarget", {
            balance: figureText.amount(balance, currency, { bare: true }),
            target: figureText.amount(target, currency),
          })}
        </FittedCaption>
      </Column>
    </Row>
  );
}

function GoalsEmptyState(): ReactNode {
  const { t } = useTranslation("goals", { keyPrefix: "empty" });
  const addGoal = useAddGoal();
  const addAccount = useAddAccount();
  return (
    <Loaded reading={useAccountList()}>
      {(accounts) => (
        <BlankState
          icon={TargetIcon}
          title={t("title")}
          message={t("message")}
          action={
            accounts.some(({ archived }) => !archived)
              ? { label: t("addGoal"), onPress: () => addGoal() }
              : { label: t("addAccount"), onPress: addAccount }
          }
        />
      )}
    </Loaded>
  );
}
