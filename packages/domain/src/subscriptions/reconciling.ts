import type { Finding } from "./detection.ts";
import type { StoredCandidate } from "./schemas.ts";
import { isNear, priceOf } from "./series.ts";

type Suggestion = Finding & { id?: string };

/** From one search. Nobody reads more, and the rest follow as these are tracked or dismissed. */
const MOST_SUGGESTIONS = 200;

/**
 * What is to be suggested now. A finding that was suggested before keeps its id, and one that was
 * tracked is left out. A dismissal rules out new ones for its payee and frequency, at any price.
 */
export function reconcileCandidates(
  findings: readonly Finding[],
  stored: readonly StoredCandidate[],
): Suggestion[] {
  const unclaimed = new Set(stored);
  const dismissed = stored.filter(({ state }) => state === "dismissed");
  const suggestions = findings.flatMap((finding) => {
    const isAlike = isNear(priceOf(finding.amount));
    const alike = stored.filter(
      (old) => isSamePayee(old, finding) && unclaimed.has(old) && isAlike(priceOf(old.amount)),
    );
    // Two plans at one price differ only in their day of the month.
    const known = alike.find((old) => dayOf(old) === dayOf(finding)) ?? alike[0];
    if (!known) return dismissed.some((old) => isSamePayee(old, finding)) ? [] : finding;
    unclaimed.delete(known);
    return known.state === "suggested" ? { ...finding, id: known.id } : [];
  });
  return suggestions.slice(0, MOST_SUGGESTIONS);
}

function isSamePayee(a: Finding, b: Finding): boolean {
  return a.payeeKey === b.payeeKey && a.accountId === b.accountId && a.frequency === b.frequency;
}

function dayOf({ lastDate }: Finding): string {
  return lastDate.slice(-2);
}
