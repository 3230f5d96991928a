import type { Difference, FullReport, MemberDetails, Warning } from "@staff-clock/core/api/reports";
import { noMinutes, RATES } from "@staff-clock/core/rates";
import { groupBy, keyBy } from "es-toolkit";
import { hash } from "node:crypto";

export type MonthFigures = Omit<FullReport, "madeAt" | "version">;

/** What an export remembers of one person. The fingerprint catches changes that move no total. */
export type ExportedTotals = Omit<Difference, "isNameOrNumberNew"> & {
  payrollNumber: string;
  fingerprint: string;
};

const NOTHING = { daysWorked: 0, minutes: 0, minutesByRate: noMinutes(), fingerprint: "" };

/** Leaves out people with nothing in the month, so that hiring someone makes no new version. */
export function totalsOf({ members, warnings }: MonthFigures): ExportedTotals[] {
  const warningsByMember = groupBy(warnings, ({ memberId }) => memberId);
  return members.flatMap((member) => {
    const { memberId, displayName, payrollNumber, daysWorked, minutes, minutesByRate } = member;
    const ownWarnings = warningsByMember[memberId] ?? [];
    if (minutes === 0 && ownWarnings.length === 0) return [];
    const fingerprint = fingerprintOf(member, ownWarnings);
    return {
      memberId,
      displayName,
      payrollNumber,
      daysWorked,
      minutes,
      minutesByRate,
      fingerprint,
    };
  });
}

export function differencesBetween(
  before: ExportedTotals[],
  after: ExportedTotals[],
): Difference[] {
  const earlier = keyBy(before, ({ memberId }) => memberId);
  const later = keyBy(after, ({ memberId }) => memberId);
  return Object.values({ ...earlier, ...later }).flatMap((member) => {
    const was = earlier[member.memberId] ?? { ...member, ...NOTHING };
    const now = later[member.memberId] ?? { ...member, ...NOTHING };
    return was.fingerprint === now.fingerprint ? [] : subtract(now, was);
  });
}

function subtract(now: ExportedTotals, was: ExportedTotals): Difference {
  const minutesByRate = noMinutes();
  for (const rate of RATES) minutesByRate[rate] = now.minutesByRate[rate] - was.minutesByRate[rate];
  return {
    memberId: now.memberId,
    displayName: now.displayName,
    daysWorked: now.daysWorked - was.daysWorked,
    minutes: now.minutes - was.minutes,
    minutesByRate,
    isNameOrNumberNew:
      now.displayName !== was.displayName || now.payrollNumber !== was.payrollNumber,
  };
}

/** Stored: a change to what goes into it would make every exported month look changed. */
function fingerprintOf(member: MemberDetails, warnings: Warning[]): string {
  const facts = [
    member.displayName,
    member.payrollNumber,
    member.workDays.map((day) => [RATES.map((rate) => day.minutesByRate[rate]), day.notices]),
    member.shifts.map(({ startAt, minutes, notes }) => [startAt.getTime(), minutes, notes]),
    warnings.map(({ kind, at }) => [kind, at.getTime()]),
  ];
  return hash("sha256", JSON.stringify(facts));
}
