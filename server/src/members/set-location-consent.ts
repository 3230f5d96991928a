import type { ConsentAnswer } from "@staff-clock/core/api/members";
import type { Db } from "../db/database.ts";

export async function setLocationConsent(
  db: Db,
  memberId: string,
  locationConsent: ConsentAnswer,
): Promise<void> {
  await db.updateTable("members").set({ locationConsent }).where("id", "=", memberId).execute();
}
