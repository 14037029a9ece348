import { IconAction } from "@homesum/components/controls/icon-action.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { ListRow } from "@homesum/components/layout/list-row.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { DEEPEST_LEVEL } from "@homesum/domain/categories/rules.ts";
import type { CategoryTreeRow } from "@homesum/domain/categories/tree.ts";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CategoryEditor } from "./category-editor.tsx";
import { CategoryTile, MAX_INDENTED_DEPTH } from "./category-tile.tsx";

export function CategoryRow({ category, parent, depth }: CategoryTreeRow): ReactNode {
  const { t } = useTranslation("categories");
  const { id, kind, name, emoji, color } = category;
  const canHaveSubcategories = depth + 1 < DEEPEST_LEVEL;
  return (
    <Row gap={0} testID="category">
      <View style={{ flex: 1 }}>
        <ListRow
          leading={<CategoryTile emoji={emoji} color={color} depth={depth} />}
          title={name}
          subtitle={depth > MAX_INDENTED_DEPTH ? t("inParent", { name: parent?.name }) : undefined}
          onPress={() => present(<CategoryEditor initial={category} />)}
        />
      </View>
      {canHaveSubcategories && (
        <IconAction
          icon={PlusIcon}
          tone="accent"
          label={t("addSubcategory", { name })}
          onPress={() => present(<CategoryEditor initial={{ kind, parentId: id }} />)}
          style={{ marginRight: -8 }}
        />
      )}
    </Row>
  );
}
