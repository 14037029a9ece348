import { remove as removeAccents } from "remove-accents";

const NON_ASCII_RUN = /[\u0080-\uffff]+/g;
const COMBINING_MARK = /[\u0300-\u036f]/g;

/** Removes letter case and accents from `text`, so that `dong` matches `Đồng`. */
export function foldForSearch(text: string): string {
  // `removeAccents` tries 400 alternatives per character, and Hermes has no regex JIT.
  return text.replace(NON_ASCII_RUN, removeDiacritics).toLowerCase().toUpperCase();
}

function removeDiacritics(text: string): string {
  return removeAccents(text.normalize("NFKD").replace(COMBINING_MARK, ""));
}
