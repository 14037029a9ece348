import type { ProfileRow } from "@homesum/database/tables/profiles.ts";
import type { Profile } from "@homesum/domain/profile/schemas.ts";

export function planOf(profile: ProfileRow, now: Date): Pick<Profile, "isPro" | "proUntil"> {
  const { granted, grantedUntil, purchasedUntil } = profile;
  if (granted && !grantedUntil) return { isPro: true, proUntil: null };
  const end = Math.max(grantedUntil?.getTime() ?? 0, purchasedUntil?.getTime() ?? 0);
  const isPro = end > now.getTime();
  return { isPro, proUntil: isPro ? new Date(end).toISOString() : null };
}
