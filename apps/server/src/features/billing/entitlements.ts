import { onlyRow } from "@homesum/database/connection.ts";
import { type ProfileRow, profiles } from "@homesum/database/tables/profiles.ts";
import { purchases } from "@homesum/database/tables/purchases.ts";
import { conflict, Refusal } from "@homesum/domain/api/refusal.ts";
import type { Profile } from "@homesum/domain/profile/schemas.ts";
import { eq, sql } from "drizzle-orm";
import type { Runtime } from "../../runtime.ts";
import { type Scope, writeAs } from "../../scope.ts";
import type { Purchase } from "../../services/receipts.ts";
import { presentProfile } from "../profile/profile.ts";

/** Asks the store first, so that a slow one holds neither the user's lock nor a connection. */
export async function claimEntitlement(
  runtime: Runtime,
  userId: string,
  receipt: string,
): Promise<Profile> {
  const verifiedAt = runtime.clock();
  const purchase = await askStore(runtime, receipt);
  return writeAs(runtime, userId, async (scope) => {
    await storePurchase(scope, { ...purchase, userId, receipt, verifiedAt });
    return presentProfile(await copyLatestExpiry(scope), scope.now);
  });
}

async function askStore({ receiptVerifier, log }: Runtime, receipt: string): Promise<Purchase> {
  if (!receiptVerifier)
    throw new Refusal(422, "purchases_unavailable", "This server takes no purchases.");
  const purchase = await receiptVerifier.verify(receipt).catch((err: Error) => {
    log.error({ err }, "checking a receipt failed");
    const message = "The store cannot be reached. Restore your purchase in a moment.";
    throw new Refusal(503, "store_unreachable", message);
  });
  if (purchase) return purchase;
  throw new Refusal(422, "invalid_receipt", "The store does not know this purchase.");
}

async function storePurchase(
  { db, userId }: Scope,
  purchase: typeof purchases.$inferInsert,
): Promise<void> {
  await db
    .insert(purchases)
    .values(purchase)
    .onConflictDoUpdate({
      target: purchases.id,
      set: purchase,
      // A slow answer must not undo a refund that a later question has brought in.
      setWhere: sql`${purchases.userId} = excluded.user_id and ${purchases.verifiedAt} <= excluded.verified_at`,
    });
  const holder = onlyRow(
    await db.select({ id: purchases.userId }).from(purchases).where(eq(purchases.id, purchase.id)),
  );
  if (holder.id !== userId) {
    const message = "This purchase belongs to another Homesum profile. Sign in with that one.";
    throw conflict("purchase_taken", message);
  }
}

async function copyLatestExpiry({ db, userId }: Scope): Promise<ProfileRow> {
  const purchasedUntil = sql`(select max(expires_at) from ${purchases} where user_id = ${userId})`;
  return onlyRow(
    await db.update(profiles).set({ purchasedUntil }).where(eq(profiles.id, userId)).returning(),
  );
}
