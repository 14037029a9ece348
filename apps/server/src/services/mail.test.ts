import { startMailServer } from "@homesum/test/support/mail-server.ts";
import { expect, onTestFinished, test } from "vitest";
import { smtpMailer } from "./mail.ts";

const MAIL = { to: "ana@example.com", subject: "Hello", text: "A secret" };
/** Reaches the test's server on 127.0.0.1 by a spelling that the mailer treats as remote. */
const AS_IF_REMOTE = "[::ffff:127.0.0.1]";

async function mailServer(options) {
  const smtp = await startMailServer(options);
  onTestFinished(smtp.stop);
  return smtp;
}

test("a relay on this machine needs no TLS, and gets the decoded login", async () => {
  const smtp = await mailServer();
  const address = `smtp://me%40example.com:p%2Fw100%@127.0.0.1:${smtp.port}`;
  await smtpMailer(address, "Homesum <codes@example.com>").send(MAIL);
  expect(smtp.logins).toEqual([{ username: "me@example.com", password: "p/w100%" }]);
  expect(smtp.inbox).toMatchObject([{ from: "codes@example.com", to: [MAIL.to] }]);
});

test.each([
  ["offers no TLS", "smtp", { disabledCommands: ["STARTTLS"] }, /STARTTLS/],
  ["upgrades with an untrusted certificate", "smtp", {}, /certificate/],
  ["opens with an untrusted certificate", "smtps", { secure: true }, /certificate/],
])("a remote host that %s gets no login and no mail", async (_case, scheme, options, reason) => {
  const smtp = await mailServer(options);
  const mailer = smtpMailer(`${scheme}://me:pw@${AS_IF_REMOTE}:${smtp.port}`, "codes@example.com");
  await expect(mailer.send(MAIL)).rejects.toThrow(reason);
  expect([smtp.logins, smtp.inbox]).toEqual([[], []]);
});
