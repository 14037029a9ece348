import { currencies as iso } from "countries-list/currencies";
import coins from "./coins.json" with { type: "json" };

export type Currency = {
  code: string;
  name: string;
  kind: "fiat" | "metal" | "crypto";
  /** What a figure converted into this currency is rounded to. */
  roundingDecimals: number;
  /** The most decimals that an amount may have. */
  entryDecimals: number;
};

export const CODE_PATTERN = /^[A-Z0-9]{2,12}$/;

const METALS = new Set(["XAU", "XAG", "XPT", "XPD"]);

/** Recently withdrawn currencies that `countries-list` has dropped. All had two decimals. */
const WITHDRAWN = {
  BGN: "Bulgarian Lev",
  CUC: "Cuban Convertible Peso",
  HRK: "Croatian Kuna",
  ZWL: "Zimbabwean Dollar",
};

/** Coins whose ticker belongs to an ISO currency, and the code that each goes by here. */
const LONG_COIN_CODES = new Map([
  ["GEL", "GELATO"],
  ["MNT", "MANTLE"],
  ["RON", "RONIN"],
  ["SCR", "SCROLL"],
]);

function isoCurrency(code: string, name: string, minorUnit: number): Currency {
  if (METALS.has(code)) return { code, name, kind: "metal", roundingDecimals: 6, entryDecimals: 6 };
  const entryDecimals = Math.max(minorUnit, 2);
  return { code, name, kind: "fiat", roundingDecimals: minorUnit, entryDecimals };
}

function coin(code: string, name: string): Currency {
  return { code, name, kind: "crypto", roundingDecimals: 8, entryDecimals: 18 };
}

export const CATALOGUE: readonly Currency[] = [
  ...Object.entries(iso).map(([code, { name, decimals }]) => isoCurrency(code, name, decimals)),
  ...Object.entries(WITHDRAWN).map(([code, name]) => isoCurrency(code, name, 2)),
  ...Object.entries(coins).map(([code, name]) => coin(code, name)),
];

const byCode = new Map(CATALOGUE.map((currency) => [currency.code, currency]));
const symbols = new Map(
  Object.entries(iso).map(([code, entry]) => [code, [entry.symbol, entry.symbolNative]]),
);

/** A code that the catalogue lacks is a user's own ticker, and counts as crypto. */
export function describeCurrency(code: string): Currency {
  return byCode.get(code) ?? coin(code, code);
}

export function isCatalogued(code: string): boolean {
  return byCode.has(code);
}

export function symbolsOf(code: string): readonly string[] {
  return symbols.get(code) ?? [];
}

/** The code for a coin's ticker, or null where an ISO currency owns it and the coin has no other. */
export function codeForTicker(ticker: string): string | null {
  if (describeCurrency(ticker).kind === "crypto") return ticker;
  return LONG_COIN_CODES.get(ticker) ?? null;
}
