import { Touchable } from "@homesum/components/controls/touchable.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { Glyph } from "@homesum/components/text/glyph.tsx";
import { useColors } from "@homesum/components/theme/colors.ts";
import { Exact, signOf, sumOf } from "@homesum/domain/money/decimal.ts";
import type { NetWorth } from "@homesum/domain/net-worth/schemas.ts";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HoldingsSheet } from "./holdings-sheet.tsx";

/** Each account's share of the assets. */
export function ShareBar({ accounts }: Pick<NetWorth, "accounts">): ReactNode {
  const { t } = useTranslation("home");
  const { line } = useColors();
  const assets = accounts.flatMap(({ id, color, converted }) =>
    converted && signOf(converted) > 0 ? { id, color, converted } : [],
  );
  const total = sumOf(assets.map(({ converted }) => converted));
  return (
    <Touchable
      aria-label={t("holdings.open")}
      onPress={() => present(<HoldingsSheet />)}
      style={{ marginTop: -8, paddingBottom: 8 }}
    >
      <Row>
        <Row
          gap={2}
          style={{
            flex: 1,
            height: 10,
            borderRadius: 5,
            overflow: "hidden",
            backgroundColor: assets.length > 0 ? undefined : line,
          }}
        >
          {assets.map(({ id, color, converted }) => (
            <View
              key={id}
              testID="share"
              style={{
                flexGrow: new Exact(converted).times(100).div(total).toNumber(),
                minWidth: 2,
                height: "100%",
                backgroundColor: color,
              }}
            />
          ))}
        </Row>
        <Glyph icon={CaretRightIcon} size={14} tone="secondary" />
      </Row>
    </Touchable>
  );
}
