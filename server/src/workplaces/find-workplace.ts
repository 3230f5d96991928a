import type { SetUp, Workplace } from "@staff-clock/core/api/workplaces";
import { sql } from "kysely";
import type { Db } from "../db/database.ts";

export const WORKPLACE_COLUMNS = ["id", "name", "lat", "lng", "radiusM", "timezone"] as const;

export function findWorkplace(db: Db, id: string): Promise<Workplace> {
  return db
    .selectFrom("workplaces")
    .select(WORKPLACE_COLUMNS)
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
}

export function findSetUp(db: Db, id: string): Promise<SetUp> {
  return db
    .selectNoFrom([
      sql<boolean>`exists (select from tags where workplace_id = ${id} and active)`.as("tag"),
      sql<boolean>`(select count(*) > 1 from members where workplace_id = ${id})`.as("invite"),
      sql<boolean>`(select max(start_at) is not null from shifts where workplace_id = ${id})`.as(
        "scan",
      ),
    ])
    .executeTakeFirstOrThrow();
}
