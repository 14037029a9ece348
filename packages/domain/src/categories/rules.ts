import { leastUsedColor } from "../accounts/looks.ts";
import { conflict, type FieldProblems, orNotFound } from "../api/refusal.ts";
import type { Category, CategoryChanges, CategoryDraft, CategoryUsage } from "./schemas.ts";
import { levelsBelow, pathTo } from "./tree.ts";

export const DEEPEST_LEVEL = 8;

const PLAIN_EMOJI = "🏷️";

/** Whether a new or changed category may stand under its parent. `all` are its owner's. */
export function categoryProblems(
  { id, parentId, kind }: Pick<CategoryDraft, "id" | "parentId" | "kind">,
  all: readonly Category[],
): FieldProblems {
  if (parentId === null) return {};
  const above = pathTo(parentId, new Map(all.map((category) => [category.id, category])));
  if (orNotFound(above.at(-1), "category").kind !== kind) {
    return { parentId: `Choose an ${kind} category as the parent.` };
  }
  if (above.some((category) => category.id === id)) {
    return { parentId: "A category cannot move under itself or one of its subcategories." };
  }
  const deepest = above.length + 1 + (id ? levelsBelow(id, all) : 0);
  return deepest > DEEPEST_LEVEL
    ? { parentId: `Categories nest at most ${DEEPEST_LEVEL} deep. Choose a parent higher up.` }
    : {};
}

export function refuseKindChange(
  stored: Category,
  { kind = stored.kind }: CategoryChanges,
  usage: CategoryUsage,
): void {
  if (kind === stored.kind || usage.subcategories + usage.transactions + usage.schedules === 0)
    return;
  throw conflict(
    "kind_locked",
    "The kind cannot change once a category has a subcategory, a transaction or a schedule.",
    "kind",
  );
}

/** A subcategory starts out looking like its parent. */
export function defaultLook(
  { parentId, kind }: Pick<CategoryDraft, "parentId" | "kind">,
  all: readonly Category[],
): Pick<Category, "emoji" | "color"> {
  const parent = all.find((category) => category.id === parentId);
  if (parent) return { emoji: parent.emoji, color: parent.color };
  const siblings = all.filter((category) => !category.parentId && category.kind === kind);
  return { emoji: PLAIN_EMOJI, color: leastUsedColor(siblings.map(({ color }) => color)) };
}
