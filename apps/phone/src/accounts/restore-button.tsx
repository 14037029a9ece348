import { useUpdateAccount } from "@homesum/api-client/accounts.ts";
import {
  ActionButton,
  type ActionButtonProps,
} from "@homesum/components/controls/action-button.tsx";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toastFailure } from "../shell/failure-words.ts";
import { useAccountLimitGate } from "./account-limit.ts";

type RestoreButtonProps = Pick<ActionButtonProps, "look" | "style"> & { account: Account };

export function RestoreButton({
  account: { id, name },
  ...buttonProps
}: RestoreButtonProps): ReactNode {
  const { t } = useTranslation("accounts", { keyPrefix: "restore" });
  const ensureAccountAllowed = useAccountLimitGate();
  const updateMutation = useUpdateAccount();

  async function restoreAccount(): Promise<void> {
    if (!(await ensureAccountAllowed())) return;
    await updateMutation.mutateAsync({ id, body: { archived: false } });
    showToast(t("done", { name }));
  }

  return (
    <ActionButton
      {...buttonProps}
      compact
      label={t("action")}
      aria-label={t("actionLabel", { name })}
      busy={updateMutation.isPending}
      onPress={() => restoreAccount().catch(toastFailure)}
    />
  );
}
