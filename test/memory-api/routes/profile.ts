import { Refusal } from "@homesum/domain/api/refusal.ts";
import { planEndpoints } from "@homesum/domain/plan/schemas.ts";
import { profileEndpoints } from "@homesum/domain/profile/schemas.ts";
import { defineUserRoute } from "../route.ts";
import { presentProfile } from "../users.ts";

function updateProfile({ user, now }, { body }) {
  Object.assign(user.profile, body);
  return presentProfile(user, now);
}

function deleteProfile({ store, user }) {
  store.users.delete(user.profile.email);
  for (const session of store.sessions.values()) {
    if (session.user === user) store.sessions.delete(session.token);
  }
}

async function claimEntitlement({ store, user, now }, { body }) {
  const purchase = await store.receiptVerifier.verify(body.receipt);
  if (!purchase)
    throw new Refusal(422, "invalid_receipt", "The store does not know this purchase.");
  user.plan.purchasedUntil = purchase.expiresAt;
  return presentProfile(user, now);
}

export const profileRoutes = [
  defineUserRoute(profileEndpoints.read, ({ user, now }) => presentProfile(user, now)),
  defineUserRoute(profileEndpoints.update, updateProfile),
  defineUserRoute(profileEndpoints.remove, deleteProfile),
  defineUserRoute(planEndpoints.claimEntitlement, claimEntitlement),
];
