import { writeDate } from "@homesum/domain/dates/plain-date.ts";

export function locateChart(phone) {
  return {
    date: phone.testId("range-header-label"),
    total: phone.testId("chart-total"),
    change: phone.testId("change-line"),
    plot: phone.role("slider"),
    lines: phone.testId("chart-line"),
    tooltip: phone.testId("chart-tooltip"),
    valueTicks: phone.testId("value-tick"),
    dateTicks: phone.testId("date-tick"),
    /** The sum, followed by balance changes, exchange rates and newly counted. */
    movement: phone.testId(/^movement-/),
  };
}

/** Returns the viewport position at `ratio` (0 to 1) of the first line's width. */
export async function getPlotPosition(phone, ratio) {
  const { lines, plot } = locateChart(phone);
  const { x, width } = await lines
    .locator("path")
    .first()
    .evaluate((path) => path.getBoundingClientRect().toJSON());
  const { y, height } = await plot.boundingBox();
  return { x: x + width * ratio, y: y + height / 2 };
}

/** Drags one finger from `start` to `end`, and returns a function that lifts it. */
export async function dragFinger({ page }, start, end, stepCount = 10) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await dispatchTouch("touchStart", [start]);
  for (let step = 1; step <= stepCount; step++) {
    const x = start.x + ((end.x - start.x) * step) / stepCount;
    const y = start.y + ((end.y - start.y) * step) / stepCount;
    await dispatchTouch("touchMove", [{ x, y }]);
  }
  return () => dispatchTouch("touchEnd", []);
}

export async function selectCustomRange(phone, from, to) {
  await phone.choose("Custom");
  await selectCalendarDate(phone, from);
  await selectCalendarDate(phone, to);
  await phone.tap("Use this range");
}

async function selectCalendarDate(phone, date) {
  const title = await phone
    .sheet("Custom range")
    .getByText(/^\w{3} \d{4}$/)
    .textContent();
  const monthOffset = getMonthIndex(new Date(date)) - getMonthIndex(new Date(`1 ${title} UTC`));
  const direction = monthOffset < 0 ? "Previous" : "Next";
  let remainingMonths = Math.abs(monthOffset);
  for (; remainingMonths >= 12; remainingMonths -= 12) await phone.tap(`${direction} year`);
  for (; remainingMonths > 0; remainingMonths--) await phone.tap(`${direction} month`);
  await phone.choose(writeDate(date, "d MMMM yyyy"));
}

function getMonthIndex(instant) {
  return instant.getUTCFullYear() * 12 + instant.getUTCMonth();
}

/**
 * Creates a user whose total is 800.00 EUR until February 2025. In March it gains an income of
 * 80.00 on the 1st, a rate move of 110.00 on the 11th and an account of 500.00 from the 20th.
 * A last rate move takes it from 1,490.00 to 1,545.00 on 4 January 2027.
 */
export async function createUserWithHistory(server) {
  const user = await server.newUser();
  await server.setRates("2024-01-01", { EUR: "0.80" });
  await server.setRates("2025-03-11", { EUR: "0.90" });
  await server.setRates("2027-01-04", { EUR: "0.95" });
  const account = await user.addAccount("USD", "1000", { openingDate: "2024-01-10" });
  await user.add("income", account, "100", "2025-03-01");
  await user.addAccount("EUR", "500", { openingDate: "2025-03-21" });
  return { user, account };
}

export async function openChart(phone, user) {
  await phone.open(user, "/charts");
  const chart = locateChart(phone);
  await chart.plot.waitFor();
  return chart;
}
