import { useAccountList } from "@homesum/api-client/accounts.ts";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { RowsCard } from "@homesum/components/layout/cards.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { ListRow } from "@homesum/components/layout/list-row.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { TopBar } from "@homesum/components/layout/top-bar.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import { router } from "expo-router";
import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { goBack } from "../shell/go-back.ts";
import { Loaded } from "../shell/loaded.tsx";
import { useRefresh } from "../shell/refresh.ts";
import { RestoreButton } from "./restore-button.tsx";

export function ArchivedAccountsScreen(): ReactNode {
  const { t } = useTranslation("accounts", { keyPrefix: "archivedList" });
  return (
    <Screen bar={<TopBar title={t("title")} onLeave={goBack} />} onRefresh={useRefresh()}>
      <Loaded reading={useAccountList()}>
        {(accounts) => <ArchivedList accounts={accounts.filter(({ archived }) => archived)} />}
      </Loaded>
    </Screen>
  );
}

function ArchivedList({ accounts }: { accounts: Account[] }): ReactNode {
  const { t } = useTranslation("accounts");
  if (accounts.length === 0) {
    return (
      <BlankState
        icon={ArchiveIcon}
        title={t("archivedList.empty.title")}
        message={t("archivedList.empty.message")}
        action={{ label: t("archivedList.empty.action"), onPress: () => router.dismissTo("/") }}
      />
    );
  }
  return (
    <>
      <RowsCard>
        {accounts.map((account) => (
          <Row key={account.id} spread>
            <View style={styles.link}>
              <ListRow
                testID="archived-account"
                leading={<Tile emoji={account.emoji} color={account.color} />}
                title={account.name}
                subtitle={t("detail.kindAndCurrency", {
                  kind: t(`kinds.${account.kind}`),
                  currency: account.currency,
                })}
                onPress={() => router.navigate(`/accounts/${account.id}`)}
              />
            </View>
            <RestoreButton account={account} look="soft" style={styles.restoreButton} />
          </Row>
        ))}
      </RowsCard>
      <Caption>{t("archivedList.explanation")}</Caption>
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, flexBasis: "60%" },
  restoreButton: { marginLeft: "auto", marginVertical: 8 },
});
