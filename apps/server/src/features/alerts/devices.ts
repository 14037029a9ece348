import { pushDevices } from "@homesum/database/tables/push-devices.ts";
import { and, eq, ne, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { hashOf } from "../sign-in/sessions.ts";

/** Takes the device over from whichever session had it, of this user or another. */
export async function registerDevice(
  { db, userId }: Scope,
  sessionToken: string,
  token: string,
): Promise<void> {
  const sessionHash = hashOf(sessionToken);
  await db
    .delete(pushDevices)
    .where(and(eq(pushDevices.sessionHash, sessionHash), ne(pushDevices.token, token)));
  const announcedFor = sql`case when ${pushDevices.userId} = ${userId} then ${pushDevices.announcedFor} end`;
  await db
    .insert(pushDevices)
    .values({ token, userId, sessionHash })
    .onConflictDoUpdate({ target: pushDevices.token, set: { userId, sessionHash, announcedFor } });
}

export async function unregisterDevice({ db }: Scope, sessionToken: string): Promise<void> {
  await db.delete(pushDevices).where(eq(pushDevices.sessionHash, hashOf(sessionToken)));
}
