import { foldForSearch } from "./fold.ts";

/** Ignores letter case and accents, and gives the same order on every device and server. */
export function sortAlphabetically<Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, name: foldForSearch(nameOf(item)) }))
    .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name))
    .map(({ item }) => item);
}
