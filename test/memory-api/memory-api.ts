import { randomUUID } from "node:crypto";
import { apiUser } from "../support/api-user.ts";
import { createAxiosAdapter } from "./axios-adapter.ts";
import { dispatchRequest } from "./dispatch.ts";
import { saveRates } from "./routes/rates.ts";
import { startSession } from "./users.ts";

/**
 * The routes that the app calls, served from in-memory tables with the rules of `domain`. The
 * parameters are the server's `Services`, and the members match those of `startTestServer`.
 */
export function createMemoryApi({ clock, receiptVerifier, identityProviders }) {
  const store = {
    clock,
    receiptVerifier,
    identityProviders,
    users: new Map(),
    sessions: new Map(),
    signInCodes: new Map(),
    rateHistories: new Map(),
    mailbox: [],
  };

  function createClient(token) {
    return apiUser(async (method, url, body) => {
      const request = { method, url, token, bodyText: JSON.stringify(body) };
      const { status, bodyText } = await dispatchRequest(store, request);
      return { status, body: bodyText && JSON.parse(bodyText) };
    });
  }

  return {
    adapter: createAxiosAdapter(store),
    anonymous: createClient(undefined),
    mailbox: store.mailbox,
    setRates: (date, rates) => saveRates(store, date, rates),

    /** Creates a signed-in user. Defaults to the paid plan and a primary currency of EUR. */
    async newUser({ email = `${randomUUID()}@example.com`, isPro = true, ...changes } = {}) {
      const { token, profile } = startSession(store, email);
      const session = store.sessions.get(token);
      session.user.plan.granted = isPro;
      const client = createClient(token);
      await client.patch("/profile", { primaryCurrency: "EUR", ...changes });
      return { ...client, id: profile.id, email, token, getPushToken: () => session.pushToken };
    },
  };
}
