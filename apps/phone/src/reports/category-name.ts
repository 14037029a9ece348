import type { CategoryLine } from "@homesum/domain/reports/schemas.ts";
import { t } from "i18next";

/** Translates the server's English name for the uncategorized line. */
export function getCategoryName(line: Pick<CategoryLine, "categoryId" | "name">): string {
  return line.categoryId === null ? t("categories:uncategorized") : line.name;
}
