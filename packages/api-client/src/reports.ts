import type { Grouping } from "@homesum/domain/dates/periods.ts";
import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import { isPreset, resolveRange, type SavedRange } from "@homesum/domain/dates/ranges.ts";
import { type Report, reportEndpoints } from "@homesum/domain/reports/schemas.ts";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useApi } from "./client.ts";
import type { Reading } from "./reading.ts";

export type ReportQuery = { range: SavedRange; grouping: Grouping };

/** Includes its `query`, because the previous report stays on screen while the next one loads. */
export type QueriedReport = Report & { query: ReportQuery };

export function useIncomeExpenseReport(
  query: ReportQuery,
  today: PlainDate,
): Reading<QueriedReport> {
  const call = useApi();

  async function fetchReport(): Promise<QueriedReport> {
    const { from, to } = resolveRange(query.range, today);
    const report = await call(reportEndpoints.incomeExpense, {
      query: { from, to: isPreset(query.range) ? undefined : to, group: query.grouping },
    });
    return { ...report, query };
  }

  return useQuery({
    // The key omits `today`, so that a cached preset is still found offline on a later day.
    queryKey: [reportEndpoints.incomeExpense.path, query],
    queryFn: fetchReport,
    placeholderData: keepPreviousData,
  });
}
