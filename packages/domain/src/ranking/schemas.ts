import { z } from "zod";
import { endpoint, listOf } from "../api/endpoint.ts";
import { dateValue, decimalValue, idField } from "../api/fields.ts";

export const RANKED_TYPES = ["account", "category", "currency"] as const;
export type RankedType = (typeof RANKED_TYPES)[number];

const usageStatSchema = z
  .object({
    userId: idField,
    entityType: z.enum(RANKED_TYPES),
    /** An account's or a category's id, or a currency's code. */
    entityId: z.string(),
    score: decimalValue,
    computedOn: dateValue,
  })
  .meta({ id: "UsageStat" });
export type UsageStat = z.infer<typeof usageStatSchema>;

export const rankingEndpoints = {
  list: endpoint({
    method: "get",
    path: "/usage-stats",
    summary: "The daily ranking of accounts, categories and currencies, most used first",
    reply: listOf(usageStatSchema),
  }),
};
