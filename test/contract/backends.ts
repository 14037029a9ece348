import { localReceipts } from "@homesum/dev/server/local-receipts.ts";
import { beforeEach, describe } from "vitest";
import { createMemoryApi } from "../memory-api/memory-api.ts";
import { serverForFile } from "../support/server-for-file.ts";
import { NOON } from "../support/test-server.ts";

/** Accepts an `idToken` that is the JSON of an `Identity`, and rejects the token `null`. */
const identityVerifier = { verify: async (idToken) => JSON.parse(idToken) };

const services = {
  receiptVerifier: localReceipts,
  identityProviders: { apple: identityVerifier, google: identityVerifier },
};

/** Runs `defineTests` once per backend. Its `api` argument is usable only in tests and hooks. */
export function describeContract(defineTests) {
  describe("server", () => defineTests(serverForFile({ services })));

  describe("in-memory API", () => {
    const api = {};
    beforeEach(() => {
      Object.assign(api, createMemoryApi({ ...services, clock: () => new Date(NOON) }));
    });
    defineTests(api);
  });
}

/** The expected reply of a refused request, for `toMatchObject`. */
export function buildErrorReply(status, code, fields) {
  return { status, body: { error: { code, ...(fields && { fields }) } } };
}
