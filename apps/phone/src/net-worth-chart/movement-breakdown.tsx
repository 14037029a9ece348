import { Figure } from "@homesum/components/figures/figure.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { emsOfDigits } from "@homesum/components/figures/hero-size.ts";
import { RowsCard } from "@homesum/components/layout/cards.tsx";
import { Section } from "@homesum/components/layout/section.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import { useColors } from "@homesum/components/theme/colors.ts";
import { TYPE } from "@homesum/components/theme/typography.ts";
import { Exact, signOf } from "@homesum/domain/money/decimal.ts";
import type { NetWorthSeries } from "@homesum/domain/net-worth/chart-series.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const PARTS = ["balance", "fx", "added"] as const;
const BAR_TONES = { balance: "accent", fx: "rates", added: "outline" } as const;
const BAR_HEIGHT = 8;

/** The three parts of the change over the range, under their sum. */
export function MovementBreakdown({ series }: { series: NetWorthSeries }): ReactNode {
  const { t } = useTranslation("netWorthChart", { keyPrefix: "movement" });
  const colors = useColors();
  const figureText = useFigureText();
  const { change, currency } = series;
  const maxMagnitude = Exact.max(...PARTS.map((part) => Exact.abs(change[part])));

  // Equal figure columns leave equal tracks, which keeps the bars on one scale.
  const figureWidths = PARTS.map((part) => {
    const text = figureText.amount(change[part], currency, { signed: true, bare: true });
    return emsOfDigits(text) * TYPE.figure.fontSize;
  });

  return (
    <Section
      title={t("title")}
      aside={<Figure testID="movement-total" amount={change.total} currency={currency} signed />}
    >
      <RowsCard>
        {PARTS.map((part) => {
          const magnitude = Exact.abs(change[part]);
          return (
            <View key={part} accessible style={styles.row}>
              <Words variant="control" style={styles.label}>
                {t(part)}
              </Words>
              <View style={styles.value}>
                <View style={styles.track}>
                  {!magnitude.isZero() && (
                    <View
                      style={[
                        styles.bar,
                        { width: `${magnitude.div(maxMagnitude).times(100).toNumber()}%` },
                        { backgroundColor: colors[BAR_TONES[part]] },
                      ]}
                    />
                  )}
                </View>
                <View style={[styles.figure, { minWidth: Math.max(...figureWidths) }]}>
                  <Figure
                    testID={`movement-${part}`}
                    amount={change[part]}
                    currency={currency}
                    tone={part === "added" ? "text" : undefined}
                    align="right"
                    signed
                    bare
                  />
                </View>
              </View>
            </View>
          );
        })}
      </RowsCard>
      {signOf(change.added) !== 0 && <Caption>{t("addedHint")}</Caption>}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    paddingVertical: 10,
  },
  label: { minWidth: 120 },
  value: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: 12, maxWidth: "100%" },
  track: { flexGrow: 1, flexShrink: 1, width: 32 },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  figure: { flexShrink: 1 },
});
