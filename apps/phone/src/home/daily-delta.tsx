import { Touchable } from "@homesum/components/controls/touchable.tsx";
import { ChangeLine } from "@homesum/components/figures/change-line.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { Row } from "@homesum/components/layout/flow.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { Glyph } from "@homesum/components/text/glyph.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import { useColors } from "@homesum/components/theme/colors.ts";
import { RADIUS } from "@homesum/components/theme/metrics.ts";
import { Exact, percentChange } from "@homesum/domain/money/decimal.ts";
import { writePercent } from "@homesum/domain/money/format.ts";
import type { NetWorth } from "@homesum/domain/net-worth/schemas.ts";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SinceYesterdaySheet } from "./since-yesterday-sheet.tsx";

const explain = (): Promise<void> => present(<SinceYesterdaySheet />);

export function DailyDelta({ worth: { total, delta, currency } }: { worth: NetWorth }): ReactNode {
  const { t } = useTranslation("home");
  const { marks, hidden } = useFigureText();
  const colors = useColors();
  const percent = !hidden && percentChange(new Exact(total).minus(delta.total), delta.total);
  const caption = percent
    ? t("percentSinceYesterday", { percent: writePercent(percent, marks) })
    : t("sinceYesterday");
  return (
    <>
      <Touchable onPress={explain} style={styles.line}>
        <ChangeLine change={delta.total} currency={currency} caption={caption} />
      </Touchable>
      <Row wrap gap={10}>
        {(["balance", "fx"] as const).map((part) => (
          <Touchable
            key={part}
            onPress={explain}
            style={[styles.part, { backgroundColor: colors.card }]}
          >
            <Row gap={4}>
              <Caption style={{ flexGrow: 1 }}>{t(part)}</Caption>
              <Glyph icon={CaretRightIcon} size={13} tone="secondary" />
            </Row>
            <Figure
              testID={`delta-${part}`}
              amount={delta[part]}
              currency={currency}
              size="medium"
              signed
              bare
            />
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: -8 },
  part: {
    flexGrow: 1,
    minWidth: "47%",
    maxWidth: "100%",
    gap: 2,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 9,
    borderRadius: RADIUS.button,
  },
});
