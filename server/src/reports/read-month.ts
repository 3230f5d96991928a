import type { Member } from "@staff-clock/core/api/members";
import type { Warning } from "@staff-clock/core/api/reports";
import type { Shift } from "@staff-clock/core/api/shifts";
import type { Workplace } from "@staff-clock/core/api/workplaces";
import { isWithin, periodOfMonth, type Period } from "@staff-clock/core/calendar";
import { addMs, DAY_MS } from "@staff-clock/core/time";
import { groupBy } from "es-toolkit";
import { listOpenDisputes } from "../changes/find-changes.ts";
import type { Db } from "../db/database.ts";
import { MEMBER_COLUMNS } from "../members/find-member.ts";
import { createAlmanac, type Almanac } from "../pay-rates/almanac.ts";
import { readPayRules, type RulesIn } from "../pay-rules/pay-rules.ts";
import { listPendingRequests } from "../requests/find-requests.ts";
import { listShiftsIn } from "../shifts/find-shifts.ts";
import { findWorkplace } from "../workplaces/find-workplace.ts";
import { findLogMarks, type LogMarks } from "./shift-notes.ts";
import { warningsFor } from "./warnings.ts";

// A rate depends on the rest of its week, and a work day can run on past midnight.
const BEFORE_MONTH_MS = 8 * DAY_MS;
const AFTER_MONTH_MS = 2 * DAY_MS;

export type DatedMember = Member & { createdAt: Date };

export interface MonthRecords {
  month: string;
  period: Period;
  workplace: Workplace;
  members: DatedMember[];
  /** The month's shifts and those of the days around it, in order. */
  shiftsByMember: Record<string, Shift[]>;
  marks: LogMarks;
  warnings: Warning[];
  rulesIn: RulesIn;
  almanac: Almanac;
}

/** A fixed number of queries, however many people there are. With a member, only theirs. */
export async function readMonth(
  db: Db,
  workplaceId: string,
  month: string,
  memberId?: string,
): Promise<MonthRecords> {
  const workplace = await findWorkplace(db, workplaceId);
  const period = periodOfMonth(month, workplace.timezone);
  const around = {
    from: addMs(period.from, -BEFORE_MONTH_MS),
    until: addMs(period.until, AFTER_MONTH_MS),
  };
  const [nearby, members, marks, requests, disputes, rulesIn] = await Promise.all([
    listShiftsIn(db, around, memberId ? { memberId } : { workplaceId }),
    listMembers(db, workplaceId),
    findLogMarks(db, workplaceId, period),
    listPendingRequests(db, { workplaceId }),
    listOpenDisputes(db, workplaceId),
    readPayRules(db, workplaceId),
  ]);

  const shifts = nearby.filter(({ startAt }) => isWithin(period, startAt));
  const allWarnings = warningsFor(period, { shifts, requests, disputes });
  const warnings = allWarnings.filter((warning) => !memberId || warning.memberId === memberId);
  const shiftsByMember = groupBy(nearby, (shift) => shift.memberId);
  const almanac = createAlmanac(workplace);
  return { month, period, workplace, members, shiftsByMember, marks, warnings, rulesIn, almanac };
}

export function shiftsOfMonth({ shiftsByMember, period }: MonthRecords, memberId: string): Shift[] {
  return shiftsByMember[memberId]?.filter(({ startAt }) => isWithin(period, startAt)) ?? [];
}

function listMembers(db: Db, workplaceId: string): Promise<DatedMember[]> {
  return db
    .selectFrom("members")
    .select([...MEMBER_COLUMNS, "createdAt"])
    .where("workplaceId", "=", workplaceId)
    .execute();
}
