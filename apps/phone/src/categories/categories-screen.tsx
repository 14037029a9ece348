import { useCategoryList } from "@homesum/api-client/categories.ts";
import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { ChoiceBar } from "@homesum/components/controls/choice-bar.tsx";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { CardSlice } from "@homesum/components/layout/cards.tsx";
import { ListScreen } from "@homesum/components/layout/list-screen.tsx";
import { TopBar } from "@homesum/components/layout/top-bar.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import type { CategoryKind } from "@homesum/domain/categories/schemas.ts";
import { flattenCategoryTree } from "@homesum/domain/categories/tree.ts";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { goBack } from "../shell/go-back.ts";
import { Pending } from "../shell/loaded.tsx";
import { useRefresh } from "../shell/refresh.ts";
import { CategoryEditor } from "./category-editor.tsx";
import { CategoryRow } from "./category-row.tsx";

export function CategoriesScreen(): ReactNode {
  const { t } = useTranslation("categories");
  const [kind, setKind] = useState<CategoryKind>("expense");
  const categoryList = useCategoryList();
  const categories = categoryList.data;
  const rows = useMemo(
    () => flattenCategoryTree(categories?.filter((category) => category.kind === kind) ?? []),
    [categories, kind],
  );

  return (
    <ListScreen
      bar={<TopBar title={t("title")} onLeave={goBack} />}
      footer={
        <ActionButton
          icon={PlusIcon}
          label={t("add")}
          onPress={() => present(<CategoryEditor initial={{ kind }} />)}
        />
      }
      onRefresh={useRefresh()}
      data={rows}
      keyExtractor={({ category }) => category.id}
      renderRow={(row, index) => (
        <CardSlice first={index === 0} last={index === rows.length - 1}>
          <CategoryRow {...row} />
        </CardSlice>
      )}
    >
      <View style={{ marginBottom: 12 }}>
        <ChoiceBar<CategoryKind>
          label={t("kind")}
          options={["expense", "income"]}
          labelOf={(option) => t(`kinds.${option}`)}
          value={kind}
          onChange={setKind}
        />
      </View>
      {!categories && <Pending reading={categoryList} />}
      {categories && rows.length === 0 && (
        <BlankState icon={TagIcon} title={t(`empty.${kind}`)} message={t("empty.message")} />
      )}
    </ListScreen>
  );
}
