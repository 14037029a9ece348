/** What the reader left out: for each reason, how many and under which codes. */
export type Skipped = Map<string, { count: number; codes: Set<string> }>;

const CODES_NAMED = 10;

export function noteSkipped(skipped: Skipped, reason: string, code?: string): void {
  const entry = skipped.get(reason) ?? { count: 0, codes: new Set<string>() };
  entry.count += 1;
  if (code) entry.codes.add(code);
  skipped.set(reason, entry);
}

/** A line for each reason, such as "Skipped 3 empty or N/A: ISK, RUB". */
export function describeSkipped(skipped: Skipped): string[] {
  return [...skipped].map(([reason, { count, codes }]) => {
    const named = [...codes].sort().slice(0, CODES_NAMED).join(", ");
    const more = codes.size > CODES_NAMED ? ` and ${codes.size - CODES_NAMED} more` : "";
    return `Skipped ${count.toLocaleString("en")} ${reason}${named && `: ${named}`}${more}`;
  });
}
