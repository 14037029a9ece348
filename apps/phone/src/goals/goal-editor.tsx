import { useGoalList } from "@homesum/api-client/goals.ts";
import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { SelectBox } from "@homesum/components/controls/select-box.tsx";
import { DateSheet } from "@homesum/components/dates/date-sheet.tsx";
import { AmountInput } from "@homesum/components/figures/amount-input.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { ContentCard } from "@homesum/components/layout/cards.tsx";
import { present, useOverlay } from "@homesum/components/overlays/overlay-stack.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { useColors } from "@homesum/components/theme/colors.ts";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import type { Goal } from "@homesum/domain/goals/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SaveButton } from "../forms/save-button.tsx";
import { useToday } from "../platform/today.ts";
import { AccountPickerSheet } from "../transaction-form/account-picker-sheet.tsx";
import { DeleteGoalButton } from "./delete-goal-button.tsx";
import { useGoalForm } from "./goal-form.ts";
import { GoalProgress } from "./goal-progress.tsx";

type GoalEditorProps = { goal?: Goal; initialAccount: Account };

/** Creates a goal if `goal` is undefined. */
export function GoalEditor({ goal, initialAccount }: GoalEditorProps): ReactNode {
  const { t } = useTranslation("goals", { keyPrefix: "editor" });
  const { dismiss } = useOverlay();
  const colors = useColors();
  const today = useToday();
  const figureText = useFigureText();
  const otherGoals = useGoalList().data?.filter(({ id }) => id !== goal?.id);
  const form = useGoalForm(goal, initialAccount, dismiss);
  const { account, standing } = form;
  const { currency, deadline } = form.values;
  const hasCurrencyChanged = goal !== undefined && currency !== goal.account.currency;

  function pickAccount(): void {
    void present(
      <AccountPickerSheet
        title={t("account")}
        selectedId={account.id}
        excludedIds={otherGoals?.map(({ accountId }) => accountId)}
        onPick={form.changeAccount}
      />,
    );
  }

  function pickDeadline(): void {
    void present(
      <DateSheet
        title={t("deadline")}
        value={deadline ?? today}
        onPick={form.field("deadline").onChange}
      />,
    );
  }

  return (
    <Sheet
      title={t(goal ? "edit" : "new")}
      unsaved={form.isDirty}
      footer={<SaveButton editor={form} label={t("save")} />}
    >
      <SelectBox
        label={t("account")}
        text={account.name}
        hint={t("balance", { amount: figureText.amount(account.balance, account.currency) })}
        error={form.field("accountId").error}
        onPress={pickAccount}
      />
      <AmountInput
        label={t("target")}
        currency={currency}
        hint={hasCurrencyChanged && !standing ? t("reenterTarget", { currency }) : undefined}
        {...form.field("target")}
      />
      <View>
        <SelectBox
          label={t("deadline")}
          text={deadline ? writeDate(deadline) : t("noDeadline")}
          hint={deadline ? undefined : t("deadlineHint")}
          error={form.field("deadline").error}
          onPress={pickDeadline}
        />
        {deadline ? (
          <ActionButton
            compact
            look="link"
            label={t("removeDeadline")}
            onPress={() => form.change({ deadline: null })}
            style={{ alignSelf: "flex-end", marginBottom: -8 }}
          />
        ) : null}
      </View>
      {standing && (
        <ContentCard style={{ backgroundColor: colors.page }}>
          <GoalProgress
            goal={{ ...standing, account, deadline }}
            heading={<Words variant="strong">{t("preview")}</Words>}
          />
        </ContentCard>
      )}
      {goal && <DeleteGoalButton goal={goal} onDeleted={dismiss} />}
    </Sheet>
  );
}
