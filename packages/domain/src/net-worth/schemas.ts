import { z } from "zod";
import { accountSchema } from "../accounts/schemas.ts";
import { endpoint } from "../api/endpoint.ts";
import { currencyField, dateValue, decimalValue, instantField } from "../api/fields.ts";
import { periodQuerySchema } from "../dates/periods.ts";

const figure = decimalValue;
/** Null where there is no rate. */
const converted = decimalValue.nullable();
const currencyList = z.array(currencyField);

const netWorthSchema = z.object({
  date: dateValue,
  currency: currencyField,
  total: figure,
  delta: z.object({ total: figure, balance: figure, fx: figure }),
  /** The accounts that are not archived, in the user's order. They add up to `total`. */
  accounts: z.array(z.object({ ...accountSchema.shape, converted })),
  /** The accounts that moved today. They add up to `delta.balance`. */
  movedAccounts: z.array(z.object({ ...accountSchema.shape, change: figure, converted })),
  currencies: z.array(
    z.object({
      code: currencyField,
      balance: figure,
      converted,
      /** Adds up to `delta.fx`. */
      fx: figure,
      /** What one unit is worth in the primary currency today, and was yesterday. */
      rate: converted,
      previousRate: converted,
    }),
  ),
  unpriced: currencyList,
  /** The currencies in use whose rate is too old to trust. */
  stale: currencyList,
  ratesAsOf: instantField.nullable(),
  sampleRates: z.boolean(),
});
export type NetWorth = z.infer<typeof netWorthSchema>;

const parts = { balance: figure, fx: figure, added: figure };

const historyPointSchema = z.object({
  date: dateValue,
  total: figure,
  ...parts,
  unpriced: currencyList,
});
export type HistoryPoint = z.infer<typeof historyPointSchema>;

/** Consecutive days on which the same held currencies have no rate. */
const unpricedRangeSchema = z.object({ from: dateValue, to: dateValue, codes: currencyList });
export type UnpricedRange = z.infer<typeof unpricedRangeSchema>;

const historySchema = z.object({
  currency: currencyField,
  start: z.object({ date: dateValue, total: figure }).nullable(),
  change: z.object({ total: figure, ...parts }),
  points: z.array(historyPointSchema),
  unpricedRanges: z.array(unpricedRangeSchema).optional(),
});
export type NetWorthHistory = z.infer<typeof historySchema>;

const historyQuerySchema = periodQuerySchema.safeExtend({
  include: z
    .literal("unpricedRanges")
    .optional()
    .meta({ description: "Adds this field to the reply" }),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const netWorthEndpoints = {
  today: endpoint({
    method: "get",
    path: "/net-worth",
    summary: "Today's total, and why it moved since yesterday",
    reply: netWorthSchema,
  }),
  history: endpoint({
    method: "get",
    path: "/snapshots",
    summary: "The total over a range, each day at its own rates",
    query: historyQuerySchema,
    reply: historySchema,
  }),
};
