import { useFetchAccountUsage } from "@homesum/api-client/accounts.ts";
import { useNetWorth } from "@homesum/api-client/net-worth.ts";
import { IconAction } from "@homesum/components/controls/icon-action.tsx";
import { SlowSpinner } from "@homesum/components/feedback/slow-spinner.tsx";
import { TopBar } from "@homesum/components/layout/top-bar.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import type { Account, AccountUsage } from "@homesum/domain/accounts/schemas.ts";
import { useIsMutating } from "@tanstack/react-query";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { toastFailure } from "../shell/failure-words.ts";
import { goBack } from "../shell/go-back.ts";
import { AccountEditor } from "./account-editor.tsx";
import { AccountMenuSheet } from "./account-menu-sheet.tsx";
import { useConfirmArchive } from "./confirm-archive.tsx";
import { useConfirmDelete } from "./confirm-delete.ts";

export function AccountTopBar({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation("accounts", { keyPrefix: "detail" });
  const fetchAccountUsage = useFetchAccountUsage();
  const confirmArchive = useConfirmArchive(account);
  const confirmDelete = useConfirmDelete(account);
  const [isFetchingUsage, setFetchingUsage] = useState(false);
  const isMutating = useIsMutating() > 0;
  const isFetchingBalance = useNetWorth().isFetching;

  function fetchUsage(): Promise<AccountUsage> {
    setFetchingUsage(true);
    return fetchAccountUsage(account.id).finally(() => setFetchingUsage(false));
  }

  function openMenu(): void {
    void present(
      <AccountMenuSheet
        account={account}
        onArchive={() => fetchUsage().then(confirmArchive).catch(toastFailure)}
        onDelete={() => fetchUsage().then(confirmDelete).catch(toastFailure)}
      />,
    );
  }

  return (
    <TopBar scrolledTitle={account.name} onLeave={goBack}>
      {(isFetchingUsage || isMutating || isFetchingBalance) && <SlowSpinner size={18} />}
      <IconAction
        icon={PencilSimpleIcon}
        label={t("edit")}
        onPress={() => present(<AccountEditor account={account} />)}
      />
      <IconAction
        icon={DotsThreeIcon}
        label={t("more")}
        disabled={isFetchingUsage}
        onPress={openMenu}
      />
    </TopBar>
  );
}
