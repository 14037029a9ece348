import { feedsForFile, withStatus } from "@homesum/test/support/local-feeds.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { YESTERDAY } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test } from "vitest";
import { backfillRates } from "./backfill.ts";

const server = serverForFile();
const feeds = feedsForFile();
beforeEach(async () => {
  await server.sql`delete from backfilled_days`;
});

const day = (number) => `2027-01-0${number}`;
const reply = (date, rates = { EUR: `0.9${date.at(-1)}` }) => ({ base: "USD", date, rates });

async function backfill(from, answer) {
  const address = feeds.serve("/past", (response, url) =>
    answer(url.searchParams.get("on"), response),
  );
  const waits = [];
  const { db, clock } = server.runtime;
  const history = {
    template: `${address}?on={date}`,
    clock,
    wait: async (seconds) => waits.push(seconds),
  };
  feeds.requests = [];
  const result = await backfillRates(db, history, from);
  return { ...result, waits, asked: feeds.requests.map(({ url }) => url.searchParams.get("on")) };
}

async function stored(code) {
  const rows = await server.sql`select rate from rates where code = ${code} order by date`;
  return rows.map(({ rate }) => rate);
}

test("it fills missing days and missing codes, and replaces nothing", async () => {
  await server.setRates(day(5), { EUR: "0.5", VND: "25000" });
  await server.setRates(day(6), { EUR: "0.6" });
  const result = await backfill(day(3), (date) => reply(date, { EUR: 0.9, VND: 26000 }));

  expect(result).toMatchObject({ asked: [day(4), day(3), day(6)], ratesAdded: 5, failures: [] });
  expect(await stored("EUR")).toEqual(["0.9", "0.9", "0.5", "0.6"]);
  expect(await stored("VND")).toEqual(["26000", "26000", "25000", "26000"]);
});

test("a second run asks only for the days that failed, and for no weekend again", async () => {
  const market = (date) => reply(date < day(4) ? day(1) : date);
  const first = await backfill(day(1), (date) =>
    date === day(5) ? { error: "busy" } : market(date),
  );
  expect(first.failures).toMatchObject([{ date: day(5) }]);

  expect((await backfill(day(1), market)).asked).toEqual([day(5)]);
  expect(await stored("EUR")).toEqual(["0.91", "0.94", "0.95", "0.96"]);
});

test("a day that was not published yet is asked for again", async () => {
  await backfill(YESTERDAY, () => reply(day(5)));
  expect(await backfill(YESTERDAY, (_, response) => withStatus(404)(response))).toMatchObject({
    daysNotFound: 1,
    failures: [],
  });
  await backfill(YESTERDAY, (date) => reply(date));
  expect(await stored("EUR")).toEqual(["0.95", "0.96"]);
});

test("it waits as each 429 asks", async () => {
  const refusals = [{ "Retry-After": "7" }, { "Retry-After": "Thu, 07 Jan 2027 12:01:30 GMT" }, {}];
  const { waits } = await backfill(YESTERDAY, (date, response) =>
    refusals.length > 0 ? withStatus(429, refusals.shift())(response) : reply(date),
  );
  expect(waits).toEqual([7, 90, 8]);
  expect(await stored("EUR")).toEqual(["0.96"]);
});

test.each([
  ["keeps failing", withStatus(500), 5],
  ["keeps answering 429", withStatus(429), 9],
  ["asks for a day's wait", withStatus(429, { "Retry-After": "86400" }), 1],
  ["answers with today's rates", () => reply(day(7)), 5],
])("it stops when the feed %s", async (_, answer, requests) => {
  const { asked, failures } = await backfill("2026-01-01", (_date, response) => answer(response));
  expect(asked).toHaveLength(requests);
  expect(failures[0].date).toBe(YESTERDAY);
  expect(await stored("EUR")).toEqual([]);
});

test("a coin's price under a currency's code is held back", async () => {
  const result = await backfill(day(4), (date) =>
    reply(date, { MNT: date === day(5) ? 1.25 : 3500 }),
  );
  expect([...result.heldBack]).toEqual(["MNT"]);
  expect(await stored("MNT")).toEqual(["3500", "3500"]);
});
