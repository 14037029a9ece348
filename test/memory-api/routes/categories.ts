import { refuseProblems } from "@homesum/domain/api/refusal.ts";
import { answerRepeat } from "@homesum/domain/api/repeated-create.ts";
import {
  categoryProblems,
  defaultLook,
  refuseKindChange,
} from "@homesum/domain/categories/rules.ts";
import { categoryEndpoints } from "@homesum/domain/categories/schemas.ts";
import { withDescendants } from "@homesum/domain/categories/tree.ts";
import { sortAlphabetically } from "@homesum/domain/text/alphabetical.ts";
import { deleteCategories } from "../cascades.ts";
import { defineUserRoute } from "../route.ts";

function getSubtreeIds({ categories }, id) {
  return withDescendants([categories.requireRow(id).id], categories.listRows());
}

function countUsage({ tables }, { id }) {
  const ids = getSubtreeIds(tables, id);
  return {
    subcategories: ids.size - 1,
    transactions: tables.transactions.listRows().filter((row) => ids.has(row.categoryId)).length,
    schedules: tables.schedules.listRows().filter((row) => ids.has(row.template.categoryId)).length,
  };
}

function createCategory({ tables: { categories } }, { body }) {
  if (categories.has(body.id)) return answerRepeat(categories.get(body.id), body);
  refuseProblems(categoryProblems(body, categories.listRows()));
  return categories.saveRow({ ...defaultLook(body, categories.listRows()), ...body });
}

function updateCategory(scope, { id, body }) {
  const { categories } = scope.tables;
  const stored = categories.requireRow(id);
  const updated = { ...stored, ...body };
  refuseKindChange(stored, body, countUsage(scope, { id }));
  refuseProblems(categoryProblems(updated, categories.listRows()));
  return categories.saveRow(updated);
}

export const categoryRoutes = [
  defineUserRoute(categoryEndpoints.list, ({ tables }) => ({
    items: sortAlphabetically(tables.categories.listRows(), ({ name }) => name),
  })),
  defineUserRoute(categoryEndpoints.read, ({ tables }, { id }) => tables.categories.requireRow(id)),
  defineUserRoute(categoryEndpoints.create, createCategory),
  defineUserRoute(categoryEndpoints.update, updateCategory),
  defineUserRoute(categoryEndpoints.remove, ({ tables }, { id }) =>
    deleteCategories(tables, getSubtreeIds(tables, id)),
  ),
  defineUserRoute(categoryEndpoints.usage, countUsage),
];
