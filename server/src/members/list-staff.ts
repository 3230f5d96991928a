import type { StaffMember } from "@staff-clock/core/api/members";
import { Refusal } from "@staff-clock/core/refusals";
import type { Services } from "../services.ts";

export const MEMBER_COLUMNS = [
  "members.id",
  "members.displayName",
  "members.role",
  "members.status",
] as const;

// Not left to the database, whose collation is the operator's choice.
const NAME_ORDER = new Intl.Collator("he", { numeric: true });

export function listStaff(services: Services, workplaceId: string): Promise<StaffMember[]> {
  return listStaffBy(services, "members.workplaceId", workplaceId);
}

export async function findStaffMember(services: Services, id: string): Promise<StaffMember> {
  const [member] = await listStaffBy(services, "members.id", id);
  if (!member) throw new Refusal("not_found");
  return member;
}

async function listStaffBy(
  { db, clock }: Services,
  column: "members.id" | "members.workplaceId",
  id: string,
): Promise<StaffMember[]> {
  const rows = await db
    .selectFrom("members")
    .leftJoin("invites", (invite) =>
      invite
        .onRef("invites.memberId", "=", "members.id")
        .on("usedAt", "is", null)
        .on("expiresAt", ">", clock.now()),
    )
    .select([...MEMBER_COLUMNS, "code", "expiresAt"])
    .where(column, "=", id)
    .orderBy("createdAt")
    .execute();

  return rows.toSorted(byName).map(({ code, expiresAt, ...member }) => ({
    ...member,
    invite: code && expiresAt ? { code, expiresAt } : null,
  }));
}

export function byName(first: { displayName: string }, second: { displayName: string }): number {
  return NAME_ORDER.compare(first.displayName, second.displayName);
}
