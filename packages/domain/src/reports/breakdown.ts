import type { Category, CategoryKind } from "../categories/schemas.ts";
import { childrenByParent, pathTo } from "../categories/tree.ts";
import { type Exact, ZERO } from "../money/decimal.ts";
import { figureIn } from "../rates/conversion.ts";
import { sortAlphabetically } from "../text/alphabetical.ts";
import type { CategoryLine } from "./schemas.ts";
import { addTo, largestFirst, shareIn } from "./sums.ts";

const UNCATEGORIZED = { categoryId: null, name: "Uncategorized", emoji: "❔", color: "#94a3b8" };

/**
 * One kind's tree, from what each category holds itself (under `null`: the uncategorized).
 * The rounding is shared from `total` downwards, so every level adds up to the one above it.
 */
export function breakDown(
  kind: CategoryKind,
  direct: ReadonlyMap<string | null, Exact>,
  total: Exact,
  { categories, primary }: { categories: readonly Category[]; primary: string },
): CategoryLine[] {
  const byId = new Map(categories.map((category) => [category.id, category]));
  const rolledUp = new Map<Category, Exact>();
  for (const [id, value] of direct) {
    for (const category of pathTo(id, byId)) addTo(rolledUp, category, value);
  }
  // A fixed order settles who takes a tied cent.
  const inUse = categories.filter((category) => rolledUp.has(category));
  const children = childrenByParent(sortAlphabetically(inUse, ({ name }) => name));

  function split(id: string | null, amount: Exact): Pick<CategoryLine, "direct" | "subcategories"> {
    const below = children.get(id) ?? [];
    const parts = new Map([[id, direct.get(id) ?? ZERO]]);
    for (const child of below) parts.set(child.id, rolledUp.get(child) ?? ZERO);
    const shareOf = shareIn(parts, amount, primary);
    const lines = below.map(({ id: categoryId, name, emoji, color }) => ({
      categoryId,
      kind,
      name,
      emoji,
      color,
      amount: figureIn(shareOf(categoryId), primary),
      ...split(categoryId, shareOf(categoryId)),
    }));
    return { direct: figureIn(shareOf(id), primary), subcategories: largestFirst(lines) };
  }

  const { direct: amount, subcategories: topLevel } = split(null, total);
  const uncategorized = { ...UNCATEGORIZED, kind, amount, direct: amount, subcategories: [] };
  return direct.has(null) ? largestFirst([...topLevel, uncategorized]) : topLevel;
}
