import { codeMail } from "@staff-clock/server/auth/code-mail";
import { createSmtpMailer } from "@staff-clock/server/auth/mailer";
import { anSmtpServer } from "../../support/smtp.ts";

test("a Hebrew code mail arrives whole, from the configured sender", async () => {
  const smtp = await anSmtpServer();
  const mailer = createSmtpMailer(smtp.url, "clock@example.com");

  await mailer.send(codeMail("dana@example.com", "012345", "he"));

  expect(smtp.mails).toMatchObject([
    {
      from: { text: "clock@example.com" },
      to: { text: "dana@example.com" },
      subject: "קוד ההתחברות שלך: 012345",
    },
  ]);
});
