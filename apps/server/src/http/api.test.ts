import { randomUUID } from "node:crypto";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { startTestServer, TODAY } from "@homesum/test/support/test-server.ts";
import { Validator } from "@seriousme/openapi-schema-validator";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { routes } from "./routes.ts";

const server = serverForFile();
let user;
beforeEach(async () => {
  user = await server.newUser();
});

async function serverWith(environment) {
  const other = await startTestServer({ environment });
  onTestFinished(other.stop);
  return other;
}

const DEEP = `${"[".repeat(200_000)}${"]".repeat(200_000)}`;

test.each([
  ["an unknown route", "GET /nowhere", undefined, 404, "not_found"],
  ["an unknown method", "PUT /profile", {}, 404, "not_found"],
  ["a malformed id", "GET /accounts/%00%ff", undefined, 404, "not_found"],
  ["a body over 1 MB", "POST /suggestions", { text: "x".repeat(2 ** 20) }, 413, "too_large"],
  ["malformed JSON", "POST /suggestions", '{"text":', 422, "invalid"],
  ["no body", "POST /suggestions", undefined, 422, "invalid"],
  ["a body that is no object", "POST /suggestions", "null", 422, "invalid"],
  ["deep nesting", "POST /transactions/batch", `{"items":${DEEP}}`, 422, "invalid"],
  ["a NUL in a body", "POST /suggestions", { text: "a\0b" }, 422, "invalid"],
  ["a NUL in an address", "POST /auth/code", { email: "a\0@example.com" }, 422, "invalid"],
  ["a NUL in a query", "GET /transactions?q=a%00b", undefined, 422, "invalid"],
])("%s is refused in the error shape", async (_case, call, sent, status, code) => {
  const reply = await user.send(...call.split(" "), sent);
  expect(reply).toMatchObject({ status, body: { error: { code, message: expect.any(String) } } });
});

test.each(["/health", "/profile", "/nowhere"])("%s has the security headers", async (path) => {
  const { headers } = await server.anonymous.send("GET", path);
  expect(Object.fromEntries(headers)).toMatchObject({
    "cache-control": "no-store",
    "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
    "strict-transport-security": expect.stringContaining("max-age"),
    "x-content-type-options": "nosniff",
  });
});

test("a browser origin is allowed only when it is listed", async () => {
  const allowed = async ({ url }, Origin) => {
    const { headers } = await fetch(`${url}/profile`, { method: "OPTIONS", headers: { Origin } });
    return headers.get("Access-Control-Allow-Origin");
  };
  const listing = await serverWith({ ALLOWED_ORIGINS: "https://App.example.com/" });
  expect(await allowed(server, "https://app.example.com")).toBeNull();
  expect(await allowed(listing, "https://app.example.com")).toBe("https://app.example.com");
  expect(await allowed(listing, "https://example.com")).toBeNull();
});

test.each([
  ["", 1],
  ["1", 2],
  ["2", 3],
])("TRUSTED_PROXIES=%s tells %i clients apart", async (TRUSTED_PROXIES, clients) => {
  const { url, sql } = await serverWith({ TRUSTED_PROXIES });
  for (const forwarded of ["a, b, c", "x, b, c", "a, x, c", "a, b, x", "a, y, x"]) {
    await fetch(`${url}/auth/code`, {
      method: "POST",
      headers: { "X-Forwarded-For": forwarded },
      body: JSON.stringify({ email: `${randomUUID()}@example.com` }),
    });
  }
  expect(await sql`select distinct client_hash from sign_in_codes`).toHaveLength(clients);
});

test.each([
  ["a user", () => user.send("GET", "/profile")],
  ["a client that is signing in", () => server.anonymous.send("POST", "/auth/verify", {})],
])("%s gets 2,000 requests in 10 seconds", async (_who, send) => {
  // The limiter forgets by a timer, and the pool connects by one, so it is filled first.
  await Promise.all(Array.from({ length: 20 }, () => server.sql`select 1`));
  vi.useFakeTimers({ toFake: ["Date", "setTimeout"], now: Date.now() + 10_000 });
  onTestFinished(() => vi.useRealTimers());
  for (let burst = 0; burst < 100; burst++) {
    const replies = await Promise.all(Array.from({ length: 20 }, send));
    expect(replies.map(({ status }) => status)).not.toContain(429);
  }
  const { status, headers } = await send();
  expect([status, headers.get("Retry-After")]).toEqual([429, "10"]);
  expect((await (await server.newUser()).send("GET", "/profile")).status).toBe(200);
  vi.setSystemTime(Date.now() + 10_000);
  expect((await send()).status).not.toBe(429);
});

test("the log holds no token, note, amount or search, also when a query fails", async () => {
  const account = await user.addAccount("EUR");
  const note = "Therapy\n    at Therapy Street";
  await user.add("expense", account, "7654.31", TODAY, { note });
  await user.get("/transactions?q=Therapy");
  await server.sql`alter table transactions add constraint broken check (amount <> 7654.32)`;
  const quiet = vi.spyOn(console, "error").mockImplementation(() => {});
  await expect(user.add("expense", account, "7654.32", TODAY, { note })).rejects.toThrow(
    '500: {"error":{"code":"internal","message":"Something went wrong on the server. Try again."}}',
  );
  quiet.mockRestore();

  expect(JSON.parse(server.logLines.at(-2))).toMatchObject({
    route: "/transactions",
    err: {
      code: "23514",
      constraint: "broken",
      stack: expect.arrayContaining([expect.stringContaining("features/transactions")]),
    },
  });
  expect(server.logLines.join("")).not.toMatch(new RegExp(`therapy|7654\\.3|${user.token}`, "i"));
});

test("health is 503 while the database gives no answer", async () => {
  const health = async () => (await server.anonymous.send("GET", "/health")).status;
  const { sql } = server;
  const pool = await Promise.all(Array.from({ length: sql.options.max }, () => sql.reserve()));
  expect(await health()).toBe(503);
  for (const connection of pool) connection.release();
  expect(await health()).toBe(200);
});

test("the OpenAPI document is valid and has every route", async () => {
  const document = await server.anonymous.get("/openapi.json");
  expect(await new Validator().validate(document)).toEqual({ valid: true });
  expect(Object.values(document.paths).flatMap(Object.keys)).toHaveLength(routes.length);
});
