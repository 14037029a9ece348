import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "../layout/flow.tsx";
import { Words } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import type { ChoiceProps } from "./choice.ts";
import { Touchable } from "./touchable.tsx";

/** The sections of a tab, as a screen's `bar`. */
export function HeaderTabs<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Row wrap gap={0} role="tablist" aria-label={label} style={{ paddingLeft: 13, paddingTop: 8 }}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={{ paddingHorizontal: 7, gap: 6 }}
        >
          <Words variant="strong" tone={option === value ? "text" : "secondary"}>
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
