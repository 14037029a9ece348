import {
  daysBetween,
  type PlainDate,
  shiftDays,
  shiftMonths,
} from "@homesum/domain/dates/plain-date.ts";
import { Exact, toText, ZERO } from "@homesum/domain/money/decimal.ts";
import type { RateBook } from "@homesum/domain/rates/rate-book.ts";
import { occurrenceAfter } from "@homesum/domain/schedules/occurrences.ts";
import {
  type AccountKey,
  DEMO_ACCOUNTS,
  DEMO_MONTHS,
  type DemoEntry,
  demoSchedules,
} from "./demo-setup.ts";
import { chance, isInHanoi, spendingOn } from "./demo-spending.ts";
import { sampleRatesOn } from "./sample-market.ts";

type DatedEntry = DemoEntry & { date: PlainDate };

type Day = {
  date: PlainDate;
  daysAgo: number;
  balanceOf: (account: AccountKey) => Exact;
  /** What an account lacks of a level that rises from the first day to today. */
  shortfall: (account: AccountKey, first: number, last: number) => Exact;
  perDollar: (code: string) => Exact;
};

/** The share of a transfer that is left after the cost of changing it. */
const AFTER_FEES = "0.994";

const PROJECTS = ["Website redesign", "Brand guide", "App prototype", "Design audit", "Workshop"];

const BY_DAY_OF_MONTH: Record<number, (day: Day) => DemoEntry[]> = {
  2: (day) => [
    ...topUp(day, "lisbon", "EUR", day.shortfall("lisbon", 4900, 7500), "0.01"),
    ...topUp(day, "hanoi", "VND", day.shortfall("hanoi", 38_000_000, 50_000_000), "1000"),
  ],
  8: buyBitcoin,
  15: earnStakingReward,
  24: invoiceProject,
  26: payCard,
};

/** Everything that the demo user entered by hand, oldest first. Schedules post the rest. */
export function demoHistory(today: PlainDate, book: RateBook): DatedEntry[] {
  const length = daysBetween(shiftMonths(today, -DEMO_MONTHS), today);
  const schedules = demoSchedules(today);
  const balances = new Map(
    DEMO_ACCOUNTS.map(([key, , , , , opening]) => [key, new Exact(opening)]),
  );
  const balanceOf = (account: AccountKey): Exact => balances.get(account) ?? ZERO;
  const history: DatedEntry[] = [];

  for (let daysAgo = length - 1; daysAgo >= 0; daysAgo--) {
    const date = shiftDays(today, -daysAgo);
    const day: Day = {
      date,
      daysAgo,
      balanceOf,
      shortfall: (account, first, last) =>
        new Exact(last - ((last - first) * daysAgo) / length).minus(balanceOf(account)),
      perDollar: (code) => rateOn(date, code, book),
    };
    const monthly = BY_DAY_OF_MONTH[Number(date.slice(8))]?.(day) ?? [];
    const entered = [...monthly, ...rentInHanoi(day), ...spendingOn(date, daysAgo)];
    history.push(...entered.map((entry) => ({ ...entry, date })));

    const posted = schedules.filter(
      (schedule) => occurrenceAfter(schedule, shiftDays(date, -1)) === date,
    );
    for (const entry of [...entered, ...posted.map((schedule) => schedule.entry)]) {
      const { type, account, amount, to, toAmount = amount } = entry;
      balances.set(account, balanceOf(account).plus(type === "income" ? amount : `-${amount}`));
      if (to) balances.set(to, balanceOf(to).plus(toAmount));
    }
  }
  const dentist = { amount: "85", note: "Dentist", category: "Health", date: shiftDays(today, 9) };
  return [...history, { type: "expense", account: "card", ...dentist }];
}

/** Real rates may lack a currency, and the user would have changed money all the same. */
function rateOn(date: PlainDate, code: string, book: RateBook): Exact {
  const known = book(date)(code) ?? sampleRatesOn(date).find((sample) => sample.code === code);
  if (!known) throw new Error(`The demo needs a sample rate for ${code}.`);
  return new Exact(known.rate);
}

function topUp(
  day: Day,
  to: AccountKey,
  code: string,
  needed: Exact,
  smallestUnit: string,
): DemoEntry[] {
  const rate = day.perDollar(code).times(AFTER_FEES);
  const dollars = needed.div(rate).toNearest(50);
  if (dollars.lt(200)) return [];
  const amounts = {
    amount: toText(dollars),
    toAmount: toText(dollars.times(rate).toNearest(smallestUnit)),
  };
  return [{ type: "transfer", account: "clients", to, note: "Living costs", ...amounts }];
}

function buyBitcoin({ perDollar }: Day): DemoEntry[] {
  const toAmount = "0.0015";
  const amount = toText(new Exact(toAmount).div(perDollar("BTC").times(AFTER_FEES)), 2);
  return [{ type: "transfer", account: "clients", to: "cold", note: "Savings", amount, toAmount }];
}

function earnStakingReward({ date, daysAgo }: Day): DemoEntry[] {
  if (daysAgo > 145) return [];
  const amount = toText(new Exact(chance("reward", date)).plus(3).div(1000), 6);
  return [{ type: "income", account: "trading", amount, note: "Staking", category: "Investments" }];
}

function invoiceProject({ date, shortfall }: Day): DemoEntry[] {
  const fee = shortfall("clients", 7000, 18_300).plus(900 * chance("fee", date));
  const amount = toText(Exact.max(fee, 450).toNearest(25));
  const note = PROJECTS[Math.floor(chance("project", date) * PROJECTS.length)] ?? "";
  return [{ type: "income", account: "clients", amount, note, category: "Projects" }];
}

function payCard({ balanceOf }: Day): DemoEntry[] {
  const amount = balanceOf("card").times("-0.6").toNearest(10);
  if (amount.lte(0)) return [];
  return [
    {
      type: "transfer",
      account: "lisbon",
      to: "card",
      amount: toText(amount),
      note: "Card payment",
    },
  ];
}

/** Paid for the whole stay, in cash changed on arrival at a rate of its own. */
function rentInHanoi({ daysAgo, perDollar }: Day): DemoEntry[] {
  if (!isInHanoi(daysAgo) || isInHanoi(daysAgo + 1)) return [];
  const rate = perDollar("VND").div(perDollar("EUR")).times("0.985").toNearest(50);
  const pair = { customRate: toText(rate), customRateBase: "EUR", customRateQuote: "VND" };
  const studio = { amount: "16000000", note: "Studio in Tây Hồ", category: "Rent" };
  return [{ type: "expense", account: "hanoi", ...studio, ...pair }];
}
