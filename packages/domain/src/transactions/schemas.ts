import { z } from "zod";
import { collectionEndpoints, endpoint, listOf } from "../api/endpoint.ts";
import {
  amountField,
  currencyField,
  dateField,
  decimalValue,
  idField,
  positiveAmountField,
  rateField,
  textField,
} from "../api/fields.ts";

export const TRANSACTION_TYPES = ["income", "expense", "transfer", "adjustment"] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

/** A transaction's fields without its date, which is also what a schedule repeats. */
export const entrySchema = z.object({
  type: z.enum(TRANSACTION_TYPES),
  accountId: idField,
  /** Above zero, except that an adjustment's is signed. */
  amount: amountField,
  toAccountId: idField.nullable(),
  toAmount: positiveAmountField.nullable(),
  categoryId: idField.nullable(),
  note: textField(500),
  /** 1 `customRateBase` = `customRate` `customRateQuote`. */
  customRate: rateField.nullable(),
  customRateBase: currencyField.nullable(),
  customRateQuote: currencyField.nullable(),
});
export type Entry = z.infer<typeof entrySchema>;

const { shape } = entrySchema;

export const entryDraftSchema = entrySchema.extend({
  toAccountId: shape.toAccountId.default(null),
  toAmount: shape.toAmount.default(null),
  categoryId: shape.categoryId.default(null),
  note: shape.note.default(""),
  customRate: shape.customRate.default(null),
  customRateBase: shape.customRateBase.default(null),
  customRateQuote: shape.customRateQuote.default(null),
});

const transactionSchema = entrySchema
  .extend({
    id: idField,
    userId: idField,
    date: dateField,
    scheduleId: idField.nullable(),
    /** `amount` in `convertedCurrency`, the primary, at its own date's rate. Null with no rate. */
    converted: decimalValue.nullable(),
    convertedCurrency: currencyField,
  })
  .meta({ id: "Transaction" });
export type Transaction = z.infer<typeof transactionSchema>;

export const transactionDraftSchema = entryDraftSchema.extend({
  id: idField.optional(),
  date: dateField,
});
export type TransactionDraft = z.infer<typeof transactionDraftSchema>;

const transactionChangesSchema = entrySchema.extend({ date: dateField }).partial();
export type TransactionChanges = z.infer<typeof transactionChangesSchema>;

const BAD_CURSOR = "Use the nextCursor of the page before.";

const transactionFilterSchema = z.object({
  accountId: idField.optional(),
  categoryId: z
    .union([idField, z.literal("none")])
    .optional()
    .meta({ description: "A category with its descendants, or `none` for uncategorized" }),
  type: z.enum(TRANSACTION_TYPES).optional(),
  from: dateField.optional(),
  to: dateField.optional(),
  q: textField(100)
    .optional()
    .meta({ description: "Words to find in the note, amount, account or category" }),
  cursor: z
    .string()
    .regex(/^[\d-]{10}_\d{1,15}$/, BAD_CURSOR)
    .refine((cursor) => dateField.safeParse(cursor.slice(0, 10)).success, BAD_CURSOR)
    .optional(),
  limit: z.coerce.number<number | string>().int().min(1).max(500).default(50),
});
export type TransactionFilter = z.infer<typeof transactionFilterSchema>;

const transactionPageSchema = listOf(transactionSchema).extend({
  nextCursor: z.string().nullable(),
});
export type TransactionPage = z.infer<typeof transactionPageSchema>;

export const BATCH_LIMIT = 1000;

export const transactionEndpoints = {
  ...collectionEndpoints("/transactions", "transaction", {
    entity: transactionSchema,
    draft: transactionDraftSchema,
    changes: transactionChangesSchema,
  }),
  list: endpoint({
    method: "get",
    path: "/transactions",
    summary: "List or search transactions, newest first",
    query: transactionFilterSchema,
    reply: transactionPageSchema,
  }),
  createMany: endpoint({
    method: "post",
    path: "/transactions/batch",
    summary: "Create up to 1,000 transactions: all of them, or none",
    body: z.object({
      items: z.array(transactionDraftSchema).max(BATCH_LIMIT, "Send at most 1,000 rows a batch."),
    }),
    reply: listOf(transactionSchema),
    creates: true,
  }),
  restore: endpoint({
    method: "post",
    path: "/transactions/:id/restore",
    summary: "Undo the latest deletion of a transaction",
    reply: transactionSchema,
  }),
};
