import type { Clock } from "@staff-clock/core/clock";
import type { PgBoss } from "pg-boss";
import type { Mailer } from "./auth/mailer.ts";
import { createSigner, type Signer } from "./auth/signer.ts";
import { openDatabase, type Db } from "./db/database.ts";
import { openJobs } from "./db/jobs.ts";
import type { PushChannel } from "./notifications/push-channel.ts";

/** What an entry point chooses. */
export interface Adapters {
  databaseUrl: string;
  clock: Clock;
  mailer: Mailer;
  push: PushChannel;
}

/** What the actions work with. */
export interface Services extends Adapters {
  db: Db;
  jobs: PgBoss;
  signer: Signer;
}

export async function openServices(adapters: Adapters, secret: string): Promise<Services> {
  const db = openDatabase(adapters.databaseUrl);
  const jobs = await openJobs(adapters.databaseUrl);
  return { ...adapters, db, jobs, signer: await createSigner(secret) };
}

export async function closeServices({ db, jobs }: Services): Promise<void> {
  await jobs.stop();
  await db.destroy();
}
