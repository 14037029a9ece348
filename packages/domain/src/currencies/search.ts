import { countries } from "countries-list";
import { foldForSearch } from "../text/fold.ts";
import { CODE_PATTERN, type Currency, describeCurrency } from "./catalogue.ts";

let places: Map<string, string> | undefined;

/** The countries that use a currency, in English and in their own languages. */
function placesOf(code: string): string {
  if (!places) {
    places = new Map();
    for (const { name, native, currency } of Object.values(countries)) {
      for (const used of currency)
        places.set(used, `${places.get(used) ?? ""} ${foldForSearch(`${name} ${native}`)}`);
    }
  }
  return places.get(code) ?? "";
}

/** Those of `offered` that match by code, name or country: the closest first, and else in the order given. */
export function searchCurrencies(text: string, offered: readonly Currency[]): Currency[] {
  const query = foldForSearch(text).trim();
  const words = query.split(/\s+/);
  function closeness({ code, name }: Currency): number {
    const folded = foldForSearch(name);
    const everything = `${code} ${folded} ${placesOf(code)}`;
    return [
      code === query || folded === query,
      code.startsWith(query) || ` ${folded}`.includes(` ${query}`),
      words.every((word) => everything.includes(word)),
      // A plural, such as "euros".
      query.startsWith(folded),
    ].indexOf(true);
  }
  return offered
    .map((currency) => ({ currency, rank: closeness(currency) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ currency }) => currency);
}

/** What was typed as a ticker of the user's own, if it can be one and is not on offer already. */
export function ownTicker(text: string, offered: readonly Currency[]): Currency | undefined {
  const code = text.trim().toUpperCase();
  const isFree = CODE_PATTERN.test(code) && !offered.some((currency) => currency.code === code);
  return isFree ? describeCurrency(code) : undefined;
}
