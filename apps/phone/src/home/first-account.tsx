import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { PALETTE } from "@homesum/domain/accounts/looks.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAddAccount } from "../accounts/add-account.tsx";

export function FirstAccount(): ReactNode {
  const { t } = useTranslation("home", { keyPrefix: "empty" });
  const picture = (
    <Row gap={10}>
      <View style={{ transform: [{ rotate: "-8deg" }] }}>
        <Tile emoji="🏦" color={PALETTE[2]} size={58} />
      </View>
      <Tile emoji="💵" color={PALETTE[0]} size={72} />
      <View style={{ transform: [{ rotate: "8deg" }] }}>
        <Tile emoji="🔐" color={PALETTE[5]} size={58} />
      </View>
    </Row>
  );
  return (
    <BlankState
      picture={picture}
      title={t("title")}
      message={t("message")}
      action={{ label: t("action"), onPress: useAddAccount() }}
    />
  );
}
