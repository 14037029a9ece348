import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useAnnouncement } from "../feedback/announcement.ts";
import { FittedCaption } from "../figures/fitted-figure-text.tsx";
import { Caption } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";

export type FieldNotes = { error?: string; hint?: string };

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  return message ? (
    <Caption role="alert" tone="loss">
      {message}
    </Caption>
  ) : null;
}

type FieldFrameProps = FieldNotes & { focused?: boolean; children: ReactNode };

/** A field's outline, with its error or else its hint below. */
export function FieldFrame({ error, hint, focused, children }: FieldFrameProps): ReactNode {
  const colors = useColors();
  const validColor = focused ? colors.accent : colors.outline;
  const borderColor = error ? colors.loss : validColor;
  const frame: ViewStyle = {
    backgroundColor: colors.card,
    borderColor,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    boxShadow: focused ? `0 0 0 1px ${borderColor}` : undefined,
  };
  return (
    <View style={{ gap: 4 }}>
      <View style={frame}>{children}</View>
      <FieldError message={error} />
      {hint && !error ? <FittedCaption>{hint}</FittedCaption> : null}
    </View>
  );
}
