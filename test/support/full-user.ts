import { TODAY } from "./test-server.ts";

/** A user with a row in every table that can hold one, and the ids of those rows. */
export async function fullUser(server) {
  const user = await server.newUser();
  const create = async (path, draft) => (await user.post(path, draft)).id;
  const wallet = await user.addAccount("EUR", "100");
  const account = wallet.id;
  const category = await create("/categories", { kind: "expense", name: "Records" });
  const charge = async (date) =>
    (await user.add("expense", wallet, "9.99", date, { note: "Music", categoryId: category })).id;
  await charge("2026-11-03");
  await charge("2026-12-03");
  const ids = {
    account,
    category,
    transaction: await charge("2027-01-03"),
    deletedTransaction: await charge(TODAY),
    goal: await create("/goals", { accountId: account, target: "500" }),
    chart: await create("/charts", { name: "All", type: "bar", range: "all", grouping: "month" }),
    suggestion: await create("/suggestions", { text: "A widget" }),
    schedule: await create("/schedules", {
      template: { type: "income", accountId: account, amount: "50" },
      frequency: "monthly",
      startDate: TODAY,
    }),
  };
  await user.delete(`/transactions/${ids.deletedTransaction}`);
  await user.post("/push-token", { token: `secret-${user.id}` });
  await user.post("/catch-up");
  ids.candidate = (await user.get("/subscription-candidates")).items[0].id;

  const insert = (table, row) =>
    server.sql`insert into ${server.sql(table)} ${server.sql({ user_id: user.id, ...row })}`;
  await insert("identities", { provider: "apple", subject: user.id, created_at: TODAY });
  await insert("apple_tokens", { encrypted_token: "secret" });
  await insert("purchases", {
    id: user.id,
    plan_id: "monthly",
    receipt: "secret",
    expires_at: TODAY,
    verified_at: TODAY,
  });
  return { ...user, ids };
}

/** A user's rows as text, by table, for every table that has a `user_id`. */
export async function rowsByTable({ sql }, userId) {
  const tables = await sql`
    select table_name as name from information_schema.columns natural join information_schema.tables
    where table_schema = 'public' and table_type = 'BASE TABLE' and column_name = 'user_id'`;
  const rows = {};
  for (const { name } of tables) {
    const found =
      await sql`select t::text from ${sql(name)} t where user_id = ${userId} order by 1`;
    rows[name] = found.map(({ t }) => t);
  }
  return rows;
}
