import { SeriesSwatch } from "@homesum/components/charts/series-swatch.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { Column, Row } from "@homesum/components/layout/flow.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import type { Report } from "@homesum/domain/reports/schemas.ts";
import type { ReactNode } from "react";
import { useNetLabel } from "./net-label.ts";
import type { KindSeries } from "./period-series.ts";

type PeriodTotalsProps = {
  title: string;
  totals: Pick<Report, "income" | "expense" | "net">;
  series: readonly KindSeries[];
  currency: string;
};

/** The legend of a period chart, with exact amounts. The net row needs a series of each kind. */
export function PeriodTotals({ title, totals, series, currency }: PeriodTotalsProps): ReactNode {
  const netLabel = useNetLabel(totals.net);
  return (
    <Column gap={6} testID="period-totals">
      <Words variant="overline" tone="secondary">
        {title}
      </Words>
      {series.map(({ kind, label, tone, variant }) => (
        <Row key={kind} spread accessible>
          <Row>
            <SeriesSwatch tone={tone} variant={variant} />
            <Words>{label}</Words>
          </Row>
          <Figure amount={totals[kind]} currency={currency} />
        </Row>
      ))}
      {series.length > 1 && (
        <Row spread accessible>
          <Words variant="strong">{netLabel}</Words>
          <Figure amount={totals.net} currency={currency} signed />
        </Row>
      )}
    </Column>
  );
}
