import { Exact } from "@homesum/domain/money/decimal.ts";
import { convert, dayRatesOf, figureIn } from "@homesum/domain/rates/conversion.ts";
import fc from "fast-check";
import { expect, test } from "vitest";
import { readRates } from "./read-rates.ts";
import { describeSkipped } from "./skipped.ts";
import { UnreadableRates } from "./unreadable.ts";

const read = (text, options) => readRates(Buffer.from(text), options);

function ratesIn(text, options) {
  const { dates, ratesOn } = read(text, options);
  const byCode = (date) => Object.fromEntries(ratesOn(date).map(({ code, rate }) => [code, rate]));
  return Object.fromEntries(dates.map((date) => [date, byCode(date)]));
}

test.each([
  ['{"base":"EUR","date":"2027-01-07","rates":{"USD":1.25,"VND":32500}}'],
  ['{"base":"usd","timestamp":1799323200,"rates":{"USD":1,"EUR":"0.8","VND":2.6e4}}'],
  ['{"amount":50,"base":"USD","date":"2027-01-07","rates":{"EUR":40,"VND":1300000}}'],
  ['{"amount":4,"base":"EUR","date":"2027-01-07","rates":{"USD":5,"VND":130000}}'],
  ['\ufeff {"date":"2027-01-07","eur":{"eur":1,"usd":1.25,"vnd":32500}}'],
  ["date,code,rate\n2027-01-07,EUR,0.8\n2027-01-07,VND,26000"],
  ['"Date", "EUR", "VND" \n"2027-01-07", "0.80" , "26,000.0" '],
  ["Date,EUR,VND,Notes\n2027-01-07,0.8,26000,checked"],
  ["date,base,quote,rate\n2027-01-07,EUR,USD,1.25\n2027-01-07,EUR,VND,32500"],
  ["Date, USD, VND, \n7 January 2027, 1.250, 32500, \n", { base: "EUR" }],
  ["\ufeffRate;Currency;DATE\r\n0,8;eur;07.01.2027\r\n;;\r\n26.000;vnd;7.1.27\r\n"],
  ['"Our rates"\nDate,Thursday\n\ndate\teur\tvnd\r2027/1/7 00:00:00\t8,0E-01\t26 000\rSource: us'],
  ['sep=,\ndate,code,rate\n"Jan 7, 2027",EUR,0.80\ndate,code,rate\n07-Jan-27,VND,"26,000"'],
])("%j gives the same rates as the other spellings", (text, options) => {
  expect(ratesIn(text, options)).toEqual({ "2027-01-07": { EUR: "0.8", VND: "26000" } });
});

test("a rate keeps every digit that it was given, and a divided one has 50", () => {
  const long = `0.0000${"123456789".repeat(7)}`;
  expect(ratesIn(`{"date":"2027-01-07","usd":{"btc":${long}}}`)["2027-01-07"]).toEqual({
    BTC: long,
  });
  expect(ratesIn('{"date":"2027-01-07","eur":{"usd":3}}')["2027-01-07"]).toEqual({
    EUR: `0.${"3".repeat(50)}`,
  });
});

test("an exact half rounds as it would straight from a file based on EUR", () => {
  const odd = (max) => fc.nat(max).map((half) => new Exact(2 * half + 1));
  const dollar = fc
    .integer({ min: 8_000, max: 16_000 })
    .map((units) => new Exact(units).div(10_000));
  fc.assert(
    fc.property(dollar, odd(9_000), odd(2 ** 30), (usd, pence, halves) => {
      const gbp = pence.div(10_000);
      const { ratesOn } = read(`Date,USD,GBP\n2027-01-07,${usd},${gbp}`, { base: "EUR" });
      const rates = dayRatesOf(ratesOn("2027-01-07"));
      const euros = halves.times("0.005");
      expect(figureIn(convert(euros.times(gbp), "GBP", "EUR", rates), "EUR")).toBe(
        euros.toFixed(2),
      );
      const sent = halves.times(50);
      expect(figureIn(convert(sent, "EUR", "GBP", rates), "GBP")).toBe(sent.times(gbp).toFixed(2));
      expect(figureIn(convert(sent, "EUR", "USD", rates), "USD")).toBe(sent.times(usd).toFixed(2));
    }),
    { numRuns: 300 },
  );
});

test("one date that can be read only one way settles the others", () => {
  expect(read("Date,EUR\n01/02/2027,0.9\n13/02/2027,0.9").dates).toEqual([
    "2027-02-01",
    "2027-02-13",
  ]);
  expect(read("Date,EUR\n1/2/27,0.9\n1/13/27,0.9").dates).toEqual(["2027-01-02", "2027-01-13"]);
});

test("what is left out is reported", () => {
  const text = "Date,USD,JPY,CYP,ISK,GBP\n2027-01-06,N/A,160,,,\n2027-01-07,1.25,0,0.58,N/A,1e99";
  expect(ratesIn(text, { base: "EUR" })).toEqual({ "2027-01-07": { EUR: "0.8" } });
  expect(describeSkipped(read(text, { base: "EUR" }).skipped)).toEqual([
    "Skipped 5 empty or N/A: CYP, GBP, ISK, USD",
    "Skipped 1 zero or negative: JPY",
    "Skipped 1 out of range: GBP",
    "Skipped 1 on days with no USD rate: JPY",
    "Skipped 1 of withdrawn currencies: CYP",
  ]);
});

