import { randomUUID } from "node:crypto";
import { errorReplySchema } from "@homesum/domain/api/refusal.ts";
import { routes } from "@homesum/server/http/routes.ts";
import fc from "fast-check";
import { expect, test } from "vitest";
import { fullUser, rowsByTable } from "../support/full-user.ts";
import { serverForFile } from "../support/server-for-file.ts";
import { YESTERDAY } from "../support/test-server.ts";
import { buildValidRequests } from "./valid-requests.ts";

const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 8);
const CLIENT_ERROR_STATUSES = [401, 402, 404, 409, 413, 422, 429];
const AGGREGATE_PATHS = [
  "/net-worth",
  "/snapshots?group=year",
  "/reports/income-expense?group=year",
  "/goals",
  "/subscriptions",
  "/transactions",
];

const EDGE_NUMBERS = [
  "0",
  "-0",
  "-1",
  "1e5",
  "NaN",
  "Infinity",
  "0x10",
  "1,5",
  ".5",
  "5.",
  "١٢",
  "0.001",
  "9".repeat(20),
  "9".repeat(21),
  `0.${"0".repeat(39)}1`,
  1e308,
  -1,
  0.1,
];
const EDGE_DATES = [
  "1969-12-31",
  "1970-01-01",
  "2100-12-31",
  "2101-01-01",
  "2027-02-29",
  "0000-00-00",
  "2027-1-7",
  "2027-01-07T00:00:00Z",
  "2100-12-31..1970-01-01",
];
const EDGE_TEXTS = [
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "%",
  "_",
  "\\",
  "'",
  '"',
  "'; select 1; --",
  "__proto__",
  "constructor",
  "a\r\nb",
  "x".repeat(5000),
];
const ENUM_VALUES = [
  "transfer",
  "adjustment",
  "income",
  "card",
  "paused",
  "day",
  "JPY",
  "BTC",
  "ZZZZ",
  "Pacific/Kiritimati",
  "+14:00",
];

const server = serverForFile();
const endpointsWithInput = routes
  .map(({ endpoint }) => endpoint)
  .filter(({ path, query, body }) => query || body || path.includes(":id"));

function generateFieldValues(ids) {
  return fc.oneof(
    fc.constantFrom(...EDGE_NUMBERS),
    fc.constantFrom(...EDGE_DATES),
    fc.constantFrom(...EDGE_TEXTS),
    fc.constantFrom(...ENUM_VALUES),
    fc.constantFrom(undefined, null, true, [], {}, ...Object.values(ids)),
    fc.string({ unit: "binary" }),
    fc.jsonValue({ maxDepth: 2 }),
  );
}

/** Lists the key path of every nested property of `value`. */
function listFieldPaths(value) {
  if (value === null || typeof value !== "object") return [];
  return Object.keys(value).flatMap((key) => [
    [key],
    ...listFieldPaths(value[key]).map((path) => [key, ...path]),
  ]);
}

function replaceField(container, [key, ...remainingPath], value) {
  const copy = structuredClone(container);
  copy[key] =
    remainingPath.length === 0 ? value : replaceField(container[key], remainingPath, value);
  return copy;
}

/** Percent-encodes any `value`. The Buffer replaces lone surrogates, which have no URL encoding. */
function encodeUrlValue(value) {
  const text = typeof value === "string" ? value : String(JSON.stringify(value));
  return encodeURIComponent(Buffer.from(text).toString());
}

function sendRequest(user, { method, path }, { id, query, body }) {
  const parameters = Object.entries(query ?? {})
    .slice(0, 20)
    .map((entry) => entry.map(encodeUrlValue).join("="));
  const url = `${path.replace(":id", encodeUrlValue(id))}?${parameters.join("&")}`;
  return user.send(method.toUpperCase(), url, body);
}

test.each(endpointsWithInput)(
  "$method $path handles or cleanly rejects generated input",
  async (endpoint) => {
    await server.setRates(YESTERDAY, { EUR: "0.9" });
    const user = await fullUser(server);
    const ids = { ...user.ids, dollarAccount: (await user.addAccount("USD")).id };
    const buildValidRequest = () =>
      endpoint.query || endpoint.body
        ? buildValidRequests(ids)[`${endpoint.method} ${endpoint.path}`]
        : { id: randomUUID() };
    const fieldPaths = listFieldPaths(buildValidRequest());
    expect(fieldPaths, "buildValidRequests lacks this route").not.toEqual([]);

    let storedRows = await rowsByTable(server, user.id);
    async function checkMutation(fieldPath, value) {
      const response = await sendRequest(
        user,
        endpoint,
        replaceField(buildValidRequest(), fieldPath, value),
      );
      const previousRows = storedRows;
      storedRows = await rowsByTable(server, user.id);
      if (response.status < 300) return;
      expect(CLIENT_ERROR_STATUSES).toContain(response.status);
      expect(errorReplySchema.parse(response.body).error.message).not.toBe("");
      expect(storedRows).toEqual(previousRows);
    }
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...fieldPaths), generateFieldValues(ids), checkMutation),
      {
        numRuns: RUNS_PER_FIELD * fieldPaths.length,
      },
    );

    // An accepted value must not break a later computation either.
    await user.post("/catch-up");
    for (const path of AGGREGATE_PATHS)
      expect((await user.send("GET", path)).status, path).toBe(200);
  },
);
