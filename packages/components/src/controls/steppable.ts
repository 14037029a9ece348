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

type Steppable = { label: string; now: number; most: number; onStep: (steps: number) => void };

/** Props that let screen readers and keyboards move something that a finger drags. */
export function steppable({ label, now, most, onStep }: Steppable): ViewProps {
  const inBrowser: object = {
    onKeyDown(event: KeyboardEvent): void {
      const steps = KEY_STEPS[event.key];
      if (!steps) return;
      event.preventDefault();
      onStep(steps);
    },
  };
  return {
    ...inBrowser,
    accessible: true,
    role: "slider",
    tabIndex: 0,
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": most,
    "aria-valuenow": now,
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === "increment" ? 1 : -1),
  };
}
