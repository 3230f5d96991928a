import type { Answer } from "@staff-clock/core/api/changes";
import { Refusal } from "@staff-clock/core/refusals";
import type { Locked } from "../members/under-lock.ts";
import { notify } from "../notifications/notify.ts";
import { findShift } from "../shifts/find-shifts.ts";
import { saveChange } from "./save-change.ts";

/** A dispute raises a flag for the managers. It does not undo the edit. */
export async function answerEdit(locked: Locked, changeId: string, answer: Answer): Promise<void> {
  const { db, now } = locked;
  const employeeComment = answer.response === "disputed" ? answer.comment : null;
  const { shiftId, workplaceId } = await db
    .updateTable("auditEntries")
    .set({ employeeResponse: answer.response, employeeComment, respondedAt: now })
    .where("changeId", "=", changeId)
    .where("awaitsAnswer", "=", true)
    .returning(["shiftId", "workplaceId"])
    .executeTakeFirstOrThrow(() => new Refusal("already_answered"));
  if (answer.response === "accepted") return;

  await db.insertInto("openDisputes").values({ changeId, shiftId, workplaceId }).execute();
  const shift = await findShift(db, shiftId);
  await notify(locked, "edit_disputed", { shiftId, at: shift.startAt });
}

export async function replyToDispute(
  locked: Locked,
  actorId: string,
  changeId: string,
  reason: string,
): Promise<void> {
  const { shiftId } = await locked.db
    .deleteFrom("openDisputes")
    .where("changeId", "=", changeId)
    .returning("shiftId")
    .executeTakeFirstOrThrow(() => new Refusal("already_answered"));

  const shift = await findShift(locked.db, shiftId);
  await saveChange(locked, "replied", { actorId, reason, before: shift, after: shift });
  await notify(locked, "dispute_replied", { shiftId, at: shift.startAt });
}
