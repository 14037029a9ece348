import { fullUser, rowsByTable } from "@homesum/test/support/full-user.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { expect, test } from "vitest";

const server = serverForFile();

test("a change touches only the fields that it names, and a bad one none", async () => {
  const user = await server.newUser();
  await user.patch("/profile", { timeZone: "Asia/Ho_Chi_Minh" });
  const { body } = await user.send("PATCH", "/profile", {
    primaryCurrency: "USD",
    timeZone: "Mars",
  });
  expect(Object.keys(body.error.fields)).toEqual(["timeZone"]);
  expect(await user.get("/profile")).toMatchObject({
    primaryCurrency: "EUR",
    timeZone: "Asia/Ho_Chi_Minh",
  });
});

test("deleting a profile leaves no row of it in any table, and all of another's", async () => {
  const [leaver, stayer] = [await fullUser(server), await fullUser(server)];
  const kept = await rowsByTable(server, stayer.id);
  for (const [table, rows] of Object.entries(kept)) expect(rows, table).not.toHaveLength(0);

  await leaver.delete("/profile");
  expect(Object.values(await rowsByTable(server, leaver.id)).flat()).toEqual([]);
  expect(await server.sql`select from profiles where email = ${leaver.email}`).toHaveLength(0);
  expect((await leaver.send("GET", "/profile")).status).toBe(401);
  expect(await rowsByTable(server, stayer.id)).toEqual(kept);
});
