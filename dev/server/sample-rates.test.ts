import { describeCurrency, isCatalogued } from "@homesum/domain/currencies/catalogue.ts";
import { shiftDays } from "@homesum/domain/dates/plain-date.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY } from "@homesum/test/support/test-server.ts";
import { expect, test } from "vitest";
import { sampleRatesOn } from "./sample-market.ts";
import { keepSampleRates } from "./sample-rates.ts";

const server = serverForFile();
const sources = async () =>
  (await server.sql`select distinct source from rates`).map(({ source }) => source);

test("an empty database gets three years of labelled samples, and new days as they come", async () => {
  const user = await server.newUser();
  await user.addAccount("BTC", "1", { openingDate: "2024-01-01" });
  await keepSampleRates(server.runtime);

  const codes = (await user.get("/rates/latest")).items.map(({ code }) => code);
  const ofKind = (kind) => codes.filter((code) => describeCurrency(code).kind === kind);
  expect(ofKind("fiat").length).toBeGreaterThanOrEqual(40);
  expect(ofKind("crypto").length).toBeGreaterThanOrEqual(15);
  expect(codes.filter((code) => !isCatalogued(code) || code === "TON")).toEqual([]);
  expect(await user.get("/net-worth")).toMatchObject({ sampleRates: true, stale: [] });
  const before = await user.get("/snapshots?group=year");
  expect(before.points[0].unpriced).toEqual([]);

  server.setNow("2027-01-20T12:00:00Z");
  await keepSampleRates(server.runtime);
  expect((await user.get("/rates/latest")).items[0].date).toBe("2027-01-20");
  expect((await user.get("/rates/latest?on=2027-01-15")).items[0].date).toBe("2027-01-15");
  expect(await user.get(`/snapshots?group=year&to=${TODAY}`)).toEqual(before);
});

test("one real rate ends the samples", async () => {
  await keepSampleRates(server.runtime);
  await keepSampleRates(server.runtime);
  await server.setRates("2020-01-01", { EUR: "0.9" });
  await keepSampleRates(server.runtime);
  expect(await sources()).toEqual(["test"]);
  server.setNow("2027-01-20T12:00:00Z");
  await keepSampleRates(server.runtime);
  expect(await sources()).toEqual(["test"]);
});

test("a feed setting ends them before the feed has answered", async () => {
  const { runtime } = server;
  await keepSampleRates(runtime);
  expect(await sources()).toEqual(["sample"]);
  const settings = { ...runtime.settings, CRYPTO_FEED_URLS: ["http://127.0.0.1/coins"] };
  await keepSampleRates({ ...runtime, settings });
  expect(await sources()).toEqual([]);
});

test.each([
  ["EUR", 0.001, 0.006],
  ["BTC", 0.01, 0.04],
  ["USDT", 0, 0.0005],
])("%s moves by a believable share on an average day", (code, least, most) => {
  const rateOn = (day) =>
    sampleRatesOn(shiftDays(TODAY, -day)).find((sample) => sample.code === code).rate;
  const moves = Array.from({ length: 200 }, (_, day) =>
    Math.abs(rateOn(day) / rateOn(day + 1) - 1),
  );
  const average = moves.reduce((total, move) => total + move) / moves.length;
  expect(average).toBeGreaterThan(least);
  expect(average).toBeLessThan(most);
});
