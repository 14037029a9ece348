import {
  type ChartData,
  type CustomChart,
  chartEndpoints,
} from "@homesum/domain/charts/schemas.ts";
import { itemsOf, type Reading, useRead } from "./reading.ts";
import { type Saving, useSave, useWrite, type Writing } from "./writing.ts";

export function useChartList(): Reading<CustomChart[]> {
  return useRead(chartEndpoints.list, {}, { select: itemsOf });
}

export function useChartData(id: string): Reading<ChartData> {
  return useRead(chartEndpoints.data, { id });
}

export function useSaveChart(): Saving<typeof chartEndpoints> {
  return useSave(chartEndpoints);
}

export function useDeleteChart(): Writing<typeof chartEndpoints.remove> {
  return useWrite(chartEndpoints.remove);
}
