import { simpleParser } from "mailparser";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { afterTest } from "./after-test.ts";

/** A real SMTP server on loopback that keeps what it receives. */
export async function anSmtpServer() {
  const mails = [];
  let stalled;
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      mails.push(await simpleParser(stream));
      await stalled?.promise;
      done();
    },
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  afterTest(() => new Promise((resolve) => smtp.close(resolve)));
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    mails,
    /** Leaves senders waiting until the returned function is called. */
    stall: () => (stalled = Promise.withResolvers()).resolve,
  };
}
