import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Row } from "../layout/flow.tsx";
import { Words } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import type { ChoiceProps } from "./choice.ts";
import { TAB_ROLE } from "./tab-role.ts";
import { Touchable } from "./touchable.tsx";

/** In points. On a narrower window, three tabs need the smaller text variant to fit on one line. */
const MIN_REGULAR_WIDTH = 360;
/** The bar never scrolls away, so larger text would take most of a small screen. */
const MAX_TEXT_SCALE = 1.3;

/** The sections of a tab, as a screen's `bar`. */
export function HeaderTabs<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const colors = useColors();
  const variant = useWindowDimensions().width < MIN_REGULAR_WIDTH ? "control" : "strong";
  return (
    <Row gap={0} role="tablist" aria-label={label} style={styles.bar}>
      {options.map((option) => (
        <Touchable
          key={option}
          role={TAB_ROLE}
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={styles.tab}
        >
          <Words
            variant={variant}
            mostGrowth={MAX_TEXT_SCALE}
            tone={option === value ? "text" : "secondary"}
          >
            {labelOf(option)}
          </Words>
          <View
            style={{ height: 2, backgroundColor: option === value ? colors.accent : "transparent" }}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "flex-end", paddingLeft: 13, paddingRight: 4, paddingTop: 8 },
  tab: { flexShrink: 1, paddingHorizontal: 7, gap: 6 },
});
