import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { Glyph } from "../text/glyph.tsx";
import type { Tone } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";
import { Touchable, type TouchableProps } from "./touchable.tsx";

type IconActionProps = TouchableProps & { icon: Icon; label: string; tone?: Tone };

export function IconAction({ icon, label, tone, style, ...touchable }: IconActionProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      {...touchable}
      style={[{ alignItems: "center", borderRadius: RADIUS.field }, style]}
    >
      <Glyph icon={icon} tone={tone} />
    </Touchable>
  );
}
