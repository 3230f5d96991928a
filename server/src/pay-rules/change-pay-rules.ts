import type { MemberPayRules } from "@staff-clock/core/api/pay-rules";
import { periodOfMonth } from "@staff-clock/core/calendar";
import type { Db } from "../db/database.ts";
import { findMember } from "../members/find-member.ts";
import { notify } from "../notifications/notify.ts";
import type { Services } from "../services.ts";

/** With no member, for the author's whole workplace. Those whose hours it rates anew are told. */
export async function changePayRules(
  services: Services,
  authorId: string,
  { fromMonth, ...settings }: Partial<MemberPayRules> & { fromMonth: string },
  memberId?: string,
): Promise<void> {
  const { workplaceId, timezone, displayName } = await findMember(services.db, authorId);
  const made = { authorName: displayName, createdAt: services.clock.now() };
  const { from } = periodOfMonth(fromMonth, timezone);

  await services.db.transaction().execute(async (db) => {
    await db
      .insertInto("payRuleChanges")
      .values({ ...made, workplaceId, memberId, fromMonth, settings: JSON.stringify(settings) })
      .execute();
    const affected = await listWhoWorkedSince(db, { workplaceId, memberId }, from);
    for (const owner of affected.filter((each) => each.memberId !== authorId)) {
      await notify({ ...services, db, owner }, "pay_rules_changed", { shiftId: null, at: from });
    }
  });
}

function listWhoWorkedSince(
  db: Db,
  whose: { workplaceId: string; memberId?: string },
  since: Date,
): Promise<{ memberId: string }[]> {
  return db
    .selectFrom("shifts")
    .select("memberId")
    .distinct()
    .where((shift) => shift.and(whose))
    .where("startAt", ">=", since)
    .execute();
}
