import {
  createUserWithHistory,
  dragFinger,
  getPlotPosition,
  openChart,
} from "./pages/net-worth-chart.ts";
import { expect, test } from "./support/fixtures.ts";

// A short viewport, so that the page can scroll.
test.use({ viewport: { width: 390, height: 640 } });

let chart;
let january1;
let january3;
test.beforeEach(async ({ server, phone }) => {
  const { user } = await createUserWithHistory(server);
  chart = await openChart(phone, user);
  await phone.choose("7D");
  await expect(chart.change).toHaveText("+55.00since 31 Dec 2026");
  january1 = await getPlotPosition(phone, 1 / 7);
  january3 = await getPlotPosition(phone, 3 / 7);
});

test("the header follows a horizontal drag until the finger lifts", async ({ phone }) => {
  const liftFinger = await dragFinger(phone, january1, january3);
  await expect(chart.date).toHaveText("3 Jan 2027");
  await expect(chart.total).toHaveText("1,490.00 EUR");

  await liftFinger();
  await expect(chart.date).toHaveText("Today");
  await expect(chart.total).toHaveText("1,545.00 EUR");
});

test("a vertical drag scrolls the page and selects nothing", async ({ phone }) => {
  const initialTop = (await chart.plot.boundingBox()).y;
  await dragFinger(phone, january3, { x: january3.x, y: january3.y - 150 });
  await expect.poll(async () => (await chart.plot.boundingBox()).y).toBeLessThan(initialTop - 50);
  await expect(chart.tooltip).toBeHidden();
});

test("a long press selects the day under the finger", async ({ phone }) => {
  await dragFinger(phone, january3, january3, 0);
  await expect(chart.tooltip).toHaveText("3 Jan 20271,490.00 EUR");
});

test("a tap toggles the selection of a day", async ({ phone }) => {
  await phone.page.touchscreen.tap(january3.x, january3.y);
  await expect(chart.tooltip).toHaveText("3 Jan 20271,490.00 EUR");
  await phone.page.touchscreen.tap(january3.x, january3.y);
  await expect(chart.tooltip).toBeHidden();
});

test("the mouse selects a day while it hovers", async ({ phone }) => {
  await phone.page.mouse.move(january3.x, january3.y, { steps: 5 });
  await expect(chart.tooltip).toHaveText("3 Jan 20271,490.00 EUR");
  await phone.page.mouse.move(0, 0);
  await expect(chart.tooltip).toBeHidden();
});

test("keys step through the days, and each is announced", async () => {
  await chart.plot.press("Home");
  await chart.plot.press("ArrowRight");
  await expect(chart.plot).toHaveAttribute("aria-valuetext", "1 Jan 2027, Net worth 1,490.00 EUR");
});

test("the accessible name summarizes the line", async () => {
  await expect(chart.plot).toHaveAccessibleName(
    "Net worth: from 1,490.00 EUR on 31 Dec 2026 to 1,545.00 EUR on 7 Jan 2027. " +
      "Highest 1,545.00 EUR on 4 Jan 2027. Lowest 1,490.00 EUR on 31 Dec 2026.",
  );
});

test("the marker lies on the drawn line at both ends", async ({ phone }) => {
  const line = await chart.lines
    .locator("path[fill=none]")
    .evaluate((path) => path.getBoundingClientRect().toJSON());
  for (const [key, x, y] of [
    ["Home", line.left, line.bottom],
    ["End", line.right, line.top],
  ]) {
    await chart.plot.press(key);
    const marker = await phone.testId("chart-marker").boundingBox();
    expect(marker.x + marker.width / 2).toBeCloseTo(x, 0);
    expect(marker.y + marker.height / 2).toBeCloseTo(y, 0);
  }
});
