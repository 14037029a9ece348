import { screen } from "@testing-library/react-native";
import {
  emitLayoutEvents,
  fillField,
  getSlider,
  performAccessibilityAction,
  pressButton,
  pressRole,
  pullToRefresh,
  selectOption,
} from "./support/actions.ts";
import { connectMemoryApi, renderApp } from "./support/app.tsx";
import { TODAY, YESTERDAY } from "./support/dates.ts";

let api, user, wallet;

beforeEach(async () => {
  api = connectMemoryApi();
  api.setRates("2026-12-01", { EUR: "0.9" });
  api.setRates(TODAY, { EUR: "0.92" });
  user = await api.newUser();
  wallet = await user.addAccount("USD", "1000");
  const food = await user.addCategory("Food");
  await user.add("income", wallet, "300", "2026-12-15");
  await user.add("expense", wallet, "200", YESTERDAY, { categoryId: food.id, note: "Market" });
  await user.add("expense", wallet, "100", TODAY);
});

async function renderChartScreen(path) {
  await renderApp({ user, path });
  await emitLayoutEvents();
}

describe("Net Worth Chart", () => {
  test("a screen reader's decrement action selects the previous day", async () => {
    await renderChartScreen("/charts");
    await performAccessibilityAction(getSlider(/^Net worth: /), "decrement");
    expect(getSlider()).toHaveAccessibilityValue({ text: /^6 Jan 2027, Net worth 990\.00 EUR/ });
    expect(screen.getByTestId("chart-total")).toHaveTextContent("990.00 EUR");
  });

  test("a custom range from the calendar ends at the total of its last day", async () => {
    await renderChartScreen("/charts");
    await selectOption("1M");
    await selectOption("Custom");
    await selectOption("15 December 2026");
    await selectOption("20 December 2026");
    await pressButton("Use this range");
    expect(screen.getByTestId("chart-total")).toHaveTextContent("1,170.00 EUR");
  });

  test("the accessibility text contains no amount while amounts are hidden", async () => {
    await renderApp({ user });
    await pressButton("Hide amounts");
    await pressRole("tab", "Charts");
    await emitLayoutEvents();
    expect(getSlider()).not.toHaveAccessibleName(/\d EUR/);
    expect(getSlider()).toHaveAccessibilityValue({ text: /Net worth •••• EUR/ });
  });
});

describe("Income vs Expense", () => {
  beforeEach(() => renderChartScreen("/charts/income-expense"));

  test("a screen reader's decrement action selects the previous month", async () => {
    await performAccessibilityAction(getSlider(), "decrement");
    expect(getSlider()).toHaveAccessibilityValue({
      text: /^Dec\w* 2026, Income 270\.00 EUR, Expense 0\.00 EUR/,
    });
  });

  test("a category opens its transactions", async () => {
    await pressButton("Food");
    expect(screen.getByTestId("hero-figure")).toHaveTextContent("180.00 EUR");
    expect(screen.getByText("Market")).toBeVisible();
  });

  test("pull to refresh refetches the net figure", async () => {
    await user.add("income", wallet, "200", TODAY);
    await pullToRefresh();
    expect(screen.getByTestId("hero-figure")).toHaveTextContent("+182.00 EUR");
  });
});

describe("Custom Charts", () => {
  async function createChart(typeLabel) {
    await renderApp({ user, path: "/charts/custom" });
    await pressButton("Create your first chart");
    await fillField("Name", "Spending");
    await selectOption(typeLabel);
    await pressButton("Save chart");
    await emitLayoutEvents();
  }

  test("a category filter limits what a line chart plots", async () => {
    await createChart("Line");
    await pressButton("Edit Spending");
    await pressButton(/^Categories: /);
    await pressRole("checkbox", "Food");
    await pressButton("Done");
    await pressButton("Save chart");
    await emitLayoutEvents();
    expect(getSlider()).toHaveAccessibilityValue({
      text: "1 Jan 2027 – 7 Jan 2027, Expense 180.00 EUR",
    });
  });

  test("a screen reader's increment action selects the next pie slice", async () => {
    await createChart("Pie");
    await performAccessibilityAction(getSlider(/^Expense by category/), "increment");
    expect(getSlider(/^Expense by category/)).toHaveAccessibilityValue({
      text: /^Uncategorized, 92\.00 EUR/,
    });
  });
});
