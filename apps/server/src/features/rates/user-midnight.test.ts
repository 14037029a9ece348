import { feedsForFile } from "@homesum/test/support/local-feeds.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY, YESTERDAY } from "@homesum/test/support/test-server.ts";
import { expect, test } from "vitest";
import { refreshRates } from "./hourly-feeds.ts";

const server = serverForFile();
const feeds = feedsForFile();
const FIRST_READ = Date.parse("2027-01-05T00:55:00Z");

/** Reads a feed at 55 past each hour. 1 USD is 0.900 EUR at first, and 0.001 more at each read. */
async function runFeedUntil(end) {
  for (let hour = 0, time = FIRST_READ; time < Date.parse(end); hour += 1, time += 3_600_000) {
    const reply = { base: "USD", timestamp: time / 1000, rates: { EUR: `0.${900 + hour}` } };
    const settings = { ...server.runtime.settings, RATES_FEED_URLS: [feeds.serve("/", reply)] };
    server.setNow(time);
    await refreshRates({ ...server.runtime, settings });
  }
  server.setNow(end);
}

test.each([
  { timeZone: "Asia/Ho_Chi_Minh", time: "06:00:00+07:00", atMidnight: 940, now: 946 },
  { timeZone: "America/Los_Angeles", time: "20:00:00-08:00", atMidnight: 955, now: 975 },
  { timeZone: "Pacific/Kiritimati", time: "00:30:00+14:00", atMidnight: 933, now: 933 },
])(
  "at $time in $timeZone the delta runs from the user's midnight",
  async ({ timeZone, time, atMidnight, now }) => {
    await runFeedUntil(`${TODAY}T${time}`);
    const user = await server.newUser({ timeZone });
    await user.addAccount("USD", "1000", { openingDate: YESTERDAY });
    const fx = `${now - atMidnight}.00`;

    expect(await user.get("/net-worth")).toMatchObject({
      date: TODAY,
      total: `${now}.00`,
      delta: { total: fx, balance: "0.00", fx },
      stale: [],
    });
    const { points } = await user.get("/snapshots");
    expect(points).toMatchObject([
      { date: "2027-01-05", total: "923.00" },
      { date: YESTERDAY, total: `${atMidnight}.00` },
      { date: TODAY, total: `${now}.00`, fx },
    ]);

    const worthBy = async (path) => ((await user.get(path)).items[0].rate * 1000).toFixed(2);
    expect(await worthBy("/rates/latest")).toBe(`${now}.00`);
    for (const { date, total } of points)
      expect(await worthBy(`/rates/latest?on=${date}`)).toBe(total);
  },
);
