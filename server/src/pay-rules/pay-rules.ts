import type { MemberPayRules } from "@staff-clock/core/api/pay-rules";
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

export async function changePayRules(
  db: Db,
  whose: { workplaceId: string; memberId?: string },
  { fromMonth, ...settings }: Partial<MemberPayRules> & { fromMonth: string },
): Promise<void> {
  await db
    .insertInto("payRuleChanges")
    .values({ ...whose, fromMonth, settings: JSON.stringify(settings) })
    .execute();
}
