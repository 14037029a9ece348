import { Bone } from "@homesum/components/feedback/skeleton.tsx";
import { Figure } from "@homesum/components/figures/figure.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import type { Report } from "@homesum/domain/reports/schemas.ts";
import type { ReactNode } from "react";
import { formatPeriodSpan } from "./format-period-span.ts";
import { useNetLabel } from "./net-label.ts";

export function NetHeader({ report }: { report: Report | undefined }): ReactNode {
  const netLabel = useNetLabel(report?.net);
  return (
    <>
      {report ? (
        <Figure size="hero" signed amount={report.net} currency={report.currency} />
      ) : (
        <Bone width="65%" height={56} />
      )}
      <Row wrap style={{ rowGap: 0, minHeight: 24 }}>
        <Words variant="strong">{netLabel}</Words>
        <Caption>{formatPeriodSpan(report?.periods ?? [])}</Caption>
      </Row>
    </>
  );
}
