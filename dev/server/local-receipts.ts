import type { ReceiptVerifier } from "@homesum/server/services/receipts.ts";
import { z } from "zod";

const localReceiptSchema = z.object({
  localPurchaseId: z.string().regex(/^[ -~]{1,100}$/),
  planId: z.string().regex(/^[ -~]{1,100}$/),
  expiresAt: z.iso.datetime().pipe(z.coerce.date<string>().min(new Date(0))),
});

/** Believes whatever the app's local billing stand-in writes. */
export const localReceipts: ReceiptVerifier = {
  async verify(receipt) {
    try {
      const { localPurchaseId, planId, expiresAt } = localReceiptSchema.parse(JSON.parse(receipt));
      return { id: `local:${localPurchaseId}`, planId, expiresAt };
    } catch {
      return null;
    }
  },
};