test.each([
  ["Date,USD,JPY\n2027-01-07,1.25,160", /No base currency is named.*--base EUR/],
  ['{"date":"2027-01-07","rates":{"USD":1.25}}', /--base/],
  ['{"date":"2027-01-07","usd":{"eur":0.8}}', /base as USD, but --base says EUR/, { base: "EUR" }],
  ["Date,USD,EUR\n2027-01-07,1,0.8", /base cannot be EUR/, { base: "EUR" }],
  ["Date,JPY\n2027-01-07,160", /need a USD rate/, { base: "EUR" }],
  ["Title\n\nDate,EUR\n\n01/02/2027,0.9", /Line 5, "01\/02\/2027".*2027-02-01 or 2027-01-02/],
  ["Date,EUR\n2027-02-30,0.9", /Line 2, "2027-02-30"/],
  ["Date;VND\n2027-01-07;25.400", /Line 2, "25.400".*Write 25400 or 25.4000/],
  ['Date,VND\n2027-01-07,"25,400"', /Line 2, "25,400"/],
  ["date,code,rate\n2027-01-07,EUR,0,92", /Line 2, "92": This cell has no column/],
  ["date,code,rate\n2027-01-07,EUR,O.92", /Line 2, "O.92": This is not a number/],
  ["date,code,rate\n2027-01-07,EUR,0.9\n2027-01-07,eur,0.8", /Line 3, "EUR".*two different/],
  ["date,code,units,rate\n2027-01-07,JPY,100,0.64", /Line 2, "100"/],
  ['date,code,rate\n2027-01-07,"EUR,0.9', /Line 2: A quotation mark/],
  ['Date,EUR,Notes\n2027-01-06,0.9,"two\nlines"\n\n2027-01-07,"0.9', /Line 5: A quotation mark/],
  ["date,code,price\n2027-01-07,BTC,90000", /neither JSON nor a CSV header/],
  ["date,code,rate\n", /no usable rate/],
  ['{"success":false,"date":"2027-01-07","rates":{"EUR":0.8}}', /error message/],
  ['{"error":true,"status":429}', /error message/],
  ['{"base":"USD","rates":{"EUR":0.8}}', /no "date"/],
  ['{"timestamp":1799323200000,"rates":{"EUR":0.8}}', /in seconds/],
  ['{"amount":null,"date":"2027-01-07","rates":{"EUR":0.8}}', /"amount"/],
  ['{"amount":0,"date":"2027-01-07","rates":{"EUR":0.8}}', /"amount"/],
  ['{"date":"2027-01-07","rates":{"EUR":0.8', /JSON is not valid at position 39/],
])("%j is refused with its cause", (text, message, options) => {
  expect(() => read(text, options)).toThrow(message);
});

test("too many codes or cells and too deep a nesting are refused", () => {
  const usd = Object.fromEntries(Array.from({ length: 20_001 }, (_, n) => [`C${n}`, 1]));
  expect(() => read(JSON.stringify({ date: "2027-01-07", usd }))).toThrow(/more than 20,000 codes/);
  const vast = `Date,${Object.keys(usd)}${"\n2027-01-07,1".repeat(100_000)}`;
  expect(() => read(vast)).toThrow(/more than 5,000,000 cells/);
  expect(() => read('{"a":'.repeat(100_000))).toThrow(/JSON is not valid/);
});

test("a damaged file gives well-formed rates or a refusal, never a crash", () => {
  const intact = fc.constantFrom(
    '{"amount":2,"base":"EUR","timestamp":1799323200,"rates":{"USD":1.25,"BTC":1.1e-5}}',
    '{"date":"2027-01-07","usd":{"eur":0.8,"vnd":"26000"}}',
    'date,code,rate\n2027-01-07,EUR,0.8\n13/01/2027,VND,"26,000.5"\n',
    "Rates\nDate;EUR;JPY\n7 Jan 2027;0,8;N/A\n",
  );
  const junk = fc.oneof(
    fc.constantFrom(...'",;.\n\0{}[]e-', "null", "e999", ""),
    fc.string({ unit: "binary", maxLength: 3 }),
  );
  fc.assert(
    fc.property(
      intact,
      fc.array(fc.tuple(fc.nat(80), fc.nat(4), junk), { maxLength: 3 }),
      (text, edits) => {
        const damaged = edits.reduce(
          (all, [at, cut, put]) => all.slice(0, at) + put + all.slice(at + cut),
          text,
        );
        let reading;
        try {
          reading = read(damaged);
        } catch (error) {
          return error instanceof UnreadableRates;
        }
        return reading.dates
          .flatMap(reading.ratesOn)
          .every(({ date, code, rate }) =>
            /^\d{4}-\d\d-\d\d [A-Z\d]{2,12} [\d.]*[1-9][\d.]*$/.test(`${date} ${code} ${rate}`),
          );
      },
    ),
    { numRuns: 1000 },
  );
});
