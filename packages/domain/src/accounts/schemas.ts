import { z } from "zod";
import { collectionEndpoints, endpoint } from "../api/endpoint.ts";
import {
  amountField,
  colorField,
  currencyField,
  dateField,
  decimalValue,
  emojiField,
  idField,
  instantField,
  nameField,
} from "../api/fields.ts";

export const ACCOUNT_KINDS = [
  "bank",
  "card",
  "cash",
  "exchange",
  "hardware_wallet",
  "other",
] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

const editable = z.object({
  name: nameField,
  kind: z.enum(ACCOUNT_KINDS),
  currency: currencyField,
  openingBalance: amountField,
  openingDate: dateField,
  emoji: emojiField,
  color: colorField,
});

export const accountSchema = editable
  .extend({
    id: idField,
    userId: idField,
    archived: z.boolean(),
    createdAt: instantField,
    /** Today's balance, in the account's own currency. */
    balance: decimalValue,
  })
  .meta({ id: "Account" });
export type Account = z.infer<typeof accountSchema>;

export const accountDraftSchema = editable
  .partial({ openingDate: true, emoji: true, color: true })
  .extend({ id: idField.optional() });
export type AccountDraft = z.infer<typeof accountDraftSchema>;

const accountChangesSchema = editable.extend({ archived: z.boolean() }).partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;

const accountUsageSchema = z.object({
  /** All that touch the account, transfers and upcoming ones included. */
  transactions: z.int(),
  transfers: z.int(),
  upcoming: z.int(),
  schedules: z.int(),
  goals: z.int(),
});
export type AccountUsage = z.infer<typeof accountUsageSchema>;

export const balanceUpdateSchema = z.object({ balance: amountField, id: idField.optional() });
export type BalanceUpdate = z.infer<typeof balanceUpdateSchema>;

export const accountEndpoints = {
  ...collectionEndpoints("/accounts", "account", {
    entity: accountSchema,
    draft: accountDraftSchema,
    changes: accountChangesSchema,
  }),
  usage: endpoint({
    method: "get",
    path: "/accounts/:id/usage",
    summary: "Count what depends on an account",
    reply: accountUsageSchema,
  }),
  setBalance: endpoint({
    method: "post",
    path: "/accounts/:id/balance",
    summary: "Set today's balance through an adjustment, which takes the given id",
    body: balanceUpdateSchema,
    reply: accountSchema,
  }),
  reorder: endpoint({
    method: "post",
    path: "/accounts/order",
    summary: "Put the named accounts first, in this order",
    body: z.object({ ids: z.array(idField).max(1000) }),
  }),
};
