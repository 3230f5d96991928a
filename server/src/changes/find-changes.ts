import type { Change, TimeChange } from "@staff-clock/core/api/changes";
import { groupBy, uniqBy } from "es-toolkit";
import { sql, type Expression, type SqlBool } from "kysely";
import type { Db } from "../db/database.ts";
import type { Tables } from "../db/tables.ts";
import { NAME_COLUMN } from "../members/find-member.ts";

type Entry = Pick<Tables["auditEntries"], "field" | "oldValue" | "newValue">;

export function listChangesOn(db: Db, shiftId: string): Promise<Change[]> {
  return listChanges(db, sql`entry.shift_id = ${shiftId}`);
}

export function listUnansweredEdits(db: Db, memberId: string): Promise<Change[]> {
  return listChanges(db, sql`entry.member_id = ${memberId} and awaits_answer`);
}

export function listRepliesSince(db: Db, memberId: string, since: Date): Promise<Change[]> {
  const isReplyTo = sql`action = 'replied' and entry.member_id = ${memberId}`;
  return listChanges(db, sql`${isReplyTo} and entry.created_at > ${since}`);
}

export function listOpenDisputes(db: Db, workplaceId: string): Promise<Change[]> {
  return listChanges(db, sql`open_disputes.workplace_id = ${workplaceId}`);
}

async function listChanges(db: Db, filter: Expression<SqlBool>): Promise<Change[]> {
  const entries = await db
    .selectFrom("auditEntries as entry")
    .innerJoin("shifts", "shifts.id", "entry.shiftId")
    .innerJoin("members", "members.id", "entry.memberId")
    .innerJoin("members as actor", "actor.id", "entry.actorMember")
    .leftJoin("openDisputes", "openDisputes.changeId", "entry.changeId")
    .select(["entry.changeId as id", "action", "field", "oldValue", "newValue", "reason"])
    .select(["entry.shiftId", "startAt as shiftStart", "endAt as shiftEnd", "entry.createdAt"])
    .select(["entry.memberId", NAME_COLUMN, "actor.distinctName as actorName"])
    .select(["awaitsAnswer", "employeeResponse", "employeeComment", "respondedAt"])
    .select(sql<boolean>`open_disputes.change_id is not null`.as("awaitsReply"))
    .where(filter)
    .orderBy("position")
    .execute();

  const entriesByChange = groupBy(entries, ({ id }) => id);
  return uniqBy(entries, ({ id }) => id).map((change) => ({
    ...change,
    start: timeChange("start_at", entriesByChange[change.id]),
    end: timeChange("end_at", entriesByChange[change.id]),
  }));
}

function timeChange(field: Entry["field"], entries: Entry[] = []): TimeChange | null {
  const entry = entries.find((each) => each.field === field);
  const instant = (text: string | null): Date | null => (text ? new Date(text) : null);
  return entry ? { from: instant(entry.oldValue), to: instant(entry.newValue) } : null;
}
