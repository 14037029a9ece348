import { z } from "zod";
import { endpoint, listOf } from "../api/endpoint.ts";
import { currencyField, dateValue, decimalValue, idField } from "../api/fields.ts";
import { FREQUENCIES, scheduleSchema } from "../schedules/schemas.ts";

export const CANDIDATE_STATES = ["suggested", "tracked", "dismissed"] as const;

const storedCandidateSchema = z.object({
  id: idField,
  userId: idField,
  /** The case-folded note that the charges share, or else the id of their category. */
  payeeKey: z.string(),
  accountId: idField,
  /** Of the latest charge, like the amount. Empty where the charges share only a category. */
  note: z.string(),
  categoryId: idField.nullable(),
  amount: decimalValue,
  frequency: z.enum(FREQUENCIES),
  lastDate: dateValue,
  state: z.enum(CANDIDATE_STATES),
});
export type StoredCandidate = z.infer<typeof storedCandidateSchema>;

const candidateSchema = storedCandidateSchema
  .extend({
    currency: currencyField,
    /** The first charge that Track would post. */
    nextDate: dateValue,
  })
  .meta({ id: "SubscriptionCandidate" });
export type SubscriptionCandidate = z.infer<typeof candidateSchema>;

const subscriptionsSchema = listOf(scheduleSchema).extend({
  currency: currencyField,
  /** Of the active ones, at today's rates. */
  monthlyCost: decimalValue,
  /** The currencies that the cost leaves out, for want of a rate. */
  unpriced: z.array(currencyField),
});
export type Subscriptions = z.infer<typeof subscriptionsSchema>;

export const subscriptionEndpoints = {
  list: endpoint({
    method: "get",
    path: "/subscriptions",
    summary: "List the schedules flagged as subscriptions, with what they cost a month",
    reply: subscriptionsSchema,
  }),
  candidates: endpoint({
    method: "get",
    path: "/subscription-candidates",
    summary: "List the suggested subscriptions",
    reply: listOf(candidateSchema),
  }),
  track: endpoint({
    method: "post",
    path: "/subscription-candidates/:id/track",
    summary: "Schedule a suggested subscription from its first charge after today",
    reply: scheduleSchema,
  }),
  dismiss: endpoint({
    method: "post",
    path: "/subscription-candidates/:id/dismiss",
    summary: "Stop suggesting a subscription",
  }),
};
