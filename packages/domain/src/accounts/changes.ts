import type { Account, AccountChanges } from "./schemas.ts";

/**
 * Returns the fields of `draft` that differ from `stored`, which may be stale, so that an update
 * keeps what another device changed. Includes every field of `previousAttempt`, because a request
 * that timed out may have been applied.
 */
export function getAccountChanges(
  stored: Account,
  draft: AccountChanges,
  previousAttempt: object = {},
): AccountChanges {
  return Object.fromEntries(
    Object.entries(draft).filter(
      ([field, value]) => value !== stored[field as keyof Account] || field in previousAttempt,
    ),
  );
}
