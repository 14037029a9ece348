import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import { router } from "expo-router";
import { ArrowsLeftRightIcon } from "phosphor-react-native/src/icons/ArrowsLeftRight";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { ScalesIcon } from "phosphor-react-native/src/icons/Scales";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SetBalanceSheet } from "./set-balance-sheet.tsx";

export function AccountShortcuts({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation("accounts");
  const newTransactionPath = `/transactions/new?accountId=${account.id}`;
  return (
    <Row wrap>
      <ActionButton
        compact
        icon={ScalesIcon}
        label={t("setBalance.title")}
        onPress={() => present(<SetBalanceSheet account={account} />)}
      />
      <ActionButton
        compact
        look="soft"
        icon={PlusIcon}
        label={t("detail.add")}
        aria-label={t("detail.addLabel")}
        onPress={() => router.navigate(newTransactionPath)}
      />
      <ActionButton
        compact
        look="soft"
        icon={ArrowsLeftRightIcon}
        label={t("detail.transfer")}
        onPress={() => router.navigate(`${newTransactionPath}&type=transfer`)}
      />
    </Row>
  );
}
