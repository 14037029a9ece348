import { IconAction } from "@homesum/components/controls/icon-action.tsx";
import { SearchBox } from "@homesum/components/controls/search-box.tsx";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import { GUTTER } from "@homesum/components/theme/metrics.ts";
import { router } from "expo-router";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { ReceiptIcon } from "phosphor-react-native/src/icons/Receipt";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { goBack } from "../shell/go-back.ts";
import { useDebouncedValue } from "./debounced-value.ts";
import { TransactionListScreen } from "./transaction-list-screen.tsx";

const DEBOUNCE_MS = 250;

/** Lists all transactions while the search text is empty. */
export function SearchScreen(): ReactNode {
  const { t } = useTranslation(["transactionList", "components"]);
  const [inputText, setInputText] = useState("");
  const searchText = useDebouncedValue(inputText.trim(), DEBOUNCE_MS);

  const searchBar = (
    <Row gap={4} style={styles.searchBar}>
      <IconAction icon={CaretLeftIcon} label={t("components:back")} onPress={goBack} />
      <View style={styles.searchBox}>
        <SearchBox autoFocus label={t("search.label")} value={inputText} onChange={setInputText} />
      </View>
    </Row>
  );
  const emptyState = searchText ? (
    <BlankState
      icon={MagnifyingGlassIcon}
      title={t("search.noMatch.title")}
      message={t("search.noMatch.message", { searchText })}
      action={{ label: t("search.noMatch.action"), look: "soft", onPress: () => setInputText("") }}
    />
  ) : (
    <BlankState
      icon={ReceiptIcon}
      title={t("search.empty.title")}
      message={t("search.empty.message")}
      action={{
        label: t("search.empty.action"),
        onPress: () => router.navigate("/transactions/new"),
      }}
    />
  );

  return (
    <TransactionListScreen
      filter={{ q: searchText || undefined }}
      bar={searchBar}
      header={<Caption>{t("search.hint")}</Caption>}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingLeft: 8, paddingRight: GUTTER, paddingVertical: 8 },
  searchBox: { flex: 1 },
});
