import type { ReactNode } from "react";
import { ChartFrame, type ChartProps } from "./chart-frame.tsx";
import { computeLineLayout } from "./line-layout.ts";
import { SeriesLine } from "./series-line.tsx";

/** Amounts over time, which touch, mouse, keyboard and screen readers can scrub. */
export function LineChart(props: ChartProps): ReactNode {
  return (
    <ChartFrame
      {...props}
      computeLayout={computeLineLayout}
      renderSeries={(layout) =>
        layout.series.map((series) => (
          <SeriesLine key={series.label} series={series} plotWidth={layout.plotWidth} />
        ))
      }
    />
  );
}
