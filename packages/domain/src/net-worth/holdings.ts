import { Exact, signOf, sumOf, ZERO } from "../money/decimal.ts";
import type { NetWorth } from "./schemas.ts";

type CurrencyHolding = {
  code: string;
  balance: Exact;
  /** Null, like `percent`, where there is no rate. */
  converted: Exact | null;
  percent: Exact | null;
};

export type HoldingsSide = { total: Exact; rows: CurrencyHolding[] };

/** Home's rows by currency, the largest first. The two totals add up to the net worth. */
export function holdingsOf({ accounts }: NetWorth): Record<"assets" | "debts", HoldingsSide> {
  return {
    assets: sideOf(accounts.filter(({ balance }) => signOf(balance) > 0)),
    debts: sideOf(accounts.filter(({ balance }) => signOf(balance) < 0)),
  };
}

function sideOf(accounts: NetWorth["accounts"]): HoldingsSide {
  const total = sumOf(accounts.map(({ converted }) => converted ?? ZERO));
  const rows = [...new Set(accounts.map(({ currency }) => currency))].map((code) => {
    const held = accounts.filter(({ currency }) => currency === code);
    const priced = held.flatMap(({ converted }) => converted ?? []);
    const converted = priced.length > 0 ? sumOf(priced) : null;
    const percent = converted && (total.isZero() ? ZERO : converted.times(100).div(total));
    return { code, balance: sumOf(held.map(({ balance }) => balance)), converted, percent };
  });
  return { total, rows: rows.sort((a, b) => new Exact(b.percent ?? -1).cmp(a.percent ?? -1)) };
}
