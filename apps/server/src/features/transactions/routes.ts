import { transactionEndpoints } from "@homesum/domain/transactions/schemas.ts";
import { userRoute } from "../../http/route.ts";
import { deleteTransaction, restoreTransaction } from "./deletion.ts";
import { createTransaction, createTransactions, updateTransaction } from "./editing.ts";
import { pageTransactions, readTransaction } from "./listing.ts";

export const transactionRoutes = [
  userRoute(transactionEndpoints.list, (scope, { query }) => pageTransactions(scope, query)),
  userRoute(transactionEndpoints.read, (scope, { id }) => readTransaction(scope, id)),
  userRoute(transactionEndpoints.create, (scope, { body }) => createTransaction(scope, body)),
  userRoute(transactionEndpoints.createMany, async (scope, { body }) => ({
    items: await createTransactions(scope, body.items),
  })),
  userRoute(transactionEndpoints.update, (scope, { id, body }) =>
    updateTransaction(scope, id, body),
  ),
  userRoute(transactionEndpoints.remove, (scope, { id }) => deleteTransaction(scope, id)),
  userRoute(transactionEndpoints.restore, (scope, { id }) => restoreTransaction(scope, id)),
];
