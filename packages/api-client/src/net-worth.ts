import type { Grouping } from "@homesum/domain/dates/periods.ts";
import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import type { SavedRange } from "@homesum/domain/dates/ranges.ts";
import { buildHistoryQuery } from "@homesum/domain/net-worth/chart-query.ts";
import {
  buildNetWorthSeries,
  type NetWorthSeries,
} from "@homesum/domain/net-worth/chart-series.ts";
import {
  type HistoryQuery,
  type NetWorth,
  netWorthEndpoints,
} from "@homesum/domain/net-worth/schemas.ts";
import { keepPreviousData, type QueryKey, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { type CallApi, useApi } from "./client.ts";
import { type Reading, useRead } from "./reading.ts";

export function useNetWorth(): Reading<NetWorth> {
  return useRead(netWorthEndpoints.today, {}, { meta: { offline: "first" } });
}

/** While a new `range` or `grouping` loads, `data` is the previous series as a placeholder. */
export function useNetWorthSeries(
  range: SavedRange,
  grouping: Grouping,
  today: PlainDate,
): Reading<NetWorthSeries> {
  const call = useApi();
  return useQuery({
    ...buildSeriesOptions(call, range, grouping, today),
    placeholderData: keepPreviousData,
  });
}

/** The returned function does nothing for a series that is still fresh. */
export function usePrefetchNetWorthSeries(
  today: PlainDate,
): (range: SavedRange, grouping: Grouping) => Promise<void> {
  const call = useApi();
  const client = useQueryClient();
  return useCallback(
    (range, grouping) => client.prefetchQuery(buildSeriesOptions(call, range, grouping, today)),
    [call, client, today],
  );
}

function buildSeriesOptions(
  call: CallApi,
  range: SavedRange,
  grouping: Grouping,
  today: PlainDate,
): { queryKey: QueryKey; queryFn: () => Promise<NetWorthSeries> } {
  return {
    // The key omits `today`, so that a cached preset is still found offline on a later day.
    // The daily catch-up invalidates the query when the date changes.
    queryKey: [netWorthEndpoints.history.path, { range, grouping }],
    queryFn: () => fetchSeries(call, buildHistoryQuery(range, grouping, today)),
  };
}

async function fetchSeries(call: CallApi, query: HistoryQuery): Promise<NetWorthSeries> {
  const history = await call(netWorthEndpoints.history, { query });
  return buildNetWorthSeries(history, query.group);
}
