import { CATALOGUE } from "@homesum/domain/currencies/catalogue.ts";
import { feedsForFile, withStatus } from "@homesum/test/support/local-feeds.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { NOON, TODAY, YESTERDAY } from "@homesum/test/support/test-server.ts";
import { expect, test } from "vitest";
import { jobs } from "../../jobs.ts";
import { startJobQueue } from "../../services/job-queue.ts";
import { refreshRates } from "./hourly-feeds.ts";
import { importRates } from "./importing.ts";
import { readRates } from "./reading/read-rates.ts";

const server = serverForFile();
const feeds = feedsForFile();
const KEY = "hush0123456789";
const HOUR_MS = 3_600_000;

const dated = (rates, date = TODAY) => ({ base: "USD", date, rates });
const timed = (rates, time) => ({ base: "USD", timestamp: Date.parse(time) / 1000, rates });

function runtimeWith(fiat, coins = []) {
  const addresses = (kind, answers) =>
    answers.map((answer, at) => `${feeds.serve(`/${KEY}/${kind}${at}`, answer)}?key=${KEY}`);
  const urls = {
    RATES_FEED_URLS: addresses("fiat", fiat),
    CRYPTO_FEED_URLS: addresses("coins", coins),
  };
  return { ...server.runtime, settings: { ...server.runtime.settings, ...urls } };
}

/** Reads feeds with these answers an hour on, and gives what was logged. */
async function nextHour(fiat, coins, timeoutMs) {
  server.setNow(server.runtime.clock().getTime() + HOUR_MS);
  server.logLines.length = 0;
  await refreshRates(runtimeWith(fiat, coins), timeoutMs);
  return server.logLines.join("");
}

async function latest(field = "rate") {
  const { items } = await (await server.newUser()).get("/rates/latest");
  return Object.fromEntries(items.map((item) => [item.code, item[field]]));
}

const importFile = (reply) =>
  importRates(
    server.runtime.db,
    readRates(Buffer.from(JSON.stringify(reply))),
    server.runtime.clock(),
  );

test("a server reads its feeds as soon as it starts", async () => {
  const queue = await startJobQueue(runtimeWith([dated({ EUR: 0.9 })]), jobs);
  try {
    await expect.poll(() => latest(), { timeout: 20_000 }).toEqual({ EUR: "0.9" });
  } finally {
    await queue.stop();
  }
});

test("the first feed with a code wins, and users see only its host", async () => {
  const log = await nextHour(
    [withStatus(503), dated({ EUR: 0.9, BTC: 0.00001 }), dated({ EUR: 0.8, JPY: 150 })],
    [dated({ BTC: 0.00002, ETH: 0.0003 })],
  );
  expect(await latest()).toEqual({ EUR: "0.9", JPY: "150", BTC: "0.00001", ETH: "0.0003" });
  expect((await latest("source")).EUR).toBe(feeds.host);
  expect(log).not.toContain(KEY);
});

test("a login in a feed's address is sent, and not logged", async () => {
  const runtime = runtimeWith([dated({ EUR: 0.9 })]);
  const [address] = runtime.settings.RATES_FEED_URLS;
  runtime.settings.RATES_FEED_URLS = [address.replace("//", `//me:${KEY}@`)];
  await refreshRates(runtime);
  expect(feeds.requests[0].headers.authorization).toBe(`Basic ${btoa(`me:${KEY}`)}`);
  expect(await latest("source")).toEqual({ EUR: feeds.host });
  expect(server.logLines.join("")).not.toContain(KEY);
});

test.each([
  ["never answers", () => {}, "took more than", 300],
  ["stalls amid its reply", (response) => void response.write('{"rates":'), "took more than", 300],
  ["drops the connection", (response) => void response.destroy(), "could not be reached"],
  ["answers 500", withStatus(500), "status 500"],
  ["is oversized", JSON.stringify(dated({ EUR: 0.8 })) + " ".repeat(5_000_000), "larger than 5 MB"],
  [
    "answers an error with 200",
    { ...dated({ EUR: 0.8 }), error: `bad key ${KEY}` },
    "error message",
  ],
  ["answers with a web page", `<html>No access for ${KEY}</html>`, "neither JSON nor"],
  ["echoes its key as a date", dated({ EUR: 0.8 }, KEY), "Use a date"],
  ["is dated far ahead", dated({ EUR: 0.8 }, "2072-01-07"), "in the future"],
])("the old rates stay when a feed %s", async (_, answer, problem, timeoutMs) => {
  await nextHour([dated({ EUR: 0.9 })]);
  const log = await nextHour([answer], [], timeoutMs);
  expect(await latest()).toEqual({ EUR: "0.9" });
  expect(log).toContain(problem);
  expect(log).not.toContain(KEY);
});

