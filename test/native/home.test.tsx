import { fireEvent, screen } from "@testing-library/react-native";
import {
  fillField,
  getSlider,
  performAccessibilityAction,
  pressButton,
  pullToRefresh,
  selectOption,
} from "./support/actions.ts";
import { connectMemoryApi, renderApp } from "./support/app.tsx";
import { TODAY, YESTERDAY } from "./support/dates.ts";
import { setAppState, setConnected } from "./support/device.ts";
import { runAndFlush } from "./support/flush.ts";

let api, user, wallet;

beforeEach(async () => {
  api = connectMemoryApi();
  api.setRates(YESTERDAY, { EUR: "0.9", VND: "25000" });
  api.setRates(TODAY, { EUR: "0.92" });
  user = await api.newUser();
  wallet = await user.addAccount("USD", "100", { name: "Wallet" });
});

function getTotal() {
  return screen.getByTestId("net-worth");
}

describe("Home", () => {
  test("shows the total and both parts of the daily delta", async () => {
    await user.add("income", wallet, "50", TODAY);
    await renderApp({ user });
    expect(getTotal()).toHaveTextContent("138.00 EUR");
    expect(screen.getByTestId("delta-balance")).toHaveTextContent("+46.00");
    expect(screen.getByTestId("delta-fx")).toHaveTextContent("+2.00");
  });

  test("formats a total beyond double precision exactly", async () => {
    await user.addAccount("EUR", "12345678901234567800.01");
    await renderApp({ user });
    expect(getTotal()).toHaveTextContent("12,345,678,901,234,567,892.01 EUR");
  });

  test("lists all of 30 accounts", async () => {
    for (let count = 1; count < 30; count++) await user.addAccount("EUR", "100");
    await renderApp({ user });
    expect(screen.getAllByTestId("account")).toHaveLength(30);
  });

  test("the delta opens a sheet with the rate change", async () => {
    await renderApp({ user });
    await pressButton("Exchange rates");
    expect(screen.getByText(/^1 USD: 0\.90* → 0\.920* EUR$/)).toBeVisible();
  });

  test("the share bar opens the holdings by currency", async () => {
    await renderApp({ user });
    await pressButton("Holdings by currency");
    expect(screen.getByLabelText("Assets")).toHaveTextContent(/100\.00 USD92\.00/);
  });

  test("reordering accounts updates the list", async () => {
    await user.addAccount("EUR", "5", { name: "Savings" });
    await renderApp({ user });
    await pressButton("Reorder accounts");
    await pressButton("Move Savings up");
    await pressButton("Save order");
    expect(screen.getAllByTestId("account")[0]).toHaveTextContent(/Savings/);
  });

  test("hidden amounts stay hidden after a restart", async () => {
    await renderApp({ user });
    await pressButton("Hide amounts");
    await screen.unmountAsync();
    await renderApp();
    expect(getTotal()).toHaveTextContent("•••• EUR");
  });

  test("pull to refresh refetches the total", async () => {
    await renderApp({ user });
    api.setRates(TODAY, { EUR: "0.95" });
    await pullToRefresh();
    expect(getTotal()).toHaveTextContent("95.00 EUR");
  });

  test("returning to the foreground on the next day shows that day's delta", async () => {
    await renderApp({ user });
    await setAppState("background");
    jest.setSystemTime(new Date("2027-01-08T12:00:00Z"));
    api.setRates("2027-01-08", { EUR: "0.95" });
    await setAppState("active");
    expect(screen.getByTestId("delta-fx")).toHaveTextContent("+3.00");
  });

  test("an offline restart shows the cached total with the stale badge", async () => {
    await renderApp({ user });
    await setConnected(false);
    await screen.unmountAsync();
    await renderApp();
    expect(getTotal()).toHaveTextContent("92.00 EUR");
    expect(screen.getByText("Stale · offline")).toBeVisible();
  });

  test("reconnecting refetches the total", async () => {
    await renderApp({ user });
    await setConnected(false);
    api.setRates(TODAY, { EUR: "0.95" });
    await setConnected(true);
    expect(getTotal()).toHaveTextContent("95.00 EUR");
  });

  test("connecting after an offline launch loads the total", async () => {
    await setConnected(false);
    await renderApp({ user });
    await setConnected(true);
    expect(getTotal()).toHaveTextContent("92.00 EUR");
  });
});

describe("Account Editor", () => {
  beforeEach(async () => {
    await renderApp({ user });
    await pressButton("Add account");
    await fillField("Name", "Hanoi cash");
  });

  async function saveAccount() {
    await pressButton("Save account");
    return (await user.get("/accounts")).items[1];
  }

  test("a saved account shows its native and converted balance on Home", async () => {
    await pressButton(/^Currency: /);
    await fillField("Code, name or country", "dong");
    await selectOption("VND");
    await fillField("Opening balance", "1,250,000");
    await saveAccount();
    expect(screen.getAllByTestId("account")[1]).toHaveTextContent(/1,250,000 VND46\.00 EUR/);
  });

  test("the amount field requests the decimal keyboard", () => {
    expect(screen.getByLabelText("Opening balance")).toHaveProp("inputMode", "decimal");
  });

  test("saves an emoji picked from the search", async () => {
    await pressButton("Search all emoji");
    await fillField("Search, or type any emoji", "avocado");
    await selectOption("avocado");
    expect((await saveAccount()).emoji).toBe("🥑");
  });

  test("a screen reader can adjust a color slider", async () => {
    await selectOption("Your own color");
    await fillField("Hex code", "#ff0000");
    await performAccessibilityAction(getSlider("Hue"), "increment");
    await pressButton("Use this color");
    expect((await saveAccount()).color).toBe("#ff2b00");
  });

  test("a screen reader's escape gesture asks before discarding changes", async () => {
    await runAndFlush(() => fireEvent(screen.getByLabelText("Name"), "accessibilityEscape"));
    expect(screen.getByText("Discard your changes?")).toBeVisible();
  });

  test("an offline save shows an error and keeps the input", async () => {
    await setConnected(false);
    await saveAccount();
    expect(screen.getByText("You are offline. Connect, then try again.")).toBeVisible();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Hanoi cash");
  });
});
