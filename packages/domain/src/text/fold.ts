import { remove as removeAccents } from "remove-accents";

/** Text as search compares it: no letter case and no accents, so `dong` finds `Đồng`. */
export function foldForSearch(text: string): string {
  const unmarked = text.normalize("NFKD").replace(/[\u0300-\u036f]/g, "");
  return removeAccents(unmarked).toLowerCase().toUpperCase();
}