test("a fiat rate over 10 times off is held back until a file loads the jump", async () => {
  await server.setRates(YESTERDAY, { IRR: "42000", SYP: "13000", ARS: "100", LUNA: "1" });
  const reply = dated({ IRR: 1100000, SYP: 130, ARS: 1000, LUNA: 5000 });
  expect(await nextHour([reply])).toMatch(/"codes":\["IRR","SYP"\].*held back/);
  expect(await latest()).toEqual({ IRR: "42000", SYP: "13000", ARS: "1000", LUNA: "5000" });

  await importFile(dated({ IRR: 1000000 }));
  await nextHour([reply, dated({ SYP: 13001 })]);
  expect(await latest()).toMatchObject({ IRR: "1100000", SYP: "13001" });
});

test("the tugrik and the coin that trades as MNT are two codes with two rates", async () => {
  const user = await server.newUser({ primaryCurrency: "USD" });
  await user.addAccount("MNT", "350000");
  await user.addAccount("MANTLE", "10");
  const coins = [{ date: TODAY, usd: { mnt: 1.25, eur: 7 } }];

  await nextHour([], coins);
  expect(await user.get("/net-worth")).toMatchObject({ total: "8.00", unpriced: ["MNT"] });
  await nextHour([dated({ MNT: 3500 })], coins);
  await nextHour([dated({ MNT: 1.25 })], coins);
  expect(await latest()).toEqual({ MNT: "3500", MANTLE: "1.25" });
  expect((await user.get("/net-worth")).total).toBe("108.00");
});

test("a feed of coins that also lists every currency does not price the coin as the tugrik", async () => {
  const world = CATALOGUE.filter(({ kind }) => kind === "fiat").map(({ code }) => [code, 3500]);
  await nextHour([], [dated({ ...Object.fromEntries(world), USD: 1, BTC: 0.00001 })]);
  expect(await latest()).toEqual({ BTC: "0.00001" });
});

test("an older reply does not become today's rate", async () => {
  await nextHour([timed({ EUR: 0.9 }, NOON)]);
  await nextHour([timed({ EUR: 0.8 }, `${TODAY}T09:00:00Z`)]);
  await nextHour([dated({ EUR: 0.7, JPY: 150 }, YESTERDAY)]);
  expect(await latest()).toEqual({ EUR: "0.9", JPY: "150" });
  expect(await latest("asOf")).toEqual({ EUR: NOON, JPY: `${YESTERDAY}T00:00:00Z` });
});

test("a file's rate for a day to come does not hold up the feed", async () => {
  await importFile(dated({ EUR: 0.5 }, "2027-01-08"));
  await nextHour([dated({ EUR: 0.9 })]);
  expect(await latest()).toEqual({ EUR: "0.9" });
});

test("a correction stands until the feed gives another figure", async () => {
  const second = dated({ EUR: 0.7 });
  await nextHour([dated({ EUR: 0.99 }), second]);
  await importFile(dated({ EUR: 0.9 }));
  await nextHour([dated({ EUR: 0.99 }), second]);
  await nextHour([dated({ EUR: "0.990" }), second]);
  server.setNow("2027-01-12T12:00:00Z");
  await nextHour([dated({ EUR: 0.99 })]);
  await nextHour([dated({ EUR: 0.99 }, "2027-01-12")]);
  expect(await latest()).toEqual({ EUR: "0.9" });

  await nextHour([dated({ EUR: 0.91 }, "2027-01-12")]);
  expect(await latest()).toEqual({ EUR: "0.91" });
});

test("hourly rates are kept for three days, and each day's last one for good", async () => {
  for (let hour = 1; hour <= 80; hour += 1) {
    const time = new Date(Date.parse(NOON) + hour * HOUR_MS).toISOString();
    await nextHour([timed({ JPY: 100 + hour }, time)]);
  }
  const [kept] = await server.sql`select min(rate), max(rate) from hourly_rates`;
  expect(kept).toEqual({ min: "108", max: "180" });
  const closes = await server.sql`select rate from rates order by date`;
  expect(closes.map(({ rate }) => rate)).toEqual(["111", "135", "159", "180"]);
});
