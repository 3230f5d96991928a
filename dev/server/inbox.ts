import type { Mail, Mailer } from "@staff-clock/server/auth/mailer";
import type { PushChannel, PushMessage } from "@staff-clock/server/notifications/push-channel";

/** Stands in for the outside world: it prints what is sent, and keeps it for the preview. */
export interface Inbox {
  mailer: Mailer;
  mails: Mail[];
  push: PushChannel;
  pushes: PushMessage[];
}

export function createInbox(): Inbox {
  const mails: Mail[] = [];
  const pushes: PushMessage[] = [];

  async function sendMail(mail: Mail): Promise<void> {
    console.log(`Mail to ${mail.to}: ${mail.subject}`);
    mails.push(mail);
  }

  const push: PushChannel = {
    async send(messages) {
      for (const { title, body } of messages) console.log(`Push: ${title}. ${body}`);
      pushes.push(...messages);
      return { tickets: [], failures: [] };
    },
    readReceipts: async () => [],
  };

  return { mails, mailer: { send: sendMail }, pushes, push };
}
