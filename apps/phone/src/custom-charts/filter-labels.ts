import { useAccountList } from "@homesum/api-client/accounts.ts";
import { useCategoryList } from "@homesum/api-client/categories.ts";
import type { IdFilter } from "@homesum/domain/charts/filters.ts";
import type { CustomChart } from "@homesum/domain/charts/schemas.ts";
import { useTranslation } from "react-i18next";

const MAX_LISTED_NAME_COUNT = 2;

type FilterName = "accounts" | "categories";

/** Describes each filter of a chart: "All accounts", "Groceries, Travel" or "5 categories". */
export function useFilterLabels({
  accountIds,
  categoryIds,
}: Pick<CustomChart, "accountIds" | "categoryIds">): Record<FilterName, string> {
  const { t } = useTranslation("customCharts", { keyPrefix: "filters" });
  const accounts = useAccountList().data ?? [];
  const categories = useCategoryList().data ?? [];

  function formatFilter(
    filterName: FilterName,
    ids: IdFilter,
    rows: readonly { id: string; name: string }[],
  ): string {
    if (ids === null) return t(`${filterName}.all`);
    if (ids.length > MAX_LISTED_NAME_COUNT) return t(`${filterName}.many`, { count: ids.length });
    const names = rows.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
    return names.join(", ") || t(`${filterName}.none`);
  }

  return {
    accounts: formatFilter("accounts", accountIds, accounts),
    categories: formatFilter("categories", categoryIds, categories),
  };
}
