import type { QueriedReport } from "@homesum/api-client/reports.ts";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { CardSlice } from "@homesum/components/layout/cards.tsx";
import { Section } from "@homesum/components/layout/section.tsx";
import { CATEGORY_KINDS } from "@homesum/domain/categories/schemas.ts";
import type { Exact } from "@homesum/domain/money/decimal.ts";
import { addPercentages } from "@homesum/domain/reports/presentation.ts";
import type { CategoryLine } from "@homesum/domain/reports/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getCategoryName } from "./category-name.ts";
import { openCategoryReport } from "./category-report-route.ts";
import { ShareRow } from "./share-row.tsx";

/** `isFirst` and `isLast` are relative to the lines of the same kind. */
type BreakdownItem = { line: CategoryLine & { percent: Exact }; isFirst: boolean; isLast: boolean };

export function buildBreakdownItems(lines: readonly CategoryLine[]): BreakdownItem[] {
  return CATEGORY_KINDS.flatMap((kind) => {
    const linesOfKind = addPercentages(lines.filter((line) => line.kind === kind));
    return linesOfKind.map((line, index) => ({
      line,
      isFirst: index === 0,
      isLast: index === linesOfKind.length - 1,
    }));
  });
}

type BreakdownRowProps = BreakdownItem & { report: QueriedReport };

export function BreakdownRow({ line, isFirst, isLast, report }: BreakdownRowProps): ReactNode {
  const { t } = useTranslation("reports");
  return (
    <>
      {isFirst && (
        <View style={{ paddingTop: 16, paddingBottom: 8 }}>
          <Section
            title={t(`breakdown.${line.kind}`)}
            aside={<Figure amount={report[line.kind]} currency={report.currency} />}
          />
        </View>
      )}
      <CardSlice first={isFirst} last={isLast}>
        <ShareRow
          title={getCategoryName(line)}
          line={line}
          currency={report.currency}
          onPress={() => openCategoryReport(line, report.query)}
        />
      </CardSlice>
    </>
  );
}
