import type { Mailer } from "@homesum/server/services/mail.ts";

export const terminalMailer: Mailer = {
  async send({ to, text }) {
    console.log(`Mail to ${to}: ${text.split("\n")[0]}`);
  },
};
