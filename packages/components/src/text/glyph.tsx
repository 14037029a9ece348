import type { Icon, IconWeight } from "phosphor-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type Tone, useColors } from "../theme/colors.ts";

type GlyphProps = { icon: Icon; size?: number; tone?: Tone; weight?: IconWeight };

/** Import each icon from `phosphor-react-native/src/icons/`: the root would bundle them all. */
export function Glyph({ icon: Drawing, size = 22, tone = "text", weight }: GlyphProps): ReactNode {
  return (
    <View aria-hidden>
      <Drawing size={size} color={useColors()[tone]} weight={weight} />
    </View>
  );
}
