/** What the reader left out: for each reason, how many and under which codes or on which lines. */
export type Skipped = Map<string, { count: number; places: Set<string> }>;

const PLACES_NAMED = 10;

export function noteSkipped(skipped: Skipped, reason: string, place?: string): void {
  const entry = skipped.get(reason) ?? { count: 0, places: new Set<string>() };
  entry.count += 1;
  if (place) entry.places.add(place);
  skipped.set(reason, entry);
}

/** A line for each reason, such as "Skipped 3 empty or N/A: ISK, RUB". */
export function describeSkipped(skipped: Skipped): string[] {
  return [...skipped].map(([reason, { count, places }]) => {
    const named = [...places].sort().slice(0, PLACES_NAMED).join(", ");
    const more = places.size > PLACES_NAMED ? ` and ${places.size - PLACES_NAMED} more` : "";
    return `Skipped ${count.toLocaleString("en")} ${reason}${named && `: ${named}`}${more}`;
  });
}
