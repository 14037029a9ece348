import type { Reading } from "@homesum/api-client/reading.ts";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import type { Report } from "@homesum/domain/reports/schemas.ts";
import type { ReactNode } from "react";
import { EmptyRangeHeader, RangeHeader } from "../date-ranges/range-header.tsx";
import { formatPeriodSpan } from "./format-periods.ts";
import { useNetLabel } from "./net-label.ts";

export function NetHeader({ reportQuery }: { reportQuery: Reading<Report> }): ReactNode {
  const report = reportQuery.data;
  const netLabel = useNetLabel(report?.net);
  if (!report) return <EmptyRangeHeader isLoading={reportQuery.isPending} />;
  return (
    <RangeHeader query={reportQuery} label={netLabel}>
      <Figure size="hero" signed amount={report.net} currency={report.currency} />
      <Caption style={{ paddingVertical: 4 }}>{formatPeriodSpan(report.periods)}</Caption>
    </RangeHeader>
  );
}
