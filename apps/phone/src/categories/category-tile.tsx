import { Tile } from "@homesum/components/layout/tile.tsx";
import type { ReactNode } from "react";
import { View } from "react-native";

/** Indenting further would leave no room for the name on a 320-point screen. */
export const MAX_INDENTED_DEPTH = 3;
const INDENT_WIDTH = 20;

type CategoryTileProps = { emoji: string; color: string; depth: number };

/** The `leading` element of a row in a category tree, indented by `depth`. */
export function CategoryTile({ emoji, color, depth }: CategoryTileProps): ReactNode {
  return (
    <View style={{ marginLeft: Math.min(depth, MAX_INDENTED_DEPTH) * INDENT_WIDTH }}>
      <Tile emoji={emoji} color={color} size={depth === 0 ? 42 : 34} />
    </View>
  );
}
