import { isolateName } from "@staff-clock/core/language";
import { fromKysely } from "pg-boss";
import { QUEUES, startWorker } from "../db/jobs.ts";
import type { Services } from "../services.ts";
import { findWorkplace } from "../workplaces/find-workplace.ts";

interface Move {
  userId: string;
  workplaceId: string;
}

/** A login that loses its records to a new invite code can no longer be told in the app. */
export async function queueMovedMail(
  { db, jobs }: Services,
  userId: string,
  workplaceId: string,
): Promise<void> {
  const move: Move = { userId, workplaceId };
  await jobs.send(QUEUES.movedMail, move, { db: fromKysely(db) });
}

export function startMovedMailWorker(services: Services): Promise<void> {
  return startWorker(services.jobs, QUEUES.movedMail, (move: Move) => send(services, move));
}

async function send({ db, mailer }: Services, { userId, workplaceId }: Move): Promise<void> {
  const user = await db
    .selectFrom("users")
    .select("email")
    .where("id", "=", userId)
    .executeTakeFirst();
  if (!user) return;

  const name = isolateName((await findWorkplace(db, workplaceId)).name);
  const paragraphs = [
    `רישומי הנוכחות שלך ב${name} הועברו לכתובת אימייל אחרת, באמצעות קוד הזמנה חדש. אם לא ביקשת זאת, יש לפנות להנהלה.`,
    `Your attendance records at ${name} were moved to another e-mail address with a new invite code. If you did not ask for this, speak to your manager.`,
  ];
  const subject = "הרישומים שלך הועברו | Your records were moved";
  await mailer.send({ to: user.email, subject, text: paragraphs.join("\n\n") });
}
