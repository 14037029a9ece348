import { screen } from "@testing-library/react-native";
import { pressButton, selectOption } from "./support/actions.ts";
import { connectMemoryApi, renderApp } from "./support/app.tsx";

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 56 } } };

beforeEach(async () => {
  await renderApp({ user: await connectMemoryApi().newUser(), path: "/settings" });
});

function getLastCellLayoutHandler() {
  const cells = screen.root.findAll(({ type, props }) => type === "View" && "index" in props);
  return cells.at(-1).props.onLayout;
}

test("a list ignores a late layout event from a removed row", async () => {
  await pressButton("Categories");
  const onLayout = getLastCellLayoutHandler();
  await selectOption("Income");
  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
