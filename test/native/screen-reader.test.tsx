import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { fillField, pressButton } from "./support/actions.ts";
import { connectMemoryApi, renderApp } from "./support/app.tsx";
import { setConnected } from "./support/device.ts";
import { testOnIos } from "./support/platform-test.ts";

beforeEach(async () => {
  const user = await connectMemoryApi().newUser();
  await user.addAccount("EUR", "100");
  await renderApp({ user });
});

function hasAccessibilityFocus(element) {
  const [view, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  return eventType === "focus" && view === element.parent.instance;
}

testOnIos("a tab has the button trait", () => {
  expect(screen.getByRole("button", { name: "Home" })).toBeSelected();
});

test("opening a sheet focuses its title", async () => {
  await pressButton("Add account");
  expect(hasAccessibilityFocus(screen.getByRole("heading", { name: "New account" }))).toBe(true);
});

test("closing a picker focuses the title of the sheet below it", async () => {
  await pressButton("Add account");
  await pressButton(/^Currency: /);
  await pressButton("Close");
  expect(hasAccessibilityFocus(screen.getByRole("heading", { name: "New account" }))).toBe(true);
});

test("a failed save is announced", async () => {
  await pressButton("Add account");
  await fillField("Name", "Savings");
  await setConnected(false);
  await pressButton("Save account");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/connection|offline/),
  );
});

test("a field's validation error is announced", async () => {
  await pressButton("Add account");
  await pressButton("Save account");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Enter a name.");
});
