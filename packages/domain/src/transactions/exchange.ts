import { type DecimalText, Exact, ONE } from "../money/decimal.ts";
import {
  convert,
  type DayRates,
  dearerFirst,
  hasRate,
  type PairRate,
  roundIn,
} from "../rates/conversion.ts";

export type CurrencyAmount = { amount: Exact | DecimalText; currency: string };

type ExchangeComparison = {
  /** Has the same `base` and `quote` as `getMarketRate` returns, so that the two can be compared. */
  userRate: PairRate;
  /** Market value sent minus market value received. Negative if the user beat the market. */
  cost: CurrencyAmount | null;
};

/** Returns the rate with the more valuable currency as `base`, or null if either has no rate. */
export function getMarketRate(base: string, quote: string, rates: DayRates): PairRate | null {
  const rate = convert(ONE, base, quote, rates);
  return rate && dearerFirst({ base, quote, rate });
}

/** Both amounts must be positive. The cost is in `primary`, or in the sent currency if that has no rate. */
export function compareExchange(
  sent: CurrencyAmount,
  received: CurrencyAmount,
  primary: string,
  rates: DayRates,
): ExchangeComparison {
  const marketRate = getMarketRate(sent.currency, received.currency, rates);
  const isSentBase = marketRate
    ? marketRate.base === sent.currency
    : new Exact(sent.amount).lte(received.amount);
  const [base, quote] = isSentBase ? [sent, received] : [received, sent];
  const rate = new Exact(quote.amount).div(base.amount);

  const currency = hasRate(primary, rates) ? primary : sent.currency;
  const sentValue = convert(sent.amount, sent.currency, currency, rates);
  const receivedValue = convert(received.amount, received.currency, currency, rates);
  const cost = receivedValue && sentValue?.minus(receivedValue);
  return {
    userRate: { base: base.currency, quote: quote.currency, rate },
    cost: cost ? { amount: roundIn(cost, currency), currency } : null,
  };
}
