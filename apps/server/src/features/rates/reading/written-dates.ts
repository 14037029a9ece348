import { dateField } from "@homesum/domain/api/fields.ts";
import {
  FIRST_DATE,
  type PlainDate,
  shiftMonths,
  writeDate,
} from "@homesum/domain/dates/plain-date.ts";
import { UnreadableRates } from "./unreadable.ts";

type Order = "dmy" | "mdy" | "ymd";

/** The dates that one text could mean, by the order in which its parts are taken. */
type Readings = Map<Order, PlainDate>;

const MONTHS = Array.from({ length: 12 }, (_, month) =>
  writeDate(shiftMonths(FIRST_DATE, month), "MMMM").toLowerCase(),
);
const LONGEST_DATE = 60;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const TIME = /(t|,?\s+)\d{1,2}:\d\d[\d:.]*\s*([ap]m)?\s*(z|utc|gmt)?([-+][\d:]+)?$/;
const OPEN_ORDER = /^\d\d?[-/ ]\d\d?[-/ ]/;

/**
 * Reads all of a file's dates, each given with its line. They are read together because
 * `13/02/2027` on one line tells what `01/02/2027` means on another.
 */
export function readDates(lines: ReadonlyMap<string, number | undefined>): Map<string, PlainDate> {
  const written = [...lines].map(([value, line]) => {
    const readings = readingsOf(value);
    if (readings.size > 0) return { value, line, readings };
    throw new UnreadableRates("Use a date from 1970 to 2100, written YYYY-MM-DD.", { line, value });
  });
  const open = written.filter(({ value }) => OPEN_ORDER.test(value));
  const orders = [...(open[0]?.readings.keys() ?? [])].filter((order) =>
    open.every(({ readings }) => readings.has(order)),
  );

  return new Map(
    written.map(({ value, line, readings }) => {
      const fitting = orders.flatMap((order) => readings.get(order) ?? []);
      const [date, other] = new Set(fitting.length > 0 ? fitting : readings.values());
      if (date && !other) return [value, date];
      const problem = `This could be ${date} or ${other}. Write dates as YYYY-MM-DD.`;
      throw new UnreadableRates(problem, { line, value });
    }),
  );
}

export function readDate(text: string): PlainDate {
  return readDates(new Map([[text, undefined]])).get(text) as PlainDate;
}

function readingsOf(text: string): Readings {
  const readings: Readings = new Map();
  if (text.length > LONGEST_DATE) return readings;
  const bare = text.trim().toLowerCase().replace(WEEKDAY, "").replace(TIME, "");
  const parts = bare
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
    .replace(/(?<=\d)(st|nd|rd|th)\b/, "")
    .split(/[\s,./-]+/)
    .filter(Boolean);
  if (parts.length !== 3) return readings;

  // Nobody who writes 07.01.2027 with dots puts the month first.
  const orders: Order[] = /^\d\d?(\.|[- ][a-z])/.test(bare) ? ["dmy"] : ["dmy", "mdy", "ymd"];
  for (const order of orders) {
    const part = (letter: string): string => parts[order.indexOf(letter)] ?? "";
    const date = dateOf(part("y"), part("m"), part("d"));
    if (date) readings.set(order, date);
  }
  return readings;
}

function dateOf(year: string, month: string, day: string): PlainDate | undefined {
  if (day.length > 2) return undefined;
  const named = month.length >= 3 ? MONTHS.findIndex((name) => name.startsWith(month)) + 1 : 0;
  const century = year < "70" ? "20" : "19";
  const parts = [year.length === 2 ? century + year : year, String(named || month), day];
  return dateField.safeParse(parts.map((part) => part.padStart(2, "0")).join("-")).data;
}
