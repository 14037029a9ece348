import { localReceipts } from "@homesum/dev/server/local-receipts.ts";

/** Pass to `test.use` so that the server accepts the receipts of the local billing service. */
export const WITH_PURCHASES = { serverOptions: { services: { receiptVerifier: localReceipts } } };

export function getPaywall(phone) {
  return phone.sheet("Homesum Pro");
}
