import type { Membership } from "@staff-clock/core/api/account";
import type { ClockState, ClockStates } from "@staff-clock/core/api/scans";
import { dateOf, monthOf, periodOfMonth } from "@staff-clock/core/calendar";
import { sql } from "kysely";
import { listMemberships } from "../account/find-account.ts";
import type { Db } from "../db/database.ts";
import type { Services } from "../services.ts";
import { minutesWorked } from "../shifts/closed-shifts.ts";
import { listRecentShifts, listShiftsIn } from "../shifts/find-shifts.ts";
import { listTags } from "../tags/tags.ts";

export async function listClockStates(services: Services, userId: string): Promise<ClockStates> {
  const memberships = await listMemberships(services.db, userId);
  const workplaces = await Promise.all(memberships.map((member) => findState(services, member)));
  return { serverTime: services.clock.now(), workplaces };
}

async function findState(services: Services, member: Membership): Promise<ClockState> {
  const { db, clock } = services;
  const { id: workplaceId, timezone } = member.workplace;
  const now = clock.now();
  const [tags, lastClockedAt, recentShifts, monthShifts] = await Promise.all([
    member.status === "active" ? listTags(services, workplaceId) : [],
    findLastClockedAt(db, member.id),
    listRecentShifts(db, { memberId: member.id, workplaceId }),
    listShiftsIn(db, periodOfMonth(monthOf(now, timezone), timezone), { memberId: member.id }),
  ]);

  const today = dateOf(now, timezone);
  const todaysShifts = monthShifts.filter(({ startAt }) => dateOf(startAt, timezone) === today);
  return {
    workplaceId,
    memberId: member.id,
    displayName: member.displayName,
    tagUids: tags.filter((tag) => tag.active).map((tag) => tag.uid),
    area: member.status === "active" ? member.workplace : null,
    locationConsent: member.locationConsent,
    lastClockedAt,
    recentShifts,
    today,
    minutesToday: minutesWorked(todaysShifts),
    minutesThisMonth: minutesWorked(monthShifts),
  };
}

async function findLastClockedAt(db: Db, memberId: string): Promise<Date | null> {
  const query = sql<{ at: Date | null }>`select at from last_clocking(${memberId})`;
  const { rows } = await query.execute(db);
  return rows[0]?.at ?? null;
}
