import { useCategoryList, useSaveCategory } from "@homesum/api-client/categories.ts";
import { parseOrRefuse, refuseProblems } from "@homesum/domain/api/refusal.ts";
import { categoryProblems, defaultLook } from "@homesum/domain/categories/rules.ts";
import { type Category, categoryDraftSchema } from "@homesum/domain/categories/schemas.ts";
import { useRowId } from "../forms/row-id.ts";
import { type Editor, useEditor } from "../forms/use-editor.ts";

type CategoryValues = Pick<Category, "name" | "parentId" | "emoji" | "color">;

/** A stored category, or the initial values of a new one. */
export type InitialCategory =
  Category | (Pick<Category, "kind"> & Partial<Pick<Category, "name" | "parentId">>);

type CategoryForm = Editor<CategoryValues> & {
  id: string;
  changeParent: (parentId: string | null) => void;
};

export function useCategoryForm(
  initial: InitialCategory,
  onSaved: (categoryId: string) => void,
): CategoryForm {
  const stored = "id" in initial ? initial : undefined;
  const id = useRowId(stored);
  const categories = useCategoryList().data ?? [];
  const saveCategory = useSaveCategory();
  const { kind, name = "", parentId = null } = initial;
  const { emoji, color } = stored ?? defaultLook({ kind, parentId }, categories);

  const editor = useEditor({
    initial: { name, parentId, emoji, color },
    read(values) {
      const draft = { ...parseOrRefuse(categoryDraftSchema, { ...values, kind }), id };
      refuseProblems(categoryProblems(draft, categories));
      return draft;
    },
    save: (draft) => saveCategory({ isNew: !stored, draft }).then(() => onSaved(id)),
  });

  /** A new category inherits the parent's emoji and color, unless the user has changed either. */
  function changeParent(nextParentId: string | null): void {
    const { values } = editor;
    const defaults = defaultLook({ kind, parentId: values.parentId }, categories);
    const hasDefaults = values.emoji === defaults.emoji && values.color === defaults.color;
    editor.change({
      parentId: nextParentId,
      ...(!stored && hasDefaults && defaultLook({ kind, parentId: nextParentId }, categories)),
    });
  }

  return { ...editor, id, changeParent };
}
