import { Row } from "@homesum/components/layout/flow.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { type Tone, useColors } from "@homesum/components/theme/colors.ts";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

const LABEL_WIDTH = 116;
const BAR_HEIGHT = 8;

type MovementRowProps = {
  label: string;
  /** From 0 to 1. */
  barRatio: number;
  barTone: Tone;
  /** At the default text size. Equal widths in all rows keep their bars on one scale. */
  figureWidth: number;
  children: ReactNode;
};

export function MovementRow({
  label,
  barRatio,
  barTone,
  figureWidth,
  children,
}: MovementRowProps): ReactNode {
  const backgroundColor = useColors()[barTone];
  return (
    <Row spread accessible style={styles.row}>
      <Cell width={LABEL_WIDTH}>
        <Words variant="control">{label}</Words>
      </Cell>
      <Row gap={12} style={styles.value}>
        <View style={styles.track}>
          {barRatio > 0 && (
            <View style={[styles.bar, { width: `${barRatio * 100}%`, backgroundColor }]} />
          )}
        </View>
        <Cell width={figureWidth}>{children}</Cell>
      </Row>
    </Row>
  );
}

/** A spacer reserves `width`. Unlike `minWidth`, it lets the cell shrink to fit a narrower row. */
function Cell({ width, children }: { width: number; children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.cell}>
      <View style={{ width: width * fontScale }} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  value: { flexGrow: 1, maxWidth: "100%" },
  cell: { flexShrink: 1, maxWidth: "100%" },
  track: { flexGrow: 1, width: 24 },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
