import { createHash, generateKeyPair, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";
import { connectIdentityProviders } from "@homesum/server/services/identity-providers.ts";
import { productionSettingsSchema, readSettings } from "@homesum/server/settings.ts";
import { SignJWT } from "jose";
import { afterAll, beforeAll, beforeEach } from "vitest";

export const BUNDLE_ID = "app.homesum.test";

const USUAL_CLAIMS = {
  apple: { iss: "https://appleid.apple.com", aud: BUNDLE_ID },
  google: { iss: "https://accounts.google.com", aud: "ios-client" },
};

// Node 20 deadlocks if a garbage collection runs during the export of a `generateKeyPairSync` key.
const generateKeyPairAsync = promisify(generateKeyPair);

export async function createSigningKey() {
  const keyPair = await generateKeyPairAsync("rsa", { modulusLength: 2048 });
  return { kid: randomUUID(), ...keyPair };
}

/** Serves Apple's and Google's key sets and Apple's REST API on loopback, for `server`. */
export function identityProviderFor(server) {
  let clientKey;
  const provider = {
    /** The body that the app would send. */
    async proof(name, claims = {}, key = provider.key) {
      const nonce = randomUUID();
      const idToken = await new SignJWT({
        ...USUAL_CLAIMS[name],
        sub: randomUUID(),
        email: `${randomUUID()}@gmail.com`,
        email_verified: true,
        nonce: createHash("sha256").update(nonce).digest("hex"),
        exp: server.runtime.clock() / 1000 + 600,
        ...claims,
      })
        .setProtectedHeader({ alg: key.alg ?? "RS256", kid: key.kid })
        .sign(key.privateKey);
      return { idToken, nonce };
    },
  };

  const http = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    const { kid, publicKey } = provider.key;
    const replies = {
      "/keys": { keys: [{ kid, ...publicKey.export({ format: "jwk" }) }] },
      "/token": { refresh_token: `refresh-for-${form.code}` },
    };
    if (request.method === "POST") provider.posts.push({ path: request.url, ...form });
    if (provider.brokenPath === request.url) response.writeHead(500).end();
    else response.end(JSON.stringify(replies[request.url]));
  });

  beforeAll(async () => {
    clientKey = await generateKeyPairAsync("ec", { namedCurve: "P-256" });
    provider.clientPublicKey = clientKey.publicKey;
    provider.key = await createSigningKey();
    await once(http.listen(0, "127.0.0.1"), "listening");
  });
  beforeEach(() => {
    Object.assign(provider, { posts: [], brokenPath: null });
    const url = `http://127.0.0.1:${http.address().port}`;
    const { DATABASE_URL, AUTH_SECRET } = server.runtime.settings;
    const settings = readSettings(productionSettingsSchema, {
      DATABASE_URL,
      AUTH_SECRET,
      SMTP_URL: "smtp://127.0.0.1",
      MAIL_FROM: "homesum@example.com",
      GOOGLE_CLIENT_IDS: "ios-client,web-client",
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_TEAM_ID: "TEAM",
      APPLE_KEY_ID: "KEY",
      APPLE_PRIVATE_KEY: clientKey.privateKey.export({ type: "pkcs8", format: "pem" }),
    });
    const addresses = { appleAuth: url, googleKeys: `${url}/keys` };
    server.runtime.identityProviders = connectIdentityProviders(settings, addresses);
  });
  afterAll(() => http.close().closeAllConnections());
  return provider;
}
