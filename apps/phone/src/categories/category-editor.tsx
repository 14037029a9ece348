import { SelectBox } from "@homesum/components/controls/select-box.tsx";
import { TextBox } from "@homesum/components/controls/text-box.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { LookFields } from "@homesum/components/looks/look-fields.tsx";
import { present, useOverlay } from "@homesum/components/overlays/overlay-stack.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { formatCategoryPath } from "@homesum/domain/categories/path.ts";
import type { CategoryKind } from "@homesum/domain/categories/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SaveButton } from "../forms/save-button.tsx";
import { useCategoriesById } from "./categories-by-id.ts";
import { type InitialCategory, useCategoryForm } from "./category-form.ts";
import { DeleteCategoryButton } from "./delete-category-button.tsx";
import { ParentPickerSheet } from "./parent-picker-sheet.tsx";

const SUGGESTED_EMOJI: Record<CategoryKind, string[]> = {
  expense: ["🏷️", "☕", "🧰", "🎓", "🎁", "🧾"],
  income: ["🏷️", "💼", "🧾", "📈", "🎁", "🏠"],
};

type CategoryEditorProps = { initial: InitialCategory; onSaved?: (categoryId: string) => void };

export function CategoryEditor({ initial, onSaved }: CategoryEditorProps): ReactNode {
  const { t } = useTranslation("categories");
  const { dismiss } = useOverlay();
  const categoriesById = useCategoriesById();
  const form = useCategoryForm(initial, (categoryId) => {
    dismiss();
    onSaved?.(categoryId);
  });
  const { parentId, emoji, color } = form.values;

  function pickParent(): void {
    const child = { id: form.id, kind: initial.kind, parentId };
    void present(<ParentPickerSheet child={child} onPick={form.changeParent} />);
  }

  return (
    <Sheet
      title={t("id" in initial ? "editor.edit" : `editor.new.${initial.kind}`)}
      unsaved={form.isDirty}
      footer={<SaveButton editor={form} label={t("editor.save")} />}
    >
      <Row gap={12} style={{ alignItems: "flex-start" }}>
        <Tile emoji={emoji} color={color} size={58} />
        <View style={{ flex: 1 }}>
          <TextBox label={t("editor.name")} {...form.field("name")} />
        </View>
      </Row>
      <SelectBox
        label={t("editor.parent")}
        text={formatCategoryPath(parentId, categoriesById) || t("editor.noParent")}
        error={form.field("parentId").error}
        onPress={pickParent}
      />
      <LookFields
        emoji={emoji}
        color={color}
        suggestions={SUGGESTED_EMOJI[initial.kind]}
        onChange={form.change}
      />
      {"id" in initial && <DeleteCategoryButton category={initial} onDeleted={dismiss} />}
    </Sheet>
  );
}
