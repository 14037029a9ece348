import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { Touchable } from "../controls/touchable.tsx";
import { FittedCaption } from "../figures/fitted-figure-text.tsx";
import { Row } from "../layout/flow.tsx";
import { Glyph } from "../text/glyph.tsx";
import { Words } from "../text/words.tsx";
import { tint, useColors } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";
import { useAnnouncement } from "./announcement.ts";

type NoticeProps = {
  /** `caution` is for a figure that is stale or incomplete, and `failure` for what did not work. */
  kind: "caution" | "failure";
  action?: { label: string; onPress: () => void };
  children: string;
};

export function Notice({ kind, action, children }: NoticeProps): ReactNode {
  const colors = useColors();
  useAnnouncement(kind === "failure" ? children : undefined);
  const variant =
    kind === "caution"
      ? ({
          role: "status",
          icon: WarningIcon,
          iconTone: "caution",
          textTone: "caution",
          fill: colors.cautionFill,
        } as const)
      : ({
          role: "alert",
          icon: WarningCircleIcon,
          iconTone: "loss",
          textTone: "text",
          fill: tint(colors.loss),
        } as const);
  return (
    <Row
      role={variant.role}
      style={{ backgroundColor: variant.fill, borderRadius: RADIUS.button, paddingHorizontal: 12 }}
    >
      <Glyph icon={variant.icon} tone={variant.iconTone} size={20} />
      <FittedCaption tone={variant.textTone} style={{ flex: 1, paddingVertical: 12 }}>
        {children}
      </FittedCaption>
      {action && (
        <Touchable onPress={action.onPress}>
          <Words variant="control" tone={variant.textTone}>
            {action.label}
          </Words>
        </Touchable>
      )}
    </Row>
  );
}
