import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { fillField, pressButton, pressRole } from "./support/actions.ts";
import { connectMemoryApi, renderApp } from "./support/app.tsx";
import { pressHardwareBack } from "./support/device.ts";

const exitApp = jest.spyOn(BackHandler, "exitApp");

beforeEach(async () => {
  const api = connectMemoryApi();
  const user = await api.newUser();
  await user.addAccount("EUR", "100", { name: "Wallet" });
  await renderApp({ user });
});

test("back on Home exits the app", async () => {
  await pressHardwareBack();
  expect(exitApp).toHaveBeenCalled();
});

describe("in a sheet", () => {
  beforeEach(() => pressButton("Add account"));

  test("back closes an unchanged sheet without exiting the app", async () => {
    await pressHardwareBack();
    expect(screen.queryByText("New account")).toBeNull();
    expect(exitApp).not.toHaveBeenCalled();
  });

  test("back closes only the top sheet", async () => {
    await pressButton(/^Currency: /);
    await pressHardwareBack();
    expect(screen.getByText("New account")).toBeVisible();
  });

  test("back closes a changed sheet after a confirmation", async () => {
    await fillField("Name", "Savings");
    await pressHardwareBack();
    await pressButton("Discard");
    expect(screen.getByTestId("net-worth")).toBeVisible();
  });

  test("back on the confirmation keeps the input", async () => {
    await fillField("Name", "Savings");
    await pressHardwareBack();
    await pressHardwareBack();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Savings");
  });
});

describe("in the transaction form", () => {
  beforeEach(() => pressButton("Add transaction"));

  test("back closes an unchanged form", async () => {
    await pressHardwareBack();
    expect(screen.getByTestId("net-worth")).toBeVisible();
  });

  test("back closes a picker and keeps the form", async () => {
    await pressButton(/^Category: /);
    await pressHardwareBack();
    expect(screen.getByText("New transaction")).toBeVisible();
  });

  test("back closes a changed form after a confirmation", async () => {
    await fillField("You spend", "12");
    await pressHardwareBack();
    await pressButton("Discard");
    expect(screen.getByTestId("net-worth")).toHaveTextContent("100.00 EUR");
  });

  test("back on the confirmation keeps the input", async () => {
    await fillField("You spend", "12");
    await pressHardwareBack();
    await pressHardwareBack();
    expect(screen.getByLabelText("You spend")).toHaveDisplayValue("12");
  });
});

test("back in a section of another tab returns to Home", async () => {
  await pressRole("tab", "Planning");
  await pressRole("tab", "Goals");
  await pressHardwareBack();
  expect(screen.getByTestId("net-worth")).toBeVisible();
});
