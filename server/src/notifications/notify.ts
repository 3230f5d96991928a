import { fromKysely } from "pg-boss";
import { QUEUES } from "../db/jobs.ts";
import type { Locked } from "../members/under-lock.ts";
import type { NoticeKind } from "./notices.ts";

/** Holds ids alone. Names, languages and who may still be told are looked up at delivery. */
export interface PushJob {
  kind: NoticeKind;
  memberId: string;
  shiftId: string | null;
  at: string;
}

/** Queued in the caller's transaction: a change and its notification commit together or not at all. */
export async function notify(
  { db, jobs, owner }: Pick<Locked, "db" | "jobs"> & { owner: { memberId: string } },
  kind: NoticeKind,
  { shiftId, at }: { shiftId: string | null; at: Date },
): Promise<void> {
  const job: PushJob = { kind, memberId: owner.memberId, shiftId, at: at.toISOString() };
  await jobs.send(QUEUES.push, job, { db: fromKysely(db) });
}
