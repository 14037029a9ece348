import type { Queryable } from "@homesum/database/connection.ts";
import { categories } from "@homesum/database/tables/categories.ts";
import { STARTER_CATEGORIES } from "@homesum/domain/categories/starters.ts";

export async function addStarterCategories(db: Queryable, userId: string): Promise<void> {
  await db.insert(categories).values(STARTER_CATEGORIES.map((starter) => ({ ...starter, userId })));
}
