import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { Row } from "../layout/flow.tsx";
import { ActionButton } from "./action-button.tsx";
import type { ChoiceProps } from "./choice.ts";

export function ChoiceChips<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
  icons,
}: ChoiceProps<Value> & { icons?: Partial<Record<Value, Icon>> }): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ActionButton
          key={option}
          compact
          role="radio"
          aria-checked={option === value}
          look={option === value ? "primary" : "soft"}
          icon={icons?.[option]}
          label={labelOf(option)}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
