import type { ReactNode } from "react";
import { Text } from "react-native";
import { Touchable, type TouchableProps } from "../controls/touchable.tsx";
import { capGrowth } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";

type EmojiOptionProps = TouchableProps & { emoji: string; chosen: boolean };

export function EmojiOption({ emoji, chosen, style, ...touchable }: EmojiOptionProps): ReactNode {
  const colors = useColors();
  const look = {
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: chosen ? colors.accent : "transparent",
  };
  return (
    <Touchable role="radio" aria-checked={chosen} {...touchable} style={[look, style]}>
      <Text {...capGrowth(1)} style={{ fontSize: 23, textAlign: "center", color: colors.text }}>
        {emoji}
      </Text>
    </Touchable>
  );
}
