import type { Member } from "@staff-clock/core/api/members";
import type { FullReport, Report } from "@staff-clock/core/api/reports";
import { minutesAtAllRates, sumByRate } from "@staff-clock/core/rates";
import type { Db } from "../db/database.ts";
import { findMember } from "../members/find-member.ts";
import { byName } from "../members/list-staff.ts";
import type { Services } from "../services.ts";
import { differencesBetween, totalsOf, type MonthFigures } from "./differences.ts";
import { detailsOf } from "./member-details.ts";
import { readMonth, shiftsOfMonth, type DatedMember, type MonthRecords } from "./read-month.ts";
import { findLastVersion, recordVersion } from "./versions.ts";

export async function buildReport(db: Db, workplaceId: string, month: string): Promise<Report> {
  const [records, lastExport] = await Promise.all([
    readMonth(db, workplaceId, month),
    findLastVersion(db, workplaceId, month),
  ]);
  const report = reportOnStaff(records);
  const changesSinceExport = lastExport
    ? differencesBetween(lastExport.totals, totalsOf(report))
    : [];
  return { ...report, lastExport, changesSinceExport };
}

export async function exportReport(
  { db, clock }: Services,
  authorId: string,
  month: string,
): Promise<FullReport> {
  const author = await findMember(db, authorId);
  const records = await atOneMoment(db, (snapshot) =>
    readMonth(snapshot, author.workplaceId, month),
  );
  const report = reportOnStaff(records);
  const madeAt = clock.now();
  return { ...report, madeAt, version: await recordVersion(db, report, author, madeAt) };
}

export async function buildMemberReport(
  { db, clock }: Services,
  memberId: string,
  month: string,
): Promise<FullReport> {
  const member = await findMember(db, memberId);
  const records = await atOneMoment(db, (snapshot) =>
    readMonth(snapshot, member.workplaceId, month, memberId),
  );
  return { ...reportOn([member], records), madeAt: clock.now(), version: null };
}

/** Or an approval between two queries could leave a shift out of both the totals and the warnings. */
function atOneMoment<Result>(db: Db, read: (snapshot: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel("repeatable read").execute(read);
}

function reportOnStaff(records: MonthRecords): MonthFigures {
  const listed = records.members.filter((member) => isListed(records, member));
  return reportOn(listed.toSorted(byName), records);
}

function isListed(records: MonthRecords, { id, role, status, createdAt }: DatedMember): boolean {
  const wasEmployee =
    role === "employee" && status !== "removed" && createdAt < records.period.until;
  return wasEmployee || shiftsOfMonth(records, id).length > 0;
}

function reportOn(people: Member[], records: MonthRecords): MonthFigures {
  const { month, workplace, warnings, rulesIn } = records;
  const members = people.map((member) => detailsOf(records, member));
  const minutesByRate = sumByRate(members);
  return {
    month,
    workplaceName: workplace.name,
    timezone: workplace.timezone,
    payRules: rulesIn(month),
    members,
    minutes: minutesAtAllRates(minutesByRate),
    minutesByRate,
    warnings,
  };
}
