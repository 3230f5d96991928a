import type { Mail, Mailer } from "@staff-clock/server/auth/mailer";

/** Stands in for the outside world: it prints what is sent, and keeps it for the preview. */
export interface Inbox {
  mailer: Mailer;
  mails: Mail[];
}

export function createInbox(): Inbox {
  const mails: Mail[] = [];

  async function sendMail(mail: Mail): Promise<void> {
    console.log(`Mail to ${mail.to}: ${mail.subject}`);
    mails.push(mail);
  }

  return { mails, mailer: { send: sendMail } };
}
