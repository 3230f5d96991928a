import type { MemberPayRules, PayRuleChange } from "@staff-clock/core/api/pay-rules";
import { WEEKDAYS } from "@staff-clock/core/calendar";
import type { Db } from "../db/database.ts";

export const DEFAULT_PAY_RULES: MemberPayRules = {
  daysPerWeek: 6,
  shortDay: WEEKDAYS.thursday,
  restStartsAt: null,
  restDay: WEEKDAYS.saturday,
};

/** With no member, the workplace's own settings. */
export type RulesIn = (month: string, memberId?: string) => MemberPayRules;

export async function readPayRules(db: Db, workplaceId: string): Promise<RulesIn> {
  const changes = await db
    .selectFrom("payRuleChanges")
    .select(["memberId", "fromMonth", "settings"])
    .where("workplaceId", "=", workplaceId)
    .orderBy("id")
    .execute();

  return (month, memberId) =>
    changes
      .filter((change) => change.fromMonth <= month)
      .filter((change) => change.memberId === null || change.memberId === memberId)
      .reduce((rules, { settings }) => ({ ...rules, ...settings }), DEFAULT_PAY_RULES);
}

/** The changes made since then that apply to a member's month. */
export function listPayRuleChanges(
  db: Db,
  member: { id: string; workplaceId: string },
  month: string,
  since: Date,
): Promise<PayRuleChange[]> {
  return db
    .selectFrom("payRuleChanges")
    .select(["id", "authorName", "createdAt", "fromMonth", "settings"])
    .where("workplaceId", "=", member.workplaceId)
    .where((change) => change("memberId", "is", null).or("memberId", "=", member.id))
    .where("fromMonth", "<=", month)
    .where("createdAt", ">=", since)
    .orderBy("id")
    .execute();
}
