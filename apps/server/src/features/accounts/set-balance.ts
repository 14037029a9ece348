import { refuseIfArchived } from "@homesum/domain/accounts/rules.ts";
import type { Account, BalanceUpdate } from "@homesum/domain/accounts/schemas.ts";
import { parseOrRefuse, refuseProblems } from "@homesum/domain/api/refusal.ts";
import { answerRepeat } from "@homesum/domain/api/repeated-create.ts";
import { decimalsProblem } from "@homesum/domain/money/amount-rules.ts";
import { Exact, toText } from "@homesum/domain/money/decimal.ts";
import { transactionDraftSchema } from "@homesum/domain/transactions/schemas.ts";
import type { Scope } from "../../scope.ts";
import { findTransaction, insertTransactions } from "../transactions/rows.ts";
import { readAccount } from "./balances.ts";

export async function setBalance(
  scope: Scope,
  accountId: string,
  { id, balance }: BalanceUpdate,
): Promise<Account> {
  const account = await readAccount(scope, accountId);
  const earlier = id && (await findTransaction(scope, id));
  if (earlier) {
    answerRepeat(earlier, { accountId, statedBalance: balance });
    return account;
  }
  refuseIfArchived(account);
  refuseProblems({ balance: decimalsProblem(balance, account.currency) });

  const difference = new Exact(balance).minus(account.balance);
  if (!difference.isZero()) {
    const draft = {
      id,
      type: "adjustment",
      accountId,
      amount: toText(difference),
      date: scope.today,
    };
    await insertTransactions(scope, [
      { ...parseOrRefuse(transactionDraftSchema, draft), statedBalance: balance },
    ]);
  }
  return { ...account, balance };
}
