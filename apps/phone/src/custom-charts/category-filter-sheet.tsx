import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { useOverlay } from "@homesum/components/overlays/overlay-stack.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategorySearchSheet } from "../categories/category-search-sheet.tsx";
import { type FilterSheetProps, useFilterSelection } from "./filter-selection.ts";

export function CategoryFilterSheet(props: FilterSheetProps): ReactNode {
  const { t } = useTranslation("customCharts", { keyPrefix: "filters" });
  const { dismiss } = useOverlay();
  const { isSelected, toggleId } = useFilterSelection(props);
  return (
    <CategorySearchSheet
      title={t("categories.label")}
      nullOption={{ title: t("categories.all"), icon: StackIcon }}
      optionRole="checkbox"
      isSelected={isSelected}
      onPick={toggleId}
      renderFooter={() => (
        <>
          <Caption align="center">{t("subcategoriesHint")}</Caption>
          <ActionButton label={t("done")} onPress={dismiss} />
        </>
      )}
    />
  );
}
