import { useDeleteAccount } from "@homesum/api-client/accounts.ts";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import { ask } from "@homesum/components/overlays/confirm.tsx";
import type { Account, AccountUsage } from "@homesum/domain/accounts/schemas.ts";
import { useNavigation } from "expo-router";
import { useTranslation } from "react-i18next";
import { goBack } from "../shell/go-back.ts";
import { useConfirmArchive } from "./confirm-archive.tsx";

/** Returns a function that deletes `account` after a confirmation, then closes its screen. */
export function useConfirmDelete(account: Account): (usage: AccountUsage) => Promise<void> {
  const { t } = useTranslation("accounts", { keyPrefix: "delete" });
  const navigation = useNavigation();
  const deleteMutation = useDeleteAccount();
  const confirmArchive = useConfirmArchive(account);
  const { id, name, archived } = account;

  function describeConsequences({
    transactions,
    transfers,
    schedules,
    goals,
  }: AccountUsage): string {
    const deletedCount = transactions - transfers;
    const deletionLines = [
      deletedCount > 0 && t("transactions", { count: deletedCount }),
      schedules > 0 && t("schedules", { count: schedules }),
      goals > 0 && t("goals"),
    ];
    const paragraphs = [
      deletionLines.filter(Boolean).join("\n"),
      transfers > 0 && t("transfers", { count: transfers }),
      t("warning"),
    ];
    return paragraphs.filter(Boolean).join("\n\n");
  }

  return async function confirmDelete(usage) {
    const deleteAnswer = { value: "delete", label: t("confirm"), look: "danger" } as const;
    const archiveAnswer = { value: "archive", label: t("archiveInstead"), look: "soft" } as const;
    const answer = await ask<"delete" | "archive">({
      title: t("title", { name }),
      message: describeConsequences(usage),
      answers: archived ? [deleteAnswer] : [deleteAnswer, archiveAnswer],
    });
    if (answer === "archive") await confirmArchive(usage);
    if (answer !== "delete") return;

    await deleteMutation.mutateAsync({ id });
    showToast(t("done", { name }));
    // The user may have left the screen while the request was pending.
    if (navigation.isFocused()) goBack();
  };
}
