import { TAB_ROLE } from "@homesum/components/controls/tab-role.ts";
import { fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { runAndFlush } from "./flush.ts";

const LAYOUT_EVENT = {
  persist() {},
  nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 240 } },
};

export function pressRole(role, name) {
  const platformRole = role === "tab" ? TAB_ROLE : role;
  return runAndFlush(() => fireEvent.press(screen.getByRole(platformRole, { name })));
}

export function pressButton(name) {
  return pressRole("button", name);
}

export function selectOption(name) {
  return pressRole("radio", name);
}

export function fillField(label, text) {
  return runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function pullToRefresh() {
  const control = screen
    .UNSAFE_getAllByType(RefreshControl)
    .find((element) => !isHiddenFromAccessibility(element));
  return runAndFlush(() => fireEvent(control, "refresh"));
}

export function getSlider(name) {
  return screen.getByRole("adjustable", { name });
}

export function performAccessibilityAction(element, actionName) {
  return runAndFlush(() =>
    fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } }),
  );
}

/** The test renderer computes no layout, and a chart renders only once it has a width. */
export function emitLayoutEvents() {
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === "View" && props.onLayout);
  return runAndFlush(() => {
    for (const view of views) fireEvent(view, "layout", LAYOUT_EVENT);
  });
}
