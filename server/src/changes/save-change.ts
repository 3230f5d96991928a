import type { Change } from "@staff-clock/core/api/changes";
import type { Shift } from "@staff-clock/core/api/shifts";
import { randomUUID } from "node:crypto";
import type { Tables } from "../db/tables.ts";
import type { Locked } from "../members/under-lock.ts";
import { notify } from "../notifications/notify.ts";
import { supersedeRequestOn } from "../requests/request-writes.ts";
import { insertShift, updateShift } from "../shifts/shift-writes.ts";

type ChangedField = Pick<Tables["auditEntries"], "field" | "oldValue" | "newValue">;

const NO_FIELD: ChangedField = { field: null, oldValue: null, newValue: null };

export interface Act {
  actorId: string;
  reason: string | null;
  before: Shift | null;
  after: Shift;
}

/** A manager's edit: logged, told to the employee, and theirs to accept or dispute. */
export async function saveEdit(locked: Locked, edit: Act): Promise<Shift> {
  const after = { ...edit.after, claimedEndAt: null };
  const action = actionOf(edit);
  await supersedeRequestOn(locked, after.id);
  await locked.db.deleteFrom("openDisputes").where("shiftId", "=", after.id).execute();
  await saveChange(locked, action, { ...edit, after });
  if (edit.actorId !== after.memberId) {
    await notify(locked, `shift_${action}`, { shiftId: after.id, at: after.startAt });
  }
  return after;
}

/** The only way in which a manager's act reaches a shift, so none can go unlogged. */
export async function saveChange(
  { db, now }: Locked,
  action: Change["action"],
  act: Act,
): Promise<void> {
  const { actorId: actorMember, reason, before, after } = act;
  await (before ? updateShift(db, after) : insertShift(db, after, now));

  const { id: shiftId, workplaceId, memberId } = after;
  const change = { changeId: randomUUID(), action, actorMember, reason, createdAt: now };
  const entries = fieldsChanged(act).map((field) => ({
    ...change,
    ...field,
    shiftId,
    workplaceId,
    memberId,
  }));
  await db.insertInto("auditEntries").values(entries).execute();
}

function actionOf({ before, after }: Act): "added" | "voided" | "closed" | "edited" {
  if (!before) return "added";
  if (after.status === "voided") return "voided";
  return after.endAt && !before.endAt ? "closed" : "edited";
}

function fieldsChanged({ before, after }: Act): ChangedField[] {
  const text = (instant?: Date | null): string | null => instant?.toISOString() ?? null;
  const fields: ChangedField[] = [
    { field: "start_at", oldValue: text(before?.startAt), newValue: text(after.startAt) },
    { field: "end_at", oldValue: text(before?.endAt), newValue: text(after.endAt) },
    { field: "status", oldValue: before?.status ?? null, newValue: after.status },
  ];
  const changed = fields.filter(({ oldValue, newValue }) => oldValue !== newValue);
  return changed.length > 0 ? changed : [NO_FIELD];
}
