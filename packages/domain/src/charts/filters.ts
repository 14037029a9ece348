import { orNotFound } from "../api/refusal.ts";
import type { PlainDate } from "../dates/plain-date.ts";
import { resolveRange } from "../dates/ranges.ts";
import { type Selection, selectDays } from "../reports/selection.ts";
import type { EntryContext } from "../transactions/rules.ts";
import type { CustomChart } from "./schemas.ts";

type Filters = Pick<CustomChart, "accountIds" | "categoryIds">;
type Owned = Pick<EntryContext, "accounts" | "categories">;

/** Null matches every id, and an empty list matches none. */
export type IdFilter = string[] | null;

/** Adds or removes `id`. Removing the last id resets the filter to null. */
export function toggleFilterId(ids: IdFilter, id: string): IdFilter {
  if (!ids?.includes(id)) return [...(ids ?? []), id];
  return ids.length > 1 ? ids.filter((otherId) => otherId !== id) : null;
}

export function refuseUnknownIds(filters: Partial<Filters>, owned: Owned): void {
  for (const id of filters.accountIds ?? []) orNotFound(owned.accounts.get(id), "account");
  for (const id of filters.categoryIds ?? []) orNotFound(owned.categories.get(id), "category");
}

/** A filter that loses its last id stays a list, so it never turns into "all". */
export function withoutDeleted({ accountIds, categoryIds }: Filters, owned: Owned): Filters {
  return {
    accountIds: accountIds?.filter((id) => owned.accounts.has(id)) ?? null,
    categoryIds: categoryIds?.filter((id) => owned.categories.has(id)) ?? null,
  };
}

export function selectForChart(chart: CustomChart, today: PlainDate): Selection {
  const { range, grouping, accountIds, categoryIds } = chart;
  const days = selectDays({ ...resolveRange(range, today), group: grouping }, today);
  return { ...days, accountIds, categoryIds };
}
