import type { NewWorkplace, Workplace } from "@staff-clock/core/api/workplaces";
import type { Services } from "../services.ts";
import { WORKPLACE_COLUMNS } from "./find-workplace.ts";

export function createWorkplace(
  { db, clock }: Services,
  userId: string,
  { name, managerName, lat, lng }: NewWorkplace,
): Promise<Workplace> {
  const createdAt = clock.now();
  return db.transaction().execute(async (transaction) => {
    const workplace = await transaction
      .insertInto("workplaces")
      .values({ name, lat, lng, createdAt })
      .returning(WORKPLACE_COLUMNS)
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto("members")
      .values({
        workplaceId: workplace.id,
        userId,
        displayName: managerName,
        role: "manager",
        status: "active",
        createdAt,
      })
      .execute();
    return workplace;
  });
}
