import type { Workplace } from "@staff-clock/core/api/workplaces";
import type { Db } from "../db/database.ts";

export const WORKPLACE_COLUMNS = ["id", "name", "lat", "lng", "radiusM", "timezone"] as const;

export function findWorkplace(db: Db, id: string): Promise<Workplace> {
  return db
    .selectFrom("workplaces")
    .select(WORKPLACE_COLUMNS)
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
}
