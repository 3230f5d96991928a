import type { Shift } from "@staff-clock/core/api/shifts";
import { omit } from "es-toolkit";
import type { Db } from "../db/database.ts";

export async function insertShift(db: Db, shift: Shift, createdAt: Date): Promise<void> {
  await db
    .insertInto("shifts")
    .values({ ...omit(shift, ["displayName"]), createdAt })
    .execute();
}

export async function updateShift(db: Db, shift: Shift): Promise<void> {
  const changeable = omit(shift, ["id", "workplaceId", "memberId", "displayName"]);
  await db.updateTable("shifts").set(changeable).where("id", "=", shift.id).execute();
}

export function stopWithNoEnd(db: Db, shift: Shift): Promise<void> {
  return updateShift(db, { ...shift, status: "pending_exit" });
}
