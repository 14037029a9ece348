import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import {
  createDatabase,
  databaseAddress,
  dropDatabase,
} from "@homesum/dev/server/local-postgres.ts";
import { apiUser, httpSender } from "@homesum/test/support/api-user.ts";
import { codeIn, startMailServer } from "@homesum/test/support/mail-server.ts";
import { beforeEach, expect, onTestFinished, test } from "vitest";

const POLL_OPTIONS = { timeout: 40_000 };
const email = "ana@example.com";
let database;
beforeEach(async () => {
  database = `homesum_test_${randomUUID().slice(-12)}`;
  await createDatabase(database);
  // These hooks run in reverse order, so the servers exit before their database is dropped.
  onTestFinished(() => dropDatabase(database));
});

/** `npm start` on an empty database, with an SMTP server of its own. */
async function launch({ changes = () => ({}), smtpOptions } = {}) {
  const smtp = await startMailServer({ disabledCommands: ["STARTTLS"], ...smtpOptions });
  const settings = {
    DATABASE_URL: databaseAddress(database),
    PORT: "0",
    AUTH_SECRET: randomUUID(),
    SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
    MAIL_FROM: "codes@example.com",
    ...changes(smtp),
  };
  const child = spawn("npm", ["start", "--silent", "--no-update-notifier"], {
    detached: true,
    env: { ...process.env, ...settings },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (text) => {
      output += text;
    });
  const exitCode = once(child, "close").then(([code]) => code);
  onTestFinished(async () => {
    if (child.stdout.readable) process.kill(-child.pid, "SIGKILL");
    await smtp.stop();
  });

  const printed = (text) => expect.poll(() => output, POLL_OPTIONS).toContain(text);
  async function client(token) {
    await printed('"listening"');
    return apiUser(httpSender(/"url":"(.+?)"/.exec(output)[1], token));
  }
  return { child, smtp, exitCode, printed, client, output: () => output };
}

test("two servers start on one empty database, and share a sign-in through SMTP", async () => {
  const [first, second] = await Promise.all([launch(), launch()]);
  const api = await first.client();
  await api.post("/auth/code", { email });
  const [mail] = first.smtp.inbox;
  expect(mail).toMatchObject({ from: "codes@example.com", to: [email] });
  const { token } = await api.post("/auth/verify", { email, code: codeIn(mail) });
  expect((await (await second.client(token)).get("/profile")).email).toBe(email);
});

test("SIGTERM lets a request under way finish, and takes no new one", async () => {
  let acceptMail;
  const onRcptTo = (_address, _session, done) => {
    acceptMail = done;
  };
  const server = await launch({ smtpOptions: { onRcptTo } });
  const api = await server.client();
  const underWay = api.send("POST", "/auth/code", { email });
  await expect.poll(() => acceptMail, POLL_OPTIONS).toBeDefined();

  server.child.kill("SIGTERM");
  await server.printed('"stopping"');
  process.kill(-server.child.pid, "SIGTERM");
  await expect(api.get("/health")).rejects.toThrow("fetch failed");
  acceptMail();
  expect((await underWay).status).toBe(204);
  expect(await server.exitCode).toBe(0);
  for (const line of server.output().trim().split("\n")) expect(JSON.parse(line).level).toBe(30);
});

test.each([
  [
    /DATABASE_URL.*AUTH_SECRET.*SMTP_URL.*MAIL_FROM/s,
    () => ({ DATABASE_URL: "", AUTH_SECRET: "", SMTP_URL: "", MAIL_FROM: "" }),
  ],
  [/DATABASE_URL: .* does not exist/, () => ({ DATABASE_URL: databaseAddress(`${database}_x`) })],
  [/PORT: .* in use/, (smtp) => ({ PORT: String(smtp.port) })],
])("the start stops with %s", async (message, changes) => {
  const server = await launch({ changes });
  expect(await server.exitCode).toBe(1);
  expect(server.output()).toMatch(message);
});
