import { CODE_PATTERN, isCatalogued } from "@homesum/domain/currencies/catalogue.ts";
import { forEachRecord } from "./csv-records.ts";
import { UnreadableRates } from "./unreadable.ts";

export type CsvLayout = {
  delimiter: string;
  headerLine: number;
  /** Where the text below the header begins. */
  bodyStart: number;
  names: readonly string[];
  dateColumn: number;
  baseColumn: number;
  unitsColumn: number;
  quotesIn: (cells: readonly string[]) => { code: string; text: string }[];
};

const DELIMITERS = [",", ";", "\t", "|"];
const LINES_SEARCHED = 50;
const LONGEST_HEADER = 300_000;

const DATE_NAME = /^(date|day)$/i;
const CODE_NAME = /^(code|currency|currency[ _]code|quote|symbol|ticker)$/i;
const RATE_NAME = /^(exchange[ _])?rate$/i;
const BASE_NAME = /^base([ _]currency)?$/i;
const UNITS_NAME = /^(amount|units?|nominal|quantity)$/i;

/** Finds the header below any title, and with it the delimiter and the shape of the rows. */
export function findLayout(text: string): CsvLayout {
  const candidates: CsvLayout[] = [];
  let bodyStart = 0;
  for (const [index, line] of text.split("\n", LINES_SEARCHED).entries()) {
    bodyStart += line.length + 1;
    if (line.length > LONGEST_HEADER) break;
    for (const delimiter of DELIMITERS) {
      const names = parseColumnNames(line, delimiter);
      const columns = columnsOf(names);
      if (columns)
        candidates.push({ delimiter, headerLine: index + 1, bodyStart, names, ...columns });
    }
  }

  // A title such as "Date,Monday" also reads as a header, with a ticker that nobody knows.
  const isKnown = (name: string): boolean => RATE_NAME.test(name) || isCatalogued(name);
  const layout = candidates.find(({ names }) => names.some(isKnown)) ?? candidates[0];
  if (layout) return layout;
  throw new UnreadableRates(
    'Found neither JSON nor a CSV header such as "date,code,rate" or "Date,USD,JPY", in UTF-8.',
  );
}

function parseColumnNames(line: string, delimiter: string): string[] {
  let names: string[] = [];
  forEachRecord(line.trimEnd(), delimiter, ({ cells, hasMalformedQuotes }) => {
    if (!hasMalformedQuotes) names = cells.slice(0, cells.findLastIndex(Boolean) + 1);
  });
  return names.map((name) => name.toUpperCase());
}

function columnsOf(
  names: readonly string[],
): Pick<CsvLayout, "dateColumn" | "baseColumn" | "unitsColumn" | "quotesIn"> | undefined {
  const find = (pattern: RegExp): number => names.findIndex((name) => pattern.test(name));
  const shared = {
    dateColumn: find(DATE_NAME),
    baseColumn: find(BASE_NAME),
    unitsColumn: find(UNITS_NAME),
  };
  const [codeColumn, rateColumn] = [find(CODE_NAME), find(RATE_NAME)];
  if (shared.dateColumn < 0) return undefined;

  if (codeColumn >= 0 && rateColumn >= 0) {
    return {
      ...shared,
      quotesIn: (cells) => [
        { code: cells[codeColumn]?.toUpperCase() ?? "", text: cells[rateColumn] ?? "" },
      ],
    };
  }

  const coded = [...names.entries()].filter(
    ([column, name]) => name && !Object.values(shared).includes(column),
  );
  const hasCode = coded.some(([, name]) => CODE_PATTERN.test(name));
  if (!hasCode || codeColumn >= 0 || rateColumn >= 0) return undefined;
  return {
    ...shared,
    quotesIn: (cells) => coded.map(([column, code]) => ({ code, text: cells[column] ?? "" })),
  };
}
