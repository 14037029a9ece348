import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY, YESTERDAY } from "@homesum/test/support/test-server.ts";
import { expect, test } from "vitest";

const server = serverForFile();
const readEuroRate = async (user) => (await user.get("/rates/latest")).items[0].rate;

test("a corrected rate replaces the cached listing", async () => {
  const user = await server.newUser();
  await server.setRates(TODAY, { EUR: "0.9" });
  await readEuroRate(user);
  await server.setRates(TODAY, { EUR: "0.8" });
  expect(await readEuroRate(user)).toBe("0.8");
});

test("users on different dates do not share a cached listing", async () => {
  server.setNow(`${TODAY}T01:00:00Z`);
  await server.setRates(YESTERDAY, { EUR: "0.9" });
  await server.setRates(TODAY, { EUR: "0.8" });
  expect(await readEuroRate(await server.newUser({ timeZone: "Asia/Tokyo" }))).toBe("0.8");
  expect(await readEuroRate(await server.newUser({ timeZone: "America/Lima" }))).toBe("0.9");
});
