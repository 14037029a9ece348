import { useCategoryList } from "@homesum/api-client/categories.ts";
import type { Category } from "@homesum/domain/categories/schemas.ts";
import { useMemo } from "react";

export function useCategoriesById(): ReadonlyMap<string, Category> {
  const categories = useCategoryList().data;
  return useMemo(
    () => new Map(categories?.map((category) => [category.id, category])),
    [categories],
  );
}
