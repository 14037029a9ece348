import { foldForSearch } from "../text/fold.ts";
import type { Category } from "./schemas.ts";
import { pathTo } from "./tree.ts";

type PathNode = Pick<Category, "id" | "parentId" | "name">;

/** Returns "Work › Software", or an empty string if `categoryId` is null or unknown. */
export function formatCategoryPath(
  categoryId: string | null,
  categoriesById: ReadonlyMap<string, PathNode>,
): string {
  return pathTo(categoryId, categoriesById)
    .map(({ name }) => name)
    .join(" › ");
}

/** Keeps the `categories` whose path contains every word of `searchText`, in their given order. */
export function searchCategories<Node extends PathNode>(
  categories: readonly Node[],
  searchText: string,
  categoriesById: ReadonlyMap<string, PathNode>,
): Node[] {
  const searchTerms = foldForSearch(searchText).split(/\s+/).filter(Boolean);
  if (searchTerms.length === 0) return [...categories];
  return categories.filter(({ id }) => {
    const path = foldForSearch(formatCategoryPath(id, categoriesById));
    return searchTerms.every((term) => path.includes(term));
  });
}
