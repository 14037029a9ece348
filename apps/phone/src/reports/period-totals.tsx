import { SeriesSwatch } from "@homesum/components/charts/series-swatch.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { Column, Row } from "@homesum/components/layout/flow.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import type { CategoryKind } from "@homesum/domain/categories/schemas.ts";
import type { Report } from "@homesum/domain/reports/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNetLabel } from "./net-label.ts";
import { TONE_BY_KIND } from "./period-series.ts";

type PeriodTotalsProps = {
  title: string;
  totals: Pick<Report, "income" | "expense" | "net">;
  kinds: readonly CategoryKind[];
  currency: string;
};

/** The legend of a period chart, with exact amounts. The net row needs both `kinds`. */
export function PeriodTotals({ title, totals, kinds, currency }: PeriodTotalsProps): ReactNode {
  const { t } = useTranslation("reports");
  const netLabel = useNetLabel(totals.net);
  return (
    <Column gap={6} testID="period-totals">
      <Words variant="overline" tone="secondary">
        {title}
      </Words>
      {kinds.map((kind) => (
        <Row key={kind} spread accessible>
          <Row>
            <SeriesSwatch tone={TONE_BY_KIND[kind]} variant="solid" />
            <Words>{t(`kinds.${kind}`)}</Words>
          </Row>
          <Figure amount={totals[kind]} currency={currency} />
        </Row>
      ))}
      {kinds.length > 1 && (
        <Row spread accessible>
          <Words variant="strong">{netLabel}</Words>
          <Figure amount={totals.net} currency={currency} signed />
        </Row>
      )}
    </Column>
  );
}
