import { createHash, randomUUID } from "node:crypto";
import { httpSender } from "@homesum/test/support/api-user.ts";
import { codeIn } from "@homesum/test/support/mail-server.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { NOON } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test, vi } from "vitest";
import { forgetOldCodesJob } from "./email-codes.ts";

const server = serverForFile();
let email;
beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  await server.sql`delete from sign_in_codes`;
});

const ask = (address = email) => server.anonymous.send("POST", "/auth/code", { email: address });
const verify = (code, address = email) =>
  server.anonymous.send("POST", "/auth/verify", { email: address, code });
const wrong = (code) => (code === "000000" ? "000001" : "000000");
const minutesOn = (minutes) => server.setNow(Date.parse(NOON) + minutes * 60_000);

async function newCode(address) {
  expect((await ask(address)).status).toBe(204);
  return codeIn(server.mailbox.at(-1));
}

/** How many of the requests got each status. */
async function race(length, send) {
  const counts = {};
  for (const { status } of await Promise.all(Array.from({ length }, (_, at) => send(at))))
    counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test("an address is one profile, however it and the code are typed", async () => {
  const first = await verify(await newCode());
  const code = await newCode(` ${email.toUpperCase()} `);
  const second = await verify(`${code.slice(0, 3)} ${code.slice(3)}`);
  expect(first.body.profile).toMatchObject({ email, isPro: false, primaryCurrency: null });
  expect(second.body.profile).toEqual(first.body.profile);
});

test("known and unknown addresses get the same answers", async () => {
  const answers = async (address) => {
    const replies = [await verify("123456", address), await ask(address)];
    replies.push(await verify(wrong(codeIn(server.mailbox.at(-1))), address));
    return replies.map(({ status, body }) => [status, body]);
  };
  expect(await answers((await server.newUser()).email)).toEqual(await answers(email));
});

test("a code works once, and for its own address", async () => {
  const code = await newCode();
  expect((await verify(code, "other@example.com")).status).toBe(401);
  expect(await race(8, () => verify(code))).toEqual({ 200: 1, 401: 7 });
});

test("a new code replaces the one before", async () => {
  const [first, second] = [await newCode(), await newCode()];
  expect((await verify(second)).status).toBe(200);
  expect((await verify(first)).status).toBe(401);
});

test.each([
  [9.99, 200],
  [10, 401],
])("after %s minutes a code gets %i", async (minutes, status) => {
  const code = await newCode();
  minutesOn(minutes);
  expect((await verify(code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 401],
])("after %i racing wrong tries the right code gets %i", async (tries, status) => {
  const code = await newCode();
  expect(await race(tries, () => verify(wrong(code)))).toEqual({ 401: tries });
  expect((await verify(code)).status).toBe(status);
});

test("an address gets 5 codes an hour", async () => {
  expect(await race(12, () => ask())).toEqual({ 204: 5, 429: 7 });
  expect(server.mailbox.filter(({ to }) => to === email)).toHaveLength(5);
  minutesOn(59);
  expect((await ask()).status).toBe(429);
  minutesOn(60);
  expect((await ask()).status).toBe(204);
});

test("a client gets 100 codes an hour", async () => {
  expect(await race(110, (at) => ask(`${at}${email}`))).toEqual({ 204: 100, 429: 10 });
  minutesOn(60);
  expect((await ask()).status).toBe(204);
});

test("an address gets 20 wrong tries a day, and is forgotten after it", async () => {
  for (let round = 0; round < 4; round++) {
    const code = await newCode();
    expect(await race(5, () => verify(wrong(code)))).toEqual({ 401: 5 });
  }
  minutesOn(23 * 60);
  await forgetOldCodesJob.run(server.runtime);
  expect((await verify(await newCode())).body.error.code).toBe("too_many_tries");
  minutesOn(24 * 60 + 1);
  expect((await verify(await newCode())).status).toBe(200);
  await forgetOldCodesJob.run(server.runtime);
  expect(await server.sql`select from sign_in_codes`).toHaveLength(2);
});

test("mail that fails costs the address neither its code nor its allowance", async () => {
  const code = await newCode();
  const outage = vi.spyOn(server.runtime.mailer, "send").mockRejectedValue(new Error("down"));
  for (let round = 0; round < 6; round++) expect((await ask()).body.error.code).toBe("mail_failed");
  outage.mockRestore();
  expect((await verify(code)).status).toBe(200);
  expect((await ask()).status).toBe(204);
});

test("neither the database nor the log holds a code or a token", async () => {
  const code = await newCode();
  const { token } = (await verify(code)).body;
  const rows = [await server.sql`table sign_in_codes`, await server.sql`table sessions`];
  const kept = JSON.stringify(rows) + server.logLines.join("");
  const unkeyedHash = createHash("sha256").update(`${code} ${email}`).digest("base64url");
  expect(rows[0]).toHaveLength(1);
  expect(kept).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`));
  for (const secret of [token, email, unkeyedHash]) expect(kept).not.toContain(secret);
});

test("signing out ends that session and no other", async () => {
  const signIn = async () => httpSender(server.url, (await verify(await newCode())).body.token);
  const [phone, tablet] = [await signIn(), await signIn()];
  expect((await phone("POST", "/auth/sign-out")).status).toBe(204);
  expect((await phone("GET", "/profile")).status).toBe(401);
  expect((await tablet("GET", "/profile")).status).toBe(200);
});
