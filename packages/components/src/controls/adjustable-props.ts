import type { KeyboardEvent } from "react";
import type { ViewProps } from "react-native";

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: Number.NEGATIVE_INFINITY,
  End: Number.POSITIVE_INFINITY,
};

type AdjustableOptions = {
  label: string;
  value: number;
  maxValue: number;
  onStep: (stepCount: number) => void;
};

/** View props that make a draggable control call `onStep` from a screen reader or a keyboard. */
export function createAdjustableProps({
  label,
  value,
  maxValue,
  onStep,
}: AdjustableOptions): ViewProps {
  const keyboardProps: object = {
    onKeyDown(event: KeyboardEvent): void {
      const stepCount = KEY_STEPS[event.key];
      if (!stepCount) return;
      event.preventDefault();
      onStep(stepCount);
    },
  };
  return {
    ...keyboardProps,
    accessible: true,
    // React Native does not map role="slider" to the iOS adjustable trait.
    accessibilityRole: "adjustable",
    tabIndex: 0,
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": maxValue,
    "aria-valuenow": value,
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === "increment" ? 1 : -1),
  };
}
