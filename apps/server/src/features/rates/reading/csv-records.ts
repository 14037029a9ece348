import Papa from "papaparse";

type CsvRecord = {
  /** Trimmed. */
  cells: string[];
  /** The 1-based line of `text` on which the record starts. */
  line: number;
  hasMalformedQuotes: boolean;
};

/** Papa Parse recognizes an opening quote only as the first character of a cell. */
const SPACES_BEFORE_OPENING_QUOTE = /(^|[,;\t|]) +"/gm;

/** Retains no record, so memory use does not grow with the row count. */
export function forEachRecord(
  text: string,
  delimiter: string,
  visit: (record: CsvRecord) => void,
): void {
  let line = 1;
  Papa.parse<string[]>(text.replace(SPACES_BEFORE_OPENING_QUOTE, '$1"'), {
    delimiter,
    newline: "\n",
    // Fast mode would first split the whole text into an array of lines.
    fastMode: false,
    step({ data, errors }) {
      visit({
        cells: data.map((cell) => cell.trim()),
        line,
        hasMalformedQuotes: errors.length > 0,
      });
      line += data.join("").split("\n").length;
    },
  });
}
