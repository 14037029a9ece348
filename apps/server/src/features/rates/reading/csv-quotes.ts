import { CODE_PATTERN, isCatalogued } from "@homesum/domain/currencies/catalogue.ts";
import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import { type CsvLayout, findLayout } from "./csv-layout.ts";
import { forEachRecord } from "./csv-records.ts";
import { addQuote, NO_FIGURE, newQuoteSheet, type QuoteSheet, tooMany } from "./quote-sheet.ts";
import { noteSkipped } from "./skipped.ts";
import { UnreadableRates } from "./unreadable.ts";
import { readDates } from "./written-dates.ts";
import { decimalMarkShownBy, readFigure } from "./written-numbers.ts";

type Row = { cells: string[]; dateText: string; line: number };

/** Counted by the header's width, since short rows under a vast header cost as much as full ones. */
const MOST_CELLS = 5_000_000;

export function readCsvQuotes(fileText: string): QuoteSheet {
  const text = fileText.replace(/\r\n?/g, "\n");
  const layout = findLayout(text);
  const { dates, decimalMark } = learnSpelling(text, layout);
  const sheet = newQuoteSheet();

  forEachRow(text, layout, (row) => {
    if (isRemark(row)) return noteSkipped(sheet.skipped, "with text and no rates");
    const { cells, line } = row;
    const base = cells[layout.baseColumn]?.toUpperCase();
    sheet.base ||= base;
    if (base && base !== sheet.base) {
      throw new UnreadableRates("Give every row the same base.", { line, value: base });
    }
    // Banks mean by it so many of the code, and feeds so many of the base.
    const units = cells[layout.unitsColumn];
    if (units && !/^1([.,]0{1,2})?$/.test(units)) {
      throw new UnreadableRates("Give each rate for 1 unit of the base.", { line, value: units });
    }
    const date = dates.get(row.dateText) as PlainDate;
    for (const { code, text } of layout.quotesIn(cells)) {
      const figure = isMeantAsRate(code, text) ? readFigure(text, decimalMark, line) : text;
      addQuote(sheet, { date, code, figure, line });
    }
  });
  return sheet;
}

/** A first pass, since any row may be the one that shows how the file writes dates or numbers. */
function learnSpelling(
  text: string,
  layout: CsvLayout,
): { dates: Map<string, PlainDate>; decimalMark: string | undefined } {
  const dateLines = new Map<string, number>();
  const marks = new Set<string>();
  let hasComma = false;
  let cellCount = 0;

  forEachRow(text, layout, (row) => {
    cellCount += layout.names.length;
    if (cellCount > MOST_CELLS) throw tooMany(MOST_CELLS, "cells");
    if (isRemark(row)) return;
    if (!dateLines.has(row.dateText)) dateLines.set(row.dateText, row.line);
    const extra = row.cells.slice(layout.names.length).find(Boolean);
    if (extra) {
      const problem = "This cell has no column. Put quotes around a number that holds a comma.";
      throw new UnreadableRates(problem, { line: row.line, value: extra });
    }
    for (const quote of layout.quotesIn(row.cells)) {
      if (!isMeantAsRate(quote.code, quote.text)) continue;
      const mark = decimalMarkShownBy(quote.text);
      if (mark) marks.add(mark);
      hasComma ||= quote.text.includes(",");
    }
  });

  // Where commas part the cells, a point is a decimal point.
  if (marks.size === 0 && layout.delimiter === "," && !hasComma) marks.add(".");
  return { dates: readDates(dateLines), decimalMark: marks.size === 1 ? [...marks][0] : undefined };
}

/** Visits the rows below the header, except empty rows and repeated headers. */
function forEachRow(text: string, layout: CsvLayout, visit: (row: Row) => void): void {
  const { bodyStart, delimiter, headerLine, names, dateColumn } = layout;
  forEachRecord(text.slice(bodyStart).trimEnd(), delimiter, (record) => {
    const { cells } = record;
    const line = headerLine + record.line;
    if (record.hasMalformedQuotes) {
      throw new UnreadableRates("A quotation mark on this line is out of place.", { line });
    }
    const repeatsHeader = names.every((name, column) => cells[column]?.toUpperCase() === name);
    if (cells.some(Boolean) && !repeatsHeader)
      visit({ cells, dateText: cells[dateColumn] ?? "", line });
  });
}

/** "Notes" could be a ticker, so it is the words below such a heading that give it away. */
function isMeantAsRate(code: string, text: string): boolean {
  if (NO_FIGURE.test(text)) return false;
  return isCatalogued(code) || (CODE_PATTERN.test(code) && !/\p{L}{2}/u.test(text));
}

/** A footer or a comment, such as "Source: ECB". */
function isRemark({ cells }: Row): boolean {
  const [first = "", second] = cells.filter(Boolean);
  return first.startsWith("#") || (!second && !/^\d/.test(first));
}
