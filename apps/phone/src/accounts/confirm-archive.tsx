import { useUpdateAccount } from "@homesum/api-client/accounts.ts";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { ask } from "@homesum/components/overlays/confirm.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { canArchive } from "@homesum/domain/accounts/rules.ts";
import type { Account, AccountUsage } from "@homesum/domain/accounts/schemas.ts";
import { Exact } from "@homesum/domain/money/decimal.ts";
import { useTranslation } from "react-i18next";
import { SetBalanceSheet } from "./set-balance-sheet.tsx";

/** Returns a function that archives `account` after a confirmation, or explains why it cannot. */
export function useConfirmArchive(account: Account): (usage: AccountUsage) => Promise<void> {
  const { t } = useTranslation("accounts");
  const figureText = useFigureText();
  const updateMutation = useUpdateAccount();
  const { id, name, currency } = account;
  const balance = new Exact(account.balance);

  async function explainBlockers({ upcoming }: AccountUsage): Promise<void> {
    const hasBalance = !balance.isZero();
    const sentences = [
      t("archive.blocked.rule"),
      hasBalance && t("archive.blocked.balance", { amount: figureText.amount(balance, currency) }),
      upcoming > 0 && t("archive.blocked.upcoming", { count: upcoming }),
    ];
    const shouldSetBalance = await ask({
      title: t("archive.blocked.title"),
      message: sentences.filter(Boolean).join(" "),
      answers: hasBalance ? [{ value: true, label: t("setBalance.title") }] : [],
      cancel: t("archive.blocked.cancel"),
    });
    if (shouldSetBalance) await present(<SetBalanceSheet account={account} />);
  }

  return async function confirmArchive(usage) {
    if (!canArchive(balance, usage)) return explainBlockers(usage);
    const sentences = [
      t("archive.message"),
      usage.schedules > 0 && t("archive.schedules", { count: usage.schedules }),
    ];
    const isConfirmed = await ask({
      title: t("archive.title", { name }),
      message: sentences.filter(Boolean).join(" "),
      answers: [{ value: true, label: t("archive.confirm") }],
    });
    if (!isConfirmed) return;
    await updateMutation.mutateAsync({ id, body: { archived: true } });
    showToast(t("archive.done", { name }));
  };
}
