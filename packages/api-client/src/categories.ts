import { type Category, categoryEndpoints } from "@homesum/domain/categories/schemas.ts";
import { itemsOf, type Reading, useRead } from "./reading.ts";

export function useCategoryList(): Reading<Category[]> {
  return useRead(categoryEndpoints.list, {}, { select: itemsOf, meta: { offline: "first" } });
}
