import { confirmLoss } from "@homesum/components/overlays/confirm.tsx";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSignOut } from "../session/sign-out.ts";
import { SettingRow } from "./setting-row.tsx";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "signOut" });
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    if (await confirmLoss(t("confirmation", { returnObjects: true }))) await signOut();
  }

  return (
    <SettingRow
      icon={SignOutIcon}
      trailingIcon={null}
      title={t("title")}
      onPress={confirmSignOut}
    />
  );
}
