import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY, YESTERDAY } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test } from "vitest";

const server = serverForFile();
let user;
let euros;
let dollars;
let transfer;

beforeEach(async () => {
  user = await server.newUser();
  euros = await user.addAccount("EUR");
  dollars = await user.addAccount("USD");
  await user.add("income", await user.addAccount("EUR"), "7", YESTERDAY);
  await user.add("expense", euros, "2", YESTERDAY);
  transfer = await user.add("transfer", euros, "10", TODAY, {
    toAccountId: dollars.id,
    toAmount: "11",
  });
});

async function readDailyFlows() {
  const rows = await server.sql`
    select date::text, currency, amount from daily_flows
    where user_id = ${user.id} and amount <> 0 order by date, currency`;
  return rows.map(({ date, currency, amount }) => `${date} ${amount} ${currency}`);
}

test("inserts are summed by currency and date, with both sides of a transfer", async () => {
  expect(await readDailyFlows()).toEqual([
    `${YESTERDAY} 5 EUR`,
    `${TODAY} -10 EUR`,
    `${TODAY} 11 USD`,
  ]);
});

test("a date change moves both sides of a transfer", async () => {
  await user.patch(`/transactions/${transfer.id}`, { date: YESTERDAY });
  expect(await readDailyFlows()).toEqual([`${YESTERDAY} -5 EUR`, `${YESTERDAY} 11 USD`]);
});

test("a deleted transaction is subtracted", async () => {
  await user.delete(`/transactions/${transfer.id}`);
  expect(await readDailyFlows()).toEqual([`${YESTERDAY} 5 EUR`]);
});

test("deleting an account subtracts only its own flows", async () => {
  await user.delete(`/accounts/${euros.id}`);
  expect(await readDailyFlows()).toEqual([`${YESTERDAY} 7 EUR`, `${TODAY} 11 USD`]);
});

test("a cascade from an account subtracts each side of a transfer once", async () => {
  await server.sql`delete from accounts where user_id = ${user.id} and id = ${dollars.id}`;
  expect(await readDailyFlows()).toEqual([`${YESTERDAY} 5 EUR`]);
});
