import { useCategoryList } from "@homesum/api-client/categories.ts";
import { useUsageStats } from "@homesum/api-client/ranking.ts";
import { SearchBox } from "@homesum/components/controls/search-box.tsx";
import { Column } from "@homesum/components/layout/flow.tsx";
import { OptionRow } from "@homesum/components/layout/option-row.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { SHEET_MARGIN, Sheet } from "@homesum/components/overlays/sheet.tsx";
import { SheetList } from "@homesum/components/overlays/sheet-list.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { formatCategoryPath, searchCategories } from "@homesum/domain/categories/path.ts";
import type { Category, CategoryKind } from "@homesum/domain/categories/schemas.ts";
import { orderByUsage } from "@homesum/domain/ranking/order.ts";
import type { Icon } from "phosphor-react-native";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pending } from "../shell/loaded.tsx";
import { useCategoriesById } from "./categories-by-id.ts";

type CategorySearchSheetProps = {
  title: string;
  /** The first row, which picks `null`. */
  nullOption: { title: string; icon: Icon };
  /** If undefined, both kinds are listed and each row names its kind. */
  kind?: CategoryKind;
  excludedIds?: ReadonlySet<string>;
  optionRole?: "radio" | "checkbox";
  isSelected: (categoryId: string | null) => boolean;
  onPick: (categoryId: string | null) => void;
  renderFooter?: (searchText: string) => ReactNode;
};

/** A searchable list of categories at every depth, most used first. */
export function CategorySearchSheet({
  title,
  nullOption,
  kind,
  excludedIds,
  optionRole = "radio",
  isSelected,
  onPick,
  renderFooter,
}: CategorySearchSheetProps): ReactNode {
  const { t } = useTranslation("categories");
  const [searchText, setSearchText] = useState("");
  const categoryList = useCategoryList();
  const categoriesById = useCategoriesById();
  const usageStats = useUsageStats();
  const rankedCategories = useMemo(
    () => orderByUsage(categoryList.data ?? [], "category", usageStats),
    [categoryList.data, usageStats],
  );
  const options = rankedCategories.filter(
    (category) => (!kind || category.kind === kind) && !excludedIds?.has(category.id),
  );
  const matches = searchCategories(options, searchText, categoriesById);
  const isSearching = searchText.trim() !== "";

  function formatSubtitle(category: Category): string {
    const parentPath = formatCategoryPath(category.parentId, categoriesById);
    if (kind) return parentPath;
    return [t(`kinds.${category.kind}`), parentPath].filter(Boolean).join(" · ");
  }

  return (
    <Sheet tall title={title} footer={renderFooter?.(searchText.trim())}>
      <Column style={{ paddingHorizontal: SHEET_MARGIN, paddingVertical: 4 }}>
        <SearchBox label={t("search")} value={searchText} onChange={setSearchText} />
        {isSearching && matches.length === 0 && <Words tone="secondary">{t("noMatch")}</Words>}
      </Column>
      <SheetList
        key={searchText}
        data={matches}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          isSearching ? null : (
            <OptionRow
              role={optionRole}
              leading={<Tile icon={nullOption.icon} />}
              title={nullOption.title}
              chosen={isSelected(null)}
              onPress={() => onPick(null)}
            />
          )
        }
        ListFooterComponent={categoryList.data ? null : <Pending reading={categoryList} />}
        renderItem={({ item: category }) => (
          <OptionRow
            role={optionRole}
            leading={<Tile emoji={category.emoji} color={category.color} />}
            title={category.name}
            subtitle={formatSubtitle(category)}
            chosen={isSelected(category.id)}
            onPress={() => onPick(category.id)}
          />
        )}
      />
    </Sheet>
  );
}
