const LONGEST_QUOTE = 40;

/** Why a file or a feed's reply gives no rates at all. */
export class UnreadableRates extends Error {
  /** The message with nothing quoted, for logs: a feed's reply may echo its key. */
  readonly problem: string;

  constructor(problem: string, { line, value }: { line?: number; value?: string } = {}) {
    const place = [line && `Line ${line}`, value !== undefined && quote(value)].filter(Boolean);
    super(place.length > 0 ? `${place.join(", ")}: ${problem}` : problem);
    this.problem = problem;
  }
}

function quote(value: string): string {
  return JSON.stringify(value.length > LONGEST_QUOTE ? `${value.slice(0, LONGEST_QUOTE)}…` : value);
}
