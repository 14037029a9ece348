import { isCatalogued, symbolsOf } from "../currencies/catalogue.ts";

/** A currency sign with its optional country prefix, such as `€` or `HK$`. */
const SIGN_PATTERN = /[A-Z]{0,3}[$£¥฿\u20a0-\u20c0]/;
const MARKER_PATTERN = new RegExp(`${SIGN_PATTERN.source}|[A-Z]{2,12}`, "g");

/** Common symbols that the catalogue lacks. */
const EXTRA_SYMBOLS = new Map([
  ["BTC", ["₿"]],
  ["CNY", ["元", "RMB"]],
  ["INR", ["Rs"]],
  ["JPY", ["円"]],
  ["KRW", ["원"]],
  ["TRY", ["TL"]],
  ["TWD", ["NT$"]],
  ["VND", ["đ", "VNĐ"]],
]);

/** Returns the first code or sign in `text` that does not denote `currency`. */
export function findForeignMarker(text: string, currency: string): string | undefined {
  const ownMarkers = listOwnMarkers(currency);
  function isForeign(marker: string): boolean {
    if (ownMarkers.includes(marker)) return false;
    if (!SIGN_PATTERN.test(marker)) return isCatalogued(marker);
    const [countryPrefix, sign] = [marker.slice(0, -1), marker.slice(-1)];
    return !(currency.startsWith(countryPrefix) && ownMarkers.includes(sign));
  }
  return text.toUpperCase().match(MARKER_PATTERN)?.find(isForeign);
}

/** Removes codes and symbols from both ends. Other letters remain, so `1.5k` never parses as 1.5. */
export function stripMarkers(text: string, currency: string | undefined): string {
  const ownMarkers = currency ? listOwnMarkers(currency) : [];
  function stripIfMarker(match: string): string {
    const marker = match.trim();
    return /\D/.test(marker) && (ownMarkers.includes(marker) || isCatalogued(marker)) ? "" : match;
  }
  return text
    .toUpperCase()
    .trim()
    .replace(/\s[A-Z0-9]{2,12}$/, stripIfMarker)
    .replace(/^[^\d\s.,+(−–-]+\.?|[^\d\s.,)]+\.?$/g, stripIfMarker)
    .replace(/^\D+|\D+$/g, (edge) => edge.replace(SIGN_PATTERN, ""))
    .trim();
}

/** In upper case. An abbreviation is also listed with its dot, so `Rs.500` is 500 and not 0.5. */
function listOwnMarkers(currency: string): string[] {
  const symbols = [...symbolsOf(currency), ...(EXTRA_SYMBOLS.get(currency) ?? [])]
    .map((symbol) => symbol.toUpperCase().replace(/\.$/, ""))
    // `K` is the symbol of MMK and PGK, but `5k` usually means 5,000.
    .filter((symbol) => symbol !== currency && symbol !== "K");
  const abbreviations = symbols.filter((symbol) => !SIGN_PATTERN.test(symbol));
  return [currency, ...symbols, ...abbreviations.map((symbol) => `${symbol}.`)];
}
