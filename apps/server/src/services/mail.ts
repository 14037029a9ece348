import { unescape as percentDecode } from "node:querystring";
import { createTransport } from "nodemailer";

export type Mail = { to: string; subject: string; text: string };
export type Mailer = { send: (mail: Mail) => Promise<void> };

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
const TIMEOUT_MS = 10_000;

export function smtpMailer(address: string, from: string): Mailer {
  const url = new URL(address);
  const isLoopback = LOOPBACK.test(url.hostname);
  const transport = createTransport({
    host: url.hostname.replace(/[[\]]/g, ""),
    port: Number(url.port) || undefined,
    secure: url.protocol === "smtps:",
    requireTLS: !isLoopback,
    // A relay on this machine offers TLS with a certificate that nobody vouches for.
    ignoreTLS: isLoopback,
    auth: url.username
      ? { user: percentDecode(url.username), pass: percentDecode(url.password) }
      : undefined,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
