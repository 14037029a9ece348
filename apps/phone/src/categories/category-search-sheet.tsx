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
import type { Category } from "@homesum/domain/categories/schemas.ts";
import { orderByUsage } from "@homesum/domain/ranking/order.ts";
import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pending } from "../shell/loaded.tsx";
import { useCategoriesById } from "./categories-by-id.ts";

type CategorySearchSheetProps = {
  title: string;
  /** The title of the row that picks `null`. */
  nullTitle: string;
  isSelectable: (category: Category) => boolean;
  selectedId: string | null;
  onPick: (categoryId: string | null) => void;
  renderFooter?: (searchText: string) => ReactNode;
};

/** A searchable list of categories at every depth, most used first. */
export function CategorySearchSheet({
  title,
  nullTitle,
  isSelectable,
  selectedId,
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
  const matches = searchCategories(
    rankedCategories.filter(isSelectable),
    searchText,
    categoriesById,
  );
  const isSearching = searchText.trim() !== "";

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
              leading={<Tile icon={MinusIcon} />}
              title={nullTitle}
              chosen={selectedId === null}
              onPress={() => onPick(null)}
            />
          )
        }
        ListFooterComponent={categoryList.data ? null : <Pending reading={categoryList} />}
        renderItem={({ item: { id, parentId, name, emoji, color } }) => (
          <OptionRow
            leading={<Tile emoji={emoji} color={color} />}
            title={name}
            subtitle={formatCategoryPath(parentId, categoriesById)}
            chosen={id === selectedId}
            onPress={() => onPick(id)}
          />
        )}
      />
    </Sheet>
  );
}
