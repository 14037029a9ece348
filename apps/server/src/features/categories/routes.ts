import { categoryEndpoints } from "@homesum/domain/categories/schemas.ts";
import { userRoute } from "../../http/route.ts";
import {
  countCategoryUsage,
  createCategory,
  deleteCategory,
  listCategories,
  readCategory,
  updateCategory,
} from "./categories.ts";

export const categoryRoutes = [
  userRoute(categoryEndpoints.list, async (scope) => ({ items: await listCategories(scope) })),
  userRoute(categoryEndpoints.read, (scope, { id }) => readCategory(scope, id)),
  userRoute(categoryEndpoints.create, (scope, { body }) => createCategory(scope, body)),
  userRoute(categoryEndpoints.update, (scope, { id, body }) => updateCategory(scope, id, body)),
  userRoute(categoryEndpoints.remove, (scope, { id }) => deleteCategory(scope, id)),
  userRoute(categoryEndpoints.usage, async (scope, { id }) =>
    countCategoryUsage(scope, await readCategory(scope, id)),
  ),
];
