import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Divider } from "react-native-paper";
import { useColors } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";

export function ContentCard({ style, ...view }: ViewProps): ReactNode {
  return (
    <View
      {...view}
      style={[styles.card, styles.padded, { backgroundColor: useColors().card }, style]}
    />
  );
}

/** A few rows on one card, with lines between. */
export function RowsCard({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.card}>
      {rows.map((row, at) => (
        <CardSlice key={row.key} first={at === 0} last={at === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

type CardSliceProps = { first: boolean; last: boolean; children: ReactNode };

/** One row's share of a card, for long lists that draw only what is in view. */
export function CardSlice({ first, last, children }: CardSliceProps): ReactNode {
  return (
    <View
      style={[
        styles.slice,
        first && styles.first,
        last && styles.last,
        { backgroundColor: useColors().card },
      ]}
    >
      {children}
      {!last && <Divider bold />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, boxShadow: "0 6px 18px #0b2b240d" },
  padded: { padding: 14, gap: 8 },
  slice: { paddingHorizontal: 14 },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
