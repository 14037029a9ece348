import type { PeriodQuery } from "@homesum/domain/dates/periods.ts";
import { type Report, reportEndpoints } from "@homesum/domain/reports/schemas.ts";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useApi } from "./client.ts";
import { keyOf, type Reading } from "./reading.ts";

/** Includes its `query`, because the previous report stays on screen while the next one loads. */
export type QueriedReport = Report & { query: PeriodQuery };

export function useIncomeExpenseReport(query: PeriodQuery): Reading<QueriedReport> {
  const call = useApi();
  return useQuery({
    queryKey: keyOf(reportEndpoints.incomeExpense, { query }),
    queryFn: async () => ({ ...(await call(reportEndpoints.incomeExpense, { query })), query }),
    placeholderData: keepPreviousData,
  });
}
