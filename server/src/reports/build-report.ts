import type { Member } from "@staff-clock/core/api/members";
import type { Report, ReportMember, ReportShift } from "@staff-clock/core/api/reports";
import type { Shift } from "@staff-clock/core/api/shifts";
import { periodOfMonth, type Period } from "@staff-clock/core/calendar";
import { minutesBetween } from "@staff-clock/core/time";
import { groupBy, sumBy } from "es-toolkit";
import { listOpenDisputes } from "../changes/find-changes.ts";
import type { Db } from "../db/database.ts";
import { MEMBER_COLUMNS, findMember } from "../members/find-member.ts";
import { byName } from "../members/list-staff.ts";
import { listPendingRequests } from "../requests/find-requests.ts";
import { listShiftsIn } from "../shifts/find-shifts.ts";
import { findWorkplace } from "../workplaces/find-workplace.ts";
import { findLogMarks, notesOn, type LogMarks } from "./shift-notes.ts";
import { isClosed, totalsOf, type ClosedShift } from "./totals.ts";
import { warningsFor } from "./warnings.ts";

type DatedMember = Member & { createdAt: Date };

export async function buildReport(db: Db, workplaceId: string, month: string): Promise<Report> {
  const { name: workplaceName, timezone } = await findWorkplace(db, workplaceId);
  const period = periodOfMonth(month, timezone);
  const [everyone, shifts, marks, requests, disputes] = await Promise.all([
    listMembers(db, workplaceId),
    listShiftsIn(db, period, { workplaceId }),
    findLogMarks(db, workplaceId, period),
    listPendingRequests(db, { workplaceId }),
    listOpenDisputes(db, workplaceId),
  ]);

  const shiftsByMember = groupBy(shifts, (shift) => shift.memberId);
  const members = everyone
    .filter((member) => member.id in shiftsByMember || isEmployeeDuring(period, member))
    .toSorted(byName)
    .map((member) => reportOn(member, shiftsByMember[member.id] ?? [], marks, timezone));
  const minutes = sumBy(members, (member) => member.minutes);
  const warnings = warningsFor(period, { shifts, requests, disputes });
  return { month, workplaceName, timezone, members, minutes, warnings };
}

export async function buildMemberReport(db: Db, memberId: string, month: string): Promise<Report> {
  const report = await buildReport(db, (await findMember(db, memberId)).workplaceId, month);
  const isOwn = (each: { memberId: string }): boolean => each.memberId === memberId;
  const members = report.members.filter(isOwn);
  const minutes = sumBy(members, (member) => member.minutes);
  return { ...report, members, minutes, warnings: report.warnings.filter(isOwn) };
}

function listMembers(db: Db, workplaceId: string): Promise<DatedMember[]> {
  return db
    .selectFrom("members")
    .select([...MEMBER_COLUMNS, "createdAt"])
    .where("workplaceId", "=", workplaceId)
    .orderBy("createdAt")
    .execute();
}

function isEmployeeDuring({ until }: Period, member: DatedMember): boolean {
  return member.role === "employee" && member.status !== "removed" && member.createdAt < until;
}

function reportOn(
  { id, displayName }: Member,
  shifts: Shift[],
  marks: LogMarks,
  zone: string,
): ReportMember {
  const { daysWorked, minutes } = totalsOf(shifts, zone);
  const rows = shifts.filter(isClosed).map((shift) => rowFor(shift, marks, zone));
  return { memberId: id, displayName, daysWorked, minutes, shifts: rows };
}

function rowFor(shift: ClosedShift, marks: LogMarks, zone: string): ReportShift {
  const { id, startAt, endAt } = shift;
  const minutes = minutesBetween(startAt, endAt);
  return { id, startAt, endAt, minutes, notes: notesOn(shift, marks, zone) };
}
