import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { present, usePickAndDismiss } from "@homesum/components/overlays/overlay-stack.tsx";
import type { CategoryKind } from "@homesum/domain/categories/schemas.ts";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { QuestionMarkIcon } from "phosphor-react-native/src/icons/QuestionMark";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryEditor } from "./category-editor.tsx";
import { CategorySearchSheet } from "./category-search-sheet.tsx";

type CategoryPickerSheetProps = {
  kind: CategoryKind;
  selectedId: string | null;
  /** Receives `null` for "Uncategorized". The sheet then dismisses itself. */
  onPick: (categoryId: string | null) => void;
};

export function CategoryPickerSheet({
  kind,
  selectedId,
  onPick,
}: CategoryPickerSheetProps): ReactNode {
  const { t } = useTranslation("categories");
  const pickCategory = usePickAndDismiss(onPick);

  function addCategory(name: string): void {
    void present(<CategoryEditor initial={{ kind, name }} onSaved={pickCategory} />);
  }

  return (
    <CategorySearchSheet
      title={t("picker.title")}
      nullOption={{ title: t("uncategorized"), icon: QuestionMarkIcon }}
      kind={kind}
      isSelected={(categoryId) => categoryId === selectedId}
      onPick={pickCategory}
      renderFooter={(name) => (
        <ActionButton
          look="soft"
          icon={PlusIcon}
          label={name ? t("picker.addNamed", { name }) : t("picker.add")}
          onPress={() => addCategory(name)}
        />
      )}
    />
  );
}
