import { IconAction } from "@homesum/components/controls/icon-action.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { ListRow } from "@homesum/components/layout/list-row.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { DEEPEST_LEVEL } from "@homesum/domain/categories/rules.ts";
import type { CategoryTreeRow } from "@homesum/domain/categories/tree.ts";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CategoryEditor } from "./category-editor.tsx";

/** Indenting further would leave no room for the name on a 320-point screen. */
const MAX_INDENTED_DEPTH = 3;
const INDENT_WIDTH = 20;

export function CategoryRow({ category, parent, depth }: CategoryTreeRow): ReactNode {
  const { t } = useTranslation("categories");
  const { id, kind, name, emoji, color } = category;
  const canHaveSubcategories = depth + 1 < DEEPEST_LEVEL;
  return (
    <Row gap={0} testID="category">
      <View style={{ flex: 1, marginLeft: Math.min(depth, MAX_INDENTED_DEPTH) * INDENT_WIDTH }}>
        <ListRow
          leading={<Tile emoji={emoji} color={color} size={depth === 0 ? 42 : 34} />}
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
