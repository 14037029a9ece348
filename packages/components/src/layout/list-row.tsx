import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable, type TouchableProps } from "../controls/touchable.tsx";
import { useAmountFit } from "../figures/amount-fit.ts";
import { FittedCaption } from "../figures/fitted-figure-text.tsx";
import { Words } from "../text/words.tsx";
import type { Tone } from "../theme/colors.ts";

export type ListRowProps = Pick<
  TouchableProps,
  "role" | "aria-checked" | "aria-expanded" | "testID"
> & {
  leading?: ReactNode;
  title: string;
  tone?: Tone;
  subtitle?: string;
  /** Figures, one under the other. Where they leave the title no room, they go below it. */
  children?: ReactNode;
  /** A caret or a tick, which keeps its place at the end. */
  accessory?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  leading,
  title,
  tone,
  subtitle,
  children,
  accessory,
  ...touchable
}: ListRowProps): ReactNode {
  const Frame = touchable.onPress ? Touchable : View;
  // `children` wrap to the next line rather than split an amount in `subtitle`.
  const minWidth = useAmountFit(subtitle ?? "", "caption")?.width;
  return (
    <Frame {...touchable} style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={[styles.words, { minWidth }]}>
          <Words variant="strong" tone={tone}>
            {title}
          </Words>
          {subtitle ? <FittedCaption>{subtitle}</FittedCaption> : null}
        </View>
        {children ? <View style={styles.figures}>{children}</View> : null}
      </View>
      {accessory}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 56, paddingVertical: 10 },
  body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  words: { flexGrow: 1, flexBasis: "40%", gap: 2 },
  figures: { alignItems: "flex-end", marginLeft: "auto", maxWidth: "100%" },
});
