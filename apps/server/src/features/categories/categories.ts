import { isAnyOf } from "@homesum/database/conditions.ts";
import { onlyRow } from "@homesum/database/connection.ts";
import { ownRow } from "@homesum/database/ownership.ts";
import { categories } from "@homesum/database/tables/categories.ts";
import { schedules } from "@homesum/database/tables/schedules.ts";
import { transactions } from "@homesum/database/tables/transactions.ts";
import { orNotFound, refuseProblems } from "@homesum/domain/api/refusal.ts";
import { answerRepeat } from "@homesum/domain/api/repeated-create.ts";
import {
  categoryProblems,
  defaultLook,
  refuseKindChange,
} from "@homesum/domain/categories/rules.ts";
import type {
  Category,
  CategoryChanges,
  CategoryDraft,
  CategoryUsage,
} from "@homesum/domain/categories/schemas.ts";
import { withDescendants } from "@homesum/domain/categories/tree.ts";
import { sortAlphabetically } from "@homesum/domain/text/alphabetical.ts";
import { and, eq } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { pruneChartFilters } from "../charts/charts.ts";

export async function listCategories({ db, userId }: Scope): Promise<Category[]> {
  const own = await db
    .select()
    .from(categories)
    .where(eq(categories.userId, userId))
    .orderBy(categories.id);
  return sortAlphabetically(own, ({ name }) => name);
}

export async function readCategory({ db, userId }: Scope, id: string): Promise<Category> {
  const [category] = await db
    .select()
    .from(categories)
    .where(ownRow(categories, userId, id));
  return orNotFound(category, "category");
}

export async function createCategory(scope: Scope, draft: CategoryDraft): Promise<Category> {
  const all = await listCategories(scope);
  const stored = all.find((category) => category.id === draft.id);
  if (stored) return answerRepeat(stored, draft);

  refuseProblems(categoryProblems(draft, all));
  const row = { ...defaultLook(draft, all), ...draft, userId: scope.userId };
  return onlyRow(await scope.db.insert(categories).values(row).returning());
}

export async function updateCategory(
  scope: Scope,
  id: string,
  changes: CategoryChanges,
): Promise<Category> {
  const stored = await readCategory(scope, id);
  const changed = { ...stored, ...changes };
  refuseKindChange(stored, changes, await countCategoryUsage(scope, stored));
  refuseProblems(categoryProblems(changed, await listCategories(scope)));
  await scope.db
    .update(categories)
    .set(changed)
    .where(ownRow(categories, scope.userId, id));
  return changed;
}

/** Foreign keys take its descendants with it, and leave their entries uncategorized. */
export async function deleteCategory(scope: Scope, id: string): Promise<void> {
  await readCategory(scope, id);
  await scope.db.delete(categories).where(ownRow(categories, scope.userId, id));
  await pruneChartFilters(scope);
}

export async function countCategoryUsage(scope: Scope, { id }: Category): Promise<CategoryUsage> {
  const { db, userId } = scope;
  const ids = [...withDescendants([id], await listCategories(scope))];
  const countIn = (table: typeof transactions | typeof schedules): Promise<number> =>
    db.$count(table, and(eq(table.userId, userId), isAnyOf(table.categoryId, ids)));
  return {
    subcategories: ids.length - 1,
    transactions: await countIn(transactions),
    schedules: await countIn(schedules),
  };
}
