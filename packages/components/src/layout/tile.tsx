import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { Text, View, type ViewStyle } from "react-native";
import { Glyph } from "../text/glyph.tsx";
import { capGrowth } from "../text/words.tsx";
import { tint, useColors } from "../theme/colors.ts";

type TileProps = { emoji?: string; icon?: Icon; color?: string; size?: number };

/** An emoji or an icon on a tint of its owner's color. */
export function Tile({ emoji, icon, color, size = 42 }: TileProps): ReactNode {
  const colors = useColors();
  const borderColor = color ?? colors.secondary;
  const tile: ViewStyle = {
    width: size,
    height: size,
    borderRadius: size / 3,
    borderWidth: 1.25,
    borderColor,
    backgroundColor: tint(borderColor),
    alignItems: "center",
    justifyContent: "center",
  };
  return (
    <View aria-hidden style={tile}>
      {icon ? (
        <Glyph icon={icon} size={size / 2} />
      ) : (
        <Text {...capGrowth(1)} style={{ fontSize: size / 2, color: colors.text }}>
          {emoji}
        </Text>
      )}
    </View>
  );
}
