import { screen } from "@testing-library/react-native";
import { fillField, pressButton } from "./support/actions.ts";
import { connectMemoryApi, renderApp } from "./support/app.tsx";

// Leaves `billing` and `push` undefined, as the production entry point does.
jest.mock("@homesum/dev/phone/local-billing.ts", () => ({}));
jest.mock("@homesum/dev/phone/local-push.ts", () => ({}));

let user;

beforeEach(async () => {
  user = await connectMemoryApi().newUser({ isPro: false });
  await user.addAccount("EUR", "100");
});

test("without a billing service, the Paywall says that purchases are unavailable", async () => {
  await renderApp({ user, path: "/settings" });
  await pressButton("Go Pro");

  expect(screen.getByText("Purchases are not available in this build.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
});

test("without a push service, a schedule is saved", async () => {
  await renderApp({ user, path: "/planning" });
  await pressButton("Add a schedule");
  await fillField("You spend", "10");
  await pressButton("Save schedule");

  expect(screen.getByTestId("schedule")).toBeVisible();
});
