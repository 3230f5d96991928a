import { DOUBTFUL_AFTER_START_MS } from "@staff-clock/core/scan-table";
import { addMs } from "@staff-clock/core/time";
import { sql } from "kysely";
import { underLock, type Locked } from "../members/under-lock.ts";
import { notify } from "../notifications/notify.ts";
import type { Services } from "../services.ts";

const OPEN_AND_UNREMINDED = sql<boolean>`status = 'open' and reminded_at is null`;

/** The backstop for a geofence that is off or silent. It tells people once, and closes nothing. */
export async function remindOfLongShifts(services: Services): Promise<void> {
  const shifts = await services.db
    .selectFrom("shifts")
    .select(["id", "memberId"])
    .where(OPEN_AND_UNREMINDED)
    .where("startAt", "<=", addMs(services.clock.now(), -DOUBTFUL_AFTER_START_MS))
    .execute();
  for (const { id, memberId } of shifts) {
    await underLock(services, memberId, (locked) => remind(locked, id));
  }
}

async function remind(locked: Locked, shiftId: string): Promise<void> {
  const about = await locked.db
    .updateTable("shifts")
    .set({ remindedAt: locked.now })
    .where("id", "=", shiftId)
    .where(OPEN_AND_UNREMINDED)
    .returning(["id as shiftId", "startAt as at"])
    .executeTakeFirst();
  if (!about) return;

  await notify(locked, "forgotten_exit", about);
  await notify(locked, "long_shift", about);
}
