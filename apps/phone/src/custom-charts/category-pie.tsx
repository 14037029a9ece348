import { PieChart } from "@homesum/components/charts/pie-chart.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { Row } from "@homesum/components/layout/flow.tsx";
import { Section } from "@homesum/components/layout/section.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import type { Pie } from "@homesum/domain/charts/schemas.ts";
import { writePercent } from "@homesum/domain/money/format.ts";
import { addPercentages, PERCENT_DECIMALS } from "@homesum/domain/reports/presentation.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getCategoryName } from "../reports/category-name.ts";

export function CategoryPie({ pie, currency }: { pie: Pie; currency: string }): ReactNode {
  const { t } = useTranslation(["customCharts", "reports"]);
  const figureText = useFigureText();
  const kind = t(`reports:kinds.${pie.kind}`);
  const slices = addPercentages(pie.slices).map((slice) => {
    const name = slice.isOther ? t("pie.other") : getCategoryName(slice);
    const amount = figureText.amount(slice.amount, currency);
    const percentText = writePercent(slice.percent, figureText.marks, PERCENT_DECIMALS, false);
    return {
      ...slice,
      legendText: `${slice.emoji} ${name}`,
      percent: slice.percent.toNumber(),
      percentText,
      centerText: `${slice.emoji}\n${percentText}`,
      description: t("pie.slice", { name, amount, percent: percentText }),
    };
  });
  const summary = t("pie.summary", {
    kind,
    total: figureText.amount(pie.total, currency),
    largest: slices[0]?.description,
  });

  return (
    <Section title={kind} aside={<Figure amount={pie.total} currency={currency} size="medium" />}>
      <PieChart summary={summary} slices={slices} />
      {slices.map(({ categoryId, legendText, color, amount, percentText }) => (
        <Row key={categoryId ?? legendText} spread accessible testID="pie-legend-row">
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <View style={styles.name}>
            <Words>{legendText}</Words>
          </View>
          <Row wrap style={styles.figures}>
            <Figure amount={amount} currency={currency} bare />
            <Caption align="right" style={styles.percent}>
              {percentText}
            </Caption>
          </Row>
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 4 },
  name: { flexGrow: 1, flexBasis: "40%" },
  figures: { marginLeft: "auto", maxWidth: "100%", justifyContent: "flex-end", rowGap: 0 },
  percent: { minWidth: 44 },
});
