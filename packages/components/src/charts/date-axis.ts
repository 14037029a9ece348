import { AVERAGE_DAYS_PER_PERIOD } from "@homesum/domain/dates/choose-grouping.ts";
import { type Grouping, periodOf } from "@homesum/domain/dates/periods.ts";
import {
  daysBetween,
  type PlainDate,
  shiftDays,
  shiftMonths,
  writeDate,
} from "@homesum/domain/dates/plain-date.ts";
import type { DateRange } from "@homesum/domain/dates/ranges.ts";
import { estimateLabelWidth } from "./label-metrics.ts";
import { clamp, createDateScale } from "./scales.ts";

/** `left` and `width` are the label's box, in points from the left edge of the plot. */
export type DateTick = { date: PlainDate; label: string; left: number; width: number };

type TickInterval = { unit: Grouping; step: number };

const TICK_INTERVALS: TickInterval[] = [
  ...[1, 2, 3, 7, 14].map((step) => ({ unit: "day" as const, step })),
  ...[1, 2, 3, 4, 6].map((step) => ({ unit: "month" as const, step })),
  ...[1, 2, 5, 10, 20, 50].map((step) => ({ unit: "year" as const, step })),
];
const MAX_INTERVAL_COUNT = 7;
/** Below the ratio of February to an average month. */
const MIN_FULL_INTERVAL_RATIO = 0.9;
const LABEL_PADDING = 4;
/** How far a label's box may extend past the chart, into the padding of its card. */
const MAX_OVERHANG = 10;

/**
 * Returns the densest regular ticks for the ascending `dates` whose labels do not overlap.
 * `chartWidth` includes any space to the right of the plot.
 */
export function computeDateTicks(
  dates: readonly PlainDate[],
  grouping: Grouping,
  plotWidth: number,
  chartWidth: number = plotWidth,
): DateTick[] {
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to) return [];
  const getX = createDateScale(dates, plotWidth);

  function createTick(date: PlainDate, unit: Grouping): DateTick {
    const label = formatTickDate(date, unit);
    const width = estimateLabelWidth(label) + LABEL_PADDING;
    const left = clamp(getX(date) - width / 2, -MAX_OVERHANG, chartWidth + MAX_OVERHANG - width);
    return { date, label, left, width };
  }

  for (const interval of TICK_INTERVALS) {
    const unitDays = AVERAGE_DAYS_PER_PERIOD[interval.unit];
    if (unitDays < AVERAGE_DAYS_PER_PERIOD[grouping]) continue;
    const intervalDays = unitDays * interval.step;
    if (daysBetween(from, to) / intervalDays > MAX_INTERVAL_COUNT) continue;
    const tickDates = alignToPoints(listTickDates({ from, to }, interval), dates, grouping);
    const ticks = tickDates
      .filter((date) => date >= from)
      .map((date) => createTick(date, interval.unit));
    // The last period can be only days long, which puts its point next to the previous one.
    if (isLastIntervalPartial(tickDates, intervalDays) && hasOverlap(ticks.slice(-2))) ticks.pop();
    if (ticks.length > 0 && !hasOverlap(ticks)) return ticks;
  }
  return [createTick(to, grouping)];
}

/** Day ticks count back from `to`. Month and year ticks follow the calendar and may precede `from`. */
function listTickDates({ from, to }: DateRange, { unit, step }: TickInterval): PlainDate[] {
  const tickDates: PlainDate[] = [];
  if (unit === "day") {
    for (let date = to; date >= from; date = shiftDays(date, -step)) tickDates.unshift(date);
    return tickDates;
  }
  const year = Number(periodOf(from, "year"));
  const firstDate = `${unit === "year" ? year - (year % step) : year}-01-01` as PlainDate;
  const monthStep = unit === "year" ? step * 12 : step;
  for (let date = firstDate; date <= to; date = shiftMonths(date, monthStep)) tickDates.push(date);
  return tickDates;
}

/** Moves each tick to its period's point, so that 31 December 2025 is not labelled "2026". */
function alignToPoints(
  tickDates: PlainDate[],
  pointDates: readonly PlainDate[],
  grouping: Grouping,
): PlainDate[] {
  if (grouping === "day") return tickDates;
  const pointDateByPeriod = new Map(pointDates.map((date) => [periodOf(date, grouping), date]));
  return tickDates.flatMap((date) => pointDateByPeriod.get(periodOf(date, grouping)) ?? []);
}

function formatTickDate(date: PlainDate, unit: Grouping): string {
  if (unit === "day") return writeDate(date, "d MMM");
  if (unit === "year") return writeDate(date, "yyyy");
  const isJanuary = periodOf(date, "month").endsWith("-01");
  return writeDate(date, isJanuary ? "MMM ’yy" : "MMM");
}

function isLastIntervalPartial(tickDates: readonly PlainDate[], intervalDays: number): boolean {
  const [previousDate, lastDate] = tickDates.slice(-2);
  if (!previousDate || !lastDate) return false;
  return daysBetween(previousDate, lastDate) < intervalDays * MIN_FULL_INTERVAL_RATIO;
}

function hasOverlap(ticks: readonly DateTick[]): boolean {
  return ticks.some((tick, index) => {
    const nextTick = ticks[index + 1];
    return nextTick !== undefined && tick.left + tick.width > nextTick.left;
  });
}
