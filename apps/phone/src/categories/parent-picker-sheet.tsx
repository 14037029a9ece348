import { useCategoryList } from "@homesum/api-client/categories.ts";
import { usePickAndDismiss } from "@homesum/components/overlays/overlay-stack.tsx";
import type { Category } from "@homesum/domain/categories/schemas.ts";
import { withDescendants } from "@homesum/domain/categories/tree.ts";
import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategorySearchSheet } from "./category-search-sheet.tsx";

type ParentPickerSheetProps = {
  child: Pick<Category, "id" | "kind" | "parentId">;
  onPick: (parentId: string | null) => void;
};

export function ParentPickerSheet({ child, onPick }: ParentPickerSheetProps): ReactNode {
  const { t } = useTranslation("categories");
  const pickParent = usePickAndDismiss(onPick);
  const subtreeIds = withDescendants([child.id], useCategoryList().data ?? []);
  return (
    <CategorySearchSheet
      title={t("editor.parent")}
      nullOption={{ title: t("editor.noParent"), icon: MinusIcon }}
      kind={child.kind}
      excludedIds={subtreeIds}
      isSelected={(categoryId) => categoryId === child.parentId}
      onPick={pickParent}
    />
  );
}
