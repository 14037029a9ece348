import { DARK } from "@homesum/components/theme/colors.ts";
import { screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { fillField, pressButton, pressRole, selectOption } from "./support/actions.ts";
import { connectMemoryApi, renderApp } from "./support/app.tsx";
import { TODAY } from "./support/dates.ts";
import { keychainItems } from "./support/device.ts";

let user;

beforeEach(async () => {
  const api = connectMemoryApi();
  api.setRates(TODAY, { EUR: "0.9" });
  user = await api.newUser({ isPro: false });
  const archivedAccount = await user.addAccount("EUR", "0", { name: "Old bank" });
  await user.patch(`/accounts/${archivedAccount.id}`, { archived: true });
  await user.addAccount("USD", "100");
  await renderApp({ user, path: "/settings" });
});

async function signOut() {
  await pressButton("Sign out");
  // The confirmation's button has the same label.
  await pressButton("Sign out");
}

describe("Settings", () => {
  test("a new primary currency applies to the total on Home", async () => {
    await pressButton("Primary currency");
    await selectOption("USD");
    await pressRole("tab", "Home");
    expect(screen.getByTestId("net-worth")).toHaveTextContent("100.00 USD");
  });

  test("the dark appearance applies the dark palette", async () => {
    await selectOption("Dark");
    expect(screen.getByText("Primary currency")).toHaveStyle({ color: DARK.text });
  });

  test("a suggestion reaches the API", async () => {
    await pressButton("Suggest a feature");
    await fillField("What would you like Homesum to do?", "A widget");
    await pressButton("Send suggestion");
    expect((await user.get("/export")).suggestions).toMatchObject([{ text: "A widget" }]);
  });

  test("signing out ends the session on the device and in the API", async () => {
    await signOut();
    expect(keychainItems.size).toBe(0);
    expect((await user.send("GET", "/profile")).status).toBe(401);
  });

  test("deleting the profile returns to sign-in", async () => {
    await pressButton("Delete account");
    await pressButton("Delete everything");
    expect(screen.getByText("Your account and its data are deleted.")).toBeOnTheScreen();
    expect(screen.getByText("Sign in or start")).toBeVisible();
  });
});

describe("Export", () => {
  const createDownloadTask = jest.spyOn(File, "createDownloadTask");

  test("downloads with the session's token", async () => {
    await pressButton("Export transactions");
    expect(createDownloadTask).toHaveBeenCalledWith(
      "https://api.homesum.test/export?format=csv",
      expect.any(File),
      expect.objectContaining({ headers: { Authorization: `Bearer ${user.token}` } }),
    );
  });

  test.each([
    ["Export everything", "homesum-2027-01-07.json", "application/json"],
    ["Export transactions", "homesum-2027-01-07.csv", "text/csv"],
  ])("%s opens the share sheet with %s", async (label, fileName, mimeType) => {
    await pressButton(label);
    expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining(fileName), { mimeType });
  });

  test("a failed download shows an error and shares nothing", async () => {
    createDownloadTask.mockReturnValueOnce({
      downloadAsync: () => Promise.reject(new Error("Timeout")),
    });
    await pressButton("Export everything");
    expect(screen.getByText(/^The export did not download/)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test("a download that fails with a revoked session signs out", async () => {
    await user.post("/auth/sign-out");
    createDownloadTask.mockReturnValueOnce({
      downloadAsync: () => Promise.reject(new Error("HTTP 401")),
    });
    await pressButton("Export everything");
    expect(screen.getByText("Sign in or start")).toBeVisible();
  });

  test("signing out deletes the directory of the exported file", async () => {
    await pressButton("Export everything");
    const { parentDirectory } = new File(shareAsync.mock.lastCall[0]);
    expect(parentDirectory.exists).toBe(true);
    await signOut();
    expect(parentDirectory.exists).toBe(false);
  });
});

test("a purchase on the Paywall activates the paid plan", async () => {
  await pressButton("Go Pro");
  await selectOption("Yearly");
  await pressButton("Subscribe");
  expect(screen.getByTestId("plan-status")).toHaveTextContent(/paid until 7 Jan 2028/);
});

test("Categories lists a new subcategory", async () => {
  await pressButton("Categories");
  await pressButton("Add a subcategory to Groceries");
  await fillField("Name", "Bakery");
  await pressButton("Save category");
  expect(screen.getByRole("button", { name: "Bakery" })).toBeVisible();
});

test("Archived Accounts restores an account", async () => {
  await pressButton("Archived accounts");
  await pressButton("Restore Old bank");
  expect((await user.get("/accounts")).items[0]).toMatchObject({
    name: "Old bank",
    archived: false,
  });
});
