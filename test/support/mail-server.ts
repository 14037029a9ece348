import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export const codeIn = (mail) => /code is (\d{6})/.exec(mail.text)[1];

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailServer(options = {}) {
  const inbox = [];
  const logins = [];
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, done) {
      logins.push({ username, password });
      done(null, { user: username });
    },
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      inbox.push({ from: envelope.mailFrom.address, to, text: await text(stream) });
      done();
    },
    ...options,
  });
  // A client that distrusts the certificate hangs up, which the server reports as an error.
  smtp.on("error", () => {});
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const stop = () => new Promise((resolve) => smtp.close(resolve));
  return { port: listener.address().port, inbox, logins, stop };
}
