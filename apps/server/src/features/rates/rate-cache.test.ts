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

test("more concurrent requests than connections all use a changed rate", async () => {
  await server.reset();
  const users = await Promise.all(Array.from({ length: 12 }, () => server.newUser()));
  const accounts = await Promise.all(users.map((user) => user.addAccount("USD", "100")));
  await server.setRates(TODAY, { EUR: "0.7" });

  const figures = await Promise.all(
    users.flatMap((user, index) => [
      user.get("/net-worth").then(({ total }) => total),
      user.add("income", accounts[index], "100", "2027-02-01").then(({ converted }) => converted),
    ]),
  );
  expect(new Set(figures)).toEqual(new Set(["70.00"]));
});
