import type { Version } from "@staff-clock/core/api/reports";
import { sql } from "kysely";
import type { Db } from "../db/database.ts";
import type { MemberRecord } from "../members/find-member.ts";
import { lockWorkplace } from "../workplaces/lock-workplace.ts";
import {
  differencesBetween,
  totalsOf,
  type ExportedTotals,
  type MonthFigures,
} from "./differences.ts";

export async function findLastVersion(
  db: Db,
  workplaceId: string,
  month: string,
): Promise<(Version & { totals: ExportedTotals[] }) | null> {
  const version = await db
    .selectFrom("reportExports")
    .select(["number", "authorName", "createdAt", "differences", "totals"])
    .where((exported) => exported.and({ workplaceId, month }))
    .orderBy("number", "desc")
    .limit(sql.lit(1))
    .executeTakeFirst();
  return version ?? null;
}

/** An unchanged month gets its last version again. */
export function recordVersion(
  db: Db,
  report: MonthFigures,
  author: MemberRecord,
  createdAt: Date,
): Promise<Version> {
  const { workplaceId, displayName: authorName } = author;
  const { month } = report;
  const totals = totalsOf(report);

  return db.transaction().execute(async (transaction) => {
    await lockWorkplace(transaction, workplaceId);
    const last = await findLastVersion(transaction, workplaceId, month);
    const differences = last ? differencesBetween(last.totals, totals) : [];
    if (last && differences.length === 0) return last;

    const version = { number: (last?.number ?? 0) + 1, authorName, createdAt };
    const figures = { totals: JSON.stringify(totals), differences: JSON.stringify(differences) };
    await transaction
      .insertInto("reportExports")
      .values({ workplaceId, month, ...version, ...figures })
      .execute();
    return { ...version, differences };
  });
}
