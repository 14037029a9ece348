import type { ReactNode } from "react";
import { computeBarLayout } from "./bar-layout.ts";
import { ChartFrame, type ChartProps } from "./chart-frame.tsx";
import { SeriesBars } from "./series-bars.tsx";

/** Non-negative amounts by period, with the axes and scrubbing of `LineChart`. */
export function BarChart(props: ChartProps): ReactNode {
  return (
    <ChartFrame
      {...props}
      computeLayout={computeBarLayout}
      renderSeries={(layout) => <SeriesBars layout={layout} />}
    />
  );
}
