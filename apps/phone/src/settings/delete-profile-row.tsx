import { useDeleteProfile, useProfile } from "@homesum/api-client/profile.ts";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import { confirmLoss } from "@homesum/components/overlays/confirm.tsx";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../platform/services.ts";
import { forgetSession } from "../session/session.ts";
import { toastFailure } from "../shell/failure-words.ts";
import { SettingRow } from "./setting-row.tsx";

export function DeleteProfileRow(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "deleteProfile" });
  const services = useServices();
  const isPro = useProfile().data?.isPro;
  const deletion = useDeleteProfile();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmLoss({
      title: t("question"),
      message: isPro ? `${t("consequences")}\n\n${t("subscription")}` : t("consequences"),
      confirm: t("confirm"),
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync({});
    await forgetSession(services);
    showToast(t("deleted"));
  }

  return (
    <SettingRow
      icon={TrashIcon}
      trailingIcon={null}
      tone="loss"
      title={t("title")}
      isPending={deletion.isPending}
      onPress={() => confirmDeletion().catch(toastFailure)}
    />
  );
}
