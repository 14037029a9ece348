import { hkdfSync } from "node:crypto";
import { appleTokens } from "@homesum/database/tables/sign-in.ts";
import { eq, isNull } from "drizzle-orm";
import { CompactEncrypt, compactDecrypt } from "jose";
import type { Runtime } from "../../runtime.ts";
import type { Job } from "../../services/job-queue.ts";

/** Three days of the job's runs. */
const MOST_TRIES = 3 * 24 * 12;

/** The user is signed in by now, so a failure is only logged. */
export async function keepAppleToken(
  runtime: Runtime,
  userId: string,
  authorizationCode: string,
): Promise<void> {
  const grants = runtime.identityProviders?.appleGrants;
  if (!grants) return;
  try {
    const token = await grants.fetchRefreshToken(authorizationCode);
    const encryptedToken = await new CompactEncrypt(Buffer.from(token))
      .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
      .encrypt(encryptionKey(runtime));
    await runtime.db.insert(appleTokens).values({ userId, encryptedToken });
  } catch (err) {
    runtime.log.error({ err }, "keeping Apple's token failed");
  }
}

/** A job, so that deleting a profile never waits for Apple. */
export const revokeAppleTokensJob: Job = {
  name: "revoke-apple-tokens",
  cron: "*/5 * * * *",
  async run(runtime) {
    const { db } = runtime;
    const due = await db.select().from(appleTokens).where(isNull(appleTokens.userId));
    for (const token of due) {
      const itsRow = eq(appleTokens.id, token.id);
      const failedTries = token.failedTries + 1;
      const isRevoked = await tryRevoking(runtime, token.encryptedToken);
      if (isRevoked || failedTries >= MOST_TRIES) await db.delete(appleTokens).where(itsRow);
      else await db.update(appleTokens).set({ failedTries }).where(itsRow);
    }
  },
};

async function tryRevoking(runtime: Runtime, encryptedToken: string): Promise<boolean> {
  const grants = runtime.identityProviders?.appleGrants;
  if (!grants) return false;
  try {
    const { plaintext } = await compactDecrypt(encryptedToken, encryptionKey(runtime));
    await grants.revoke(Buffer.from(plaintext).toString());
    return true;
  } catch (err) {
    runtime.log.error({ err }, "revoking Apple's token failed");
    return false;
  }
}

function encryptionKey({ settings }: Runtime): Uint8Array {
  return new Uint8Array(hkdfSync("sha256", settings.AUTH_SECRET, "", "apple tokens", 32));
}
