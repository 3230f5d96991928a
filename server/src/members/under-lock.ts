import type { Shift } from "@staff-clock/core/api/shifts";
import type { PgBoss } from "pg-boss";
import type { Db } from "../db/database.ts";
import type { Services } from "../services.ts";
import { NAME_COLUMN } from "./find-member.ts";

type Owner = Pick<Shift, "workplaceId" | "memberId" | "displayName">;

/** A transaction that holds the lock on the member whose records it writes. */
export interface Locked {
  db: Db;
  jobs: PgBoss;
  now: Date;
  owner: Owner;
  /** The member's turn, as raised by this lock. */
  turn: number;
}

export function underLock<Result>(
  { db, jobs, clock }: Services,
  memberId: string,
  write: (locked: Locked) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const { turn, ...owner } = await transaction
      .updateTable("members")
      .set((member) => ({ turn: member("turn", "+", 1) }))
      .where("id", "=", memberId)
      .returning(["turn", "workplaceId", "id as memberId", NAME_COLUMN])
      .executeTakeFirstOrThrow();
    return write({ db: transaction, jobs, now: clock.now(), owner, turn });
  });
}
