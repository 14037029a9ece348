import type { Queryable } from "@homesum/database/connection.ts";
import { type ProfileRow, profiles } from "@homesum/database/tables/profiles.ts";
import { identities } from "@homesum/database/tables/sign-in.ts";
import { conflict, Refusal } from "@homesum/domain/api/refusal.ts";
import {
  EMAIL_CODE_NEEDED,
  type IdentityProof,
  type IdentityProvider,
  type Session,
} from "@homesum/domain/sign-in/schemas.ts";
import { and, eq, getTableColumns } from "drizzle-orm";
import type { Runtime } from "../../runtime.ts";
import type { Identity } from "../../services/identity-tokens.ts";
import { findOrCreateProfile } from "../profile/profile.ts";
import { withSpentCode } from "./email-codes.ts";
import { startSession } from "./sessions.ts";

const NAMES: Record<IdentityProvider, string> = { apple: "Apple", google: "Google" };

export async function signInWithIdentity(
  runtime: Runtime,
  provider: IdentityProvider,
  proof: IdentityProof,
): Promise<Session> {
  const { subject, email, vouchesForEmail } = await verifyProof(runtime, provider, proof);
  const now = runtime.clock();
  const known = await profileOfIdentity(runtime.db, provider, subject);
  if (known) return startSession(runtime.db, known, now);

  async function join(db: Queryable, provedEmail: string): Promise<Session> {
    const profile = await findOrCreateProfile(db, provedEmail, now);
    await db
      .insert(identities)
      .values({ provider, subject, userId: profile.id, createdAt: now })
      .onConflictDoNothing();
    return startSession(db, profile, now);
  }

  if (email && vouchesForEmail) return runtime.db.transaction((db) => join(db, email));
  const claimed = proof.email ?? email;
  if (claimed && proof.code)
    return withSpentCode(runtime, claimed, proof.code, (db) => join(db, claimed));
  throw conflict(
    EMAIL_CODE_NEEDED,
    `${NAMES[provider]} cannot confirm your email address. Confirm it once with an emailed code.`,
  );
}

async function verifyProof(
  { identityProviders, clock, log }: Runtime,
  provider: IdentityProvider,
  { idToken, nonce }: IdentityProof,
): Promise<Identity> {
  const name = NAMES[provider];
  const verifier = identityProviders?.[provider];
  if (!verifier) {
    const message = `This server is not set up for ${name} sign-in. Use your email address.`;
    throw new Refusal(422, "provider_not_configured", message);
  }
  const identity = await verifier.verify(idToken, nonce, clock()).catch((err: Error) => {
    log.error({ err, provider }, "reading a provider's keys failed");
    throw new Refusal(503, "provider_unreachable", `${name} cannot be reached. Try again.`);
  });
  if (identity) return identity;
  throw new Refusal(401, "invalid_id_token", `${name} did not confirm this sign-in. Try again.`);
}

async function profileOfIdentity(
  db: Queryable,
  provider: IdentityProvider,
  subject: string,
): Promise<ProfileRow | undefined> {
  const [profile] = await db
    .select(getTableColumns(profiles))
    .from(identities)
    .innerJoin(profiles, eq(profiles.id, identities.userId))
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  return profile;
}
