import type { StaffMember } from "@staff-clock/core/api/members";
import { Refusal } from "@staff-clock/core/refusals";
import type { Services } from "../services.ts";
import { MEMBER_COLUMNS } from "./find-member.ts";

// Not left to the database, whose collation is the operator's choice.
const NAME_ORDER = new Intl.Collator("he", { numeric: true });

type Which = { id: string; workplaceId?: string } | { id?: string; workplaceId: string };

export async function findStaffMember(services: Services, id: string): Promise<StaffMember> {
  const [member] = await listStaff(services, { id });
  if (!member) throw new Refusal("not_found");
  return member;
}

export async function listStaff(
  { db, clock }: Services,
  { id, workplaceId }: Which,
): Promise<StaffMember[]> {
  const rows = await db
    .selectFrom("members")
    .leftJoin("invites", (invite) =>
      invite
        .onRef("invites.memberId", "=", "members.id")
        .on("usedAt", "is", null)
        .on("expiresAt", ">", clock.now()),
    )
    .select([...MEMBER_COLUMNS, "members.displayName as nameAsTyped", "code", "expiresAt"])
    .where((member) => member.and({ "members.id": id, "members.workplaceId": workplaceId }))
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
