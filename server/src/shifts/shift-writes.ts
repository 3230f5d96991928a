import type { Shift } from "@staff-clock/core/api/shifts";
import { omit } from "es-toolkit";
import type { Compilable } from "kysely";
import type { Db } from "../db/database.ts";

export function shiftInsert(db: Db, shift: Shift, createdAt: Date): Compilable {
  return db.insertInto("shifts").values({ ...omit(shift, ["displayName"]), createdAt });
}

export function shiftUpdate(db: Db, shift: Shift): Compilable {
  const changeable = omit(shift, ["id", "workplaceId", "memberId", "displayName"]);
  return db.updateTable("shifts").set(changeable).where("id", "=", shift.id);
}

export async function stopWithNoEnd(db: Db, shift: Shift): Promise<void> {
  await db.executeQuery(shiftUpdate(db, { ...shift, status: "pending_exit" }));
}
