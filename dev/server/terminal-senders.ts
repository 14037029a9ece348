import type { Mailer } from "@homesum/server/services/mail.ts";
import type { PushSender } from "@homesum/server/services/push.ts";

export const terminalMailer: Mailer = {
  async send({ to, text }) {
    console.log(`Mail to ${to}: ${text.split("\n")[0]}`);
  },
};

export const terminalPushSender: PushSender = {
  async send(token, { title, body }) {
    console.log(`Push to ${token}: ${title}: ${body}`);
    return "sent";
  },
};
