import { daysBetween, FIRST_DATE, type PlainDate } from "@homesum/domain/dates/plain-date.ts";
import { type DecimalText, Exact, toText } from "@homesum/domain/money/decimal.ts";

type Market = {
  name: string;
  /** The usual size of a day's move: the part that the whole market shares, and each code's own. */
  sharedMove: number;
  ownMove: number;
  /** The units per 1 USD around which each code wanders. */
  levels: string;
};

const MARKETS: readonly Market[] = [
  {
    name: "europe",
    sharedMove: 0.003,
    ownMove: 0.0012,
    levels: `EUR 0.89, GBP 0.77, CHF 0.84, PLN 3.82, SEK 10.1, NOK 10.4, DKK 6.64, CZK 22.1,
      HUF 352, RON 4.48, ISK 131`,
  },
  {
    name: "world",
    sharedMove: 0.0015,
    ownMove: 0.003,
    levels: `JPY 151, AUD 1.52, NZD 1.68, CAD 1.38, KRW 1390, THB 33.6, MYR 4.35, IDR 16300,
      PHP 57.6, TWD 31.5, MXN 18.6, BRL 5.5, CLP 940, COP 4050, ARS 1250, ZAR 18, TRY 40.5,
      ILS 3.5, KZT 505, NGN 1520`,
  },
  {
    name: "managed",
    sharedMove: 0.0007,
    ownMove: 0.0012,
    levels: `VND 25900, CNY 7.15, SGD 1.31, INR 86.5, GEL 2.72, UAH 41.5, EGP 49, KES 129,
      MAD 9.5, MNT 3520, IRR 42100`,
  },
  { name: "banded", sharedMove: 0, ownMove: 0.0002, levels: "HKD 7.8, KWD 0.307" },
  { name: "pegged", sharedMove: 0, ownMove: 0, levels: "AED 3.6725, SAR 3.75, BHD 0.376" },
  { name: "metals", sharedMove: 0.007, ownMove: 0.005, levels: "XAU 0.0003, XAG 0.026" },
  {
    name: "coins",
    sharedMove: 0.018,
    ownMove: 0.012,
    levels: `BTC 0.0000112, ETH 0.00032, SOL 0.0064, BNB 0.0015, XRP 0.48, ADA 1.7, DOGE 5.9,
      AVAX 0.041, DOT 0.24, LINK 0.062, LTC 0.011, BCH 0.0022, TRX 3.9, XLM 3.6, XMR 0.0037,
      SHIB 78000`,
  },
  { name: "stable", sharedMove: 0, ownMove: 0.00004, levels: "USDT 1, USDC 1, DAI 1" },
];

const LISTINGS = MARKETS.flatMap((market) =>
  market.levels.split(/,\s+/).map((entry) => {
    const [code, level] = entry.split(" ") as [string, string];
    return { code, level: new Exact(level), market };
  }),
);

const SWING_DAYS = [1, 4, 16, 64, 256];

/** Made-up rates that depend on the date alone. */
export function sampleRatesOn(date: PlainDate): { code: string; rate: DecimalText }[] {
  const day = daysBetween(FIRST_DATE, date);
  return LISTINGS.map(({ code, level, market }) => {
    const drift = market.sharedMove * wander(market.name, day) + market.ownMove * wander(code, day);
    return { code, rate: toText(level.times(Math.exp(drift)).toSignificantDigits(6)) };
  });
}

/** Looks like a random walk with steps of about 1, yet needs no earlier day: it sums swings. */
function wander(name: string, day: number): number {
  const seed = Number.parseInt(name, 36);
  let position = 0;
  for (const length of SWING_DAYS) {
    const turn = Math.floor(day / length);
    const along = day / length - turn;
    const height = (at: number): number =>
      scramble(scramble(scramble(seed) + length) + at) / 2 ** 31;
    position += Math.sqrt(length) * (height(turn) * (1 - along) + height(turn + 1) * along);
  }
  return position;
}

function scramble(value: number): number {
  const once = Math.imul(value ^ (value >>> 16), 0x45d9f3b);
  const twice = Math.imul(once ^ (once >>> 16), 0x45d9f3b);
  return twice ^ (twice >>> 16);
}
