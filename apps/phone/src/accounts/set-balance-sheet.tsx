import { useSetBalance } from "@homesum/api-client/accounts.ts";
import { IconAction } from "@homesum/components/controls/icon-action.tsx";
import { AmountInput } from "@homesum/components/figures/amount-input.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { Column, Row } from "@homesum/components/layout/flow.tsx";
import { useOverlay } from "@homesum/components/overlays/overlay-stack.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import { useColors } from "@homesum/components/theme/colors.ts";
import { negateIfCard } from "@homesum/domain/accounts/rules.ts";
import { type Account, balanceUpdateSchema } from "@homesum/domain/accounts/schemas.ts";
import { parseOrRefuse, refuseProblems } from "@homesum/domain/api/refusal.ts";
import { decimalsProblem } from "@homesum/domain/money/amount-rules.ts";
import { type DecimalText, Exact } from "@homesum/domain/money/decimal.ts";
import { PlusMinusIcon } from "phosphor-react-native/src/icons/PlusMinus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRowId } from "../forms/row-id.ts";
import { SaveButton } from "../forms/save-button.tsx";
import { useTypedAmounts } from "../forms/typed-amounts.ts";
import { useEditor } from "../forms/use-editor.ts";
import { useCurrentAccount } from "./current-account.ts";

export function SetBalanceSheet({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation("accounts");
  const { dismiss } = useOverlay();
  const colors = useColors();
  const { kind, currency, balance } = useCurrentAccount(account.id) ?? account;
  const adjustmentId = useRowId();
  const typedAmounts = useTypedAmounts();
  const balanceMutation = useSetBalance(account.id);

  function parseBalance(text: string): DecimalText | null {
    const amount = typedAmounts.read(text, currency);
    return amount && negateIfCard(kind, amount);
  }

  const editor = useEditor({
    initial: { balance: "" },
    read(values) {
      const update = parseOrRefuse(balanceUpdateSchema, {
        balance: parseBalance(values.balance) ?? "",
      });
      refuseProblems({ balance: decimalsProblem(update.balance, currency) });
      return { ...update, id: adjustmentId };
    },
    save: (update) => balanceMutation.mutateAsync(update).then(dismiss),
  });
  const inputText = editor.values.balance;
  const newBalance = parseBalance(inputText);
  const isCard = kind === "card";
  const isNegative = /^[-−]/.test(inputText);

  function toggleSign(): void {
    editor.change({ balance: isNegative ? inputText.slice(1) : `-${inputText}` });
  }

  return (
    <Sheet
      title={t("setBalance.title")}
      unsaved={editor.isDirty}
      footer={<SaveButton editor={editor} label={t("setBalance.save")} />}
    >
      <Row style={{ alignItems: "flex-start" }}>
        <View style={{ flex: 1 }}>
          <AmountInput
            autoFocus
            label={t(isCard ? "editor.owed" : "setBalance.newBalance")}
            currency={currency}
            placeholder=""
            hint={isCard && isNegative ? t("editor.inCredit") : undefined}
            onSubmitEditing={editor.submit}
            {...editor.field("balance")}
          />
        </View>
        {/* The iOS decimal keypad has no minus key. */}
        <IconAction
          icon={PlusMinusIcon}
          label={t("setBalance.toggleSign")}
          onPress={toggleSign}
          style={{ width: 48, height: 58, backgroundColor: colors.soft }}
        />
      </Row>
      <Column gap={6}>
        <Row spread>
          <Words tone="secondary">
            {t(isCard ? "setBalance.currentOwed" : "setBalance.currentBalance")}
          </Words>
          <Figure
            amount={negateIfCard(kind, balance)}
            currency={currency}
            short={false}
            tone="text"
          />
        </Row>
        <Row spread>
          <Words tone="secondary">{t("setBalance.difference")}</Words>
          {newBalance ? (
            <Figure
              testID="balance-difference"
              amount={new Exact(newBalance).minus(balance)}
              currency={currency}
              short={false}
              signed
            />
          ) : (
            <Words variant="figure" tone="secondary">
              {t("setBalance.unknownDifference")}
            </Words>
          )}
        </Row>
      </Column>
      <Caption>{t("setBalance.explanation")}</Caption>
    </Sheet>
  );
}
