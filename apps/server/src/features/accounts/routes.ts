import { accountEndpoints } from "@homesum/domain/accounts/schemas.ts";
import { userRoute } from "../../http/route.ts";
import { listAccounts, readAccount } from "./balances.ts";
import { createAccount, deleteAccount, reorderAccounts, updateAccount } from "./editing.ts";
import { setBalance } from "./set-balance.ts";
import { countUsage } from "./usage.ts";

export const accountRoutes = [
  userRoute(accountEndpoints.list, async (scope) => ({ items: await listAccounts(scope) })),
  userRoute(accountEndpoints.read, (scope, { id }) => readAccount(scope, id)),
  userRoute(accountEndpoints.create, (scope, { body }) => createAccount(scope, body)),
  userRoute(accountEndpoints.update, (scope, { id, body }) => updateAccount(scope, id, body)),
  userRoute(accountEndpoints.remove, (scope, { id }) => deleteAccount(scope, id)),
  userRoute(accountEndpoints.usage, async (scope, { id }) =>
    countUsage(scope, await readAccount(scope, id)),
  ),
  userRoute(accountEndpoints.setBalance, (scope, { id, body }) => setBalance(scope, id, body)),
  userRoute(accountEndpoints.reorder, (scope, { body }) => reorderAccounts(scope, body.ids)),
];
