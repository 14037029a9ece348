/** A plot's height is fixed, so the system text size may scale its labels only this far. */
export const MAX_LABEL_SCALE = 1.25;

/** Upper bounds in points, for the `axis` text variant at `MAX_LABEL_SCALE`. */
const CHARACTER_WIDTH = 9.5;
const SEPARATOR_WIDTH = 4;

export function estimateLabelWidth(label: string): number {
  const separatorCount = label.match(/[\s.,'’]/g)?.length ?? 0;
  return (label.length - separatorCount) * CHARACTER_WIDTH + separatorCount * SEPARATOR_WIDTH;
}
