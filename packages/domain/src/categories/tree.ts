import { sortAlphabetically } from "../text/alphabetical.ts";
import type { Category } from "./schemas.ts";

type TreeNode = Pick<Category, "id" | "parentId">;

/** The given ids and those of all categories below them, each once. */
export function withDescendants(ids: Iterable<string>, all: readonly TreeNode[]): Set<string> {
  const children = childrenByParent(all);
  const found = new Set(ids);
  for (const id of found) {
    for (const child of children.get(id) ?? []) found.add(child.id);
  }
  return found;
}

/** The top level is under `null`. */
export function childrenByParent<Node extends TreeNode>(
  all: readonly Node[],
): Map<string | null, Node[]> {
  const children = new Map<string | null, Node[]>();
  for (const node of all) {
    const siblings = children.get(node.parentId);
    if (siblings) siblings.push(node);
    else children.set(node.parentId, [node]);
  }
  return children;
}

/** From the top level down to the category itself. */
export function pathTo<Node extends TreeNode>(
  id: string | null,
  byId: ReadonlyMap<string, Node>,
): Node[] {
  const node = id === null ? undefined : byId.get(id);
  return node ? [...pathTo(node.parentId, byId), node] : [];
}

/** 0 for a category with no subcategories. */
export function levelsBelow(id: string, all: readonly TreeNode[]): number {
  const children = childrenByParent(all);
  const below = (parentId: string): number =>
    (children.get(parentId) ?? []).reduce((most, child) => Math.max(most, 1 + below(child.id)), 0);
  return below(id);
}

/** `depth` is 0 for a top-level category. */
export type CategoryTreeRow = { category: Category; parent: Category | null; depth: number };

/** Lists `categories` in depth-first order, with siblings sorted alphabetically. */
export function flattenCategoryTree(categories: readonly Category[]): CategoryTreeRow[] {
  const children = childrenByParent(sortAlphabetically(categories, ({ name }) => name));
  const listRows = (parent: Category | null, depth: number): CategoryTreeRow[] =>
    (children.get(parent?.id ?? null) ?? []).flatMap((category) => [
      { category, parent, depth },
      ...listRows(category, depth + 1),
    ]);
  return listRows(null, 0);
}
