import { useSetBalance } from "@homesum/api-client/accounts.ts";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { Column, Row } from "@homesum/components/layout/flow.tsx";
import { useOverlay } from "@homesum/components/overlays/overlay-stack.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import { negateIfCard } from "@homesum/domain/accounts/rules.ts";
import { type Account, balanceUpdateSchema } from "@homesum/domain/accounts/schemas.ts";
import { parseOrRefuse, refuseProblems } from "@homesum/domain/api/refusal.ts";
import { decimalsProblem } from "@homesum/domain/money/amount-rules.ts";
import { type DecimalText, Exact } from "@homesum/domain/money/decimal.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRowId } from "../forms/row-id.ts";
import { SaveButton } from "../forms/save-button.tsx";
import { useTypedAmounts } from "../forms/typed-amounts.ts";
import { useEditor } from "../forms/use-editor.ts";
import { BalanceInput } from "./balance-input.tsx";
import { useCurrentAccount } from "./current-account.ts";

export function SetBalanceSheet({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation("accounts");
  const { dismiss } = useOverlay();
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
  const newBalance = parseBalance(editor.values.balance);
  const isCard = kind === "card";

  return (
    <Sheet
      title={t("setBalance.title")}
      unsaved={editor.isDirty}
      footer={<SaveButton editor={editor} label={t("setBalance.save")} />}
    >
      <BalanceInput
        autoFocus
        allowsNegative
        isCard={isCard}
        label={t("setBalance.newBalance")}
        currency={currency}
        placeholder=""
        onSubmitEditing={editor.submit}
        {...editor.field("balance")}
      />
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
