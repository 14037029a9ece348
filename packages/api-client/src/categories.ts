import {
  type Category,
  type CategoryUsage,
  categoryEndpoints,
} from "@homesum/domain/categories/schemas.ts";
import { useQueryClient } from "@tanstack/react-query";
import { useApi } from "./client.ts";
import { itemsOf, keyOf, type Reading, useRead } from "./reading.ts";
import { type Saving, useSave, useWrite, type Writing } from "./writing.ts";

export function useCategoryList(): Reading<Category[]> {
  return useRead(categoryEndpoints.list, {}, { select: itemsOf, meta: { offline: "first" } });
}

/** Also updates the cached list, so that a form can select the category before the refetch ends. */
export function useSaveCategory(): Saving<typeof categoryEndpoints>["mutateAsync"] {
  const queryClient = useQueryClient();
  const { mutateAsync } = useSave(categoryEndpoints);
  return async (row) => {
    const saved = await mutateAsync(row);
    queryClient.setQueryData<{ items: Category[] }>(
      keyOf(categoryEndpoints.list, {}),
      (list) => list && { items: [...list.items.filter(({ id }) => id !== saved.id), saved] },
    );
    return saved;
  };
}

/** Bypasses the cache, because a delete confirmation needs the current counts. */
export function useFetchCategoryUsage(): (id: string) => Promise<CategoryUsage> {
  const call = useApi();
  return (id) => call(categoryEndpoints.usage, { id });
}

export function useDeleteCategory(): Writing<typeof categoryEndpoints.remove> {
  return useWrite(categoryEndpoints.remove);
}
