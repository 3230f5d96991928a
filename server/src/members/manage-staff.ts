import type { MemberChange, StaffMember } from "@staff-clock/core/api/members";
import { Refusal } from "@staff-clock/core/refusals";
import type { Updateable } from "kysely";
import type { Db } from "../db/database.ts";
import type { Tables } from "../db/tables.ts";
import type { Services } from "../services.ts";
import { lockWorkplace } from "../workplaces/lock-workplace.ts";
import { findMember, isLastManager, type MemberRecord } from "./find-member.ts";
import { findStaffMember } from "./list-staff.ts";
import { endInvite, makeInvite } from "./make-invite.ts";
import { freeNamesakeNumber } from "./namesakes.ts";

/** Someone who returns starts as an employee, and is asked about location afresh. */
export const REMOVED = { status: "removed", role: "employee", locationConsent: "unasked" } as const;

export function changeMember(
  services: Services,
  id: string,
  change: MemberChange,
): Promise<StaffMember> {
  return manage(services, id, async (transaction, member) => {
    const { displayName, payrollNumber, role = member.role } = change;
    if (role === "employee") await keepLastManager(transaction, member);
    if (role === "manager" && member.status !== "active") throw new Refusal("not_active");
    await update(transaction, id, { role, payrollNumber });

    if (!displayName || displayName === member.nameAsTyped) return;
    const namesakeNumber = await freeNamesakeNumber(transaction, { ...member, displayName });
    await update(transaction, id, { displayName, namesakeNumber });
  });
}

/** Closes no shift, and keeps every record. */
export function removeMember(services: Services, id: string): Promise<StaffMember> {
  return manage(services, id, async (transaction, member) => {
    await keepLastManager(transaction, member);
    await endInvite(transaction, id);
    await update(transaction, id, REMOVED);
  });
}

export function rehireMember(services: Services, id: string): Promise<StaffMember> {
  return manage(services, id, async (transaction, member) => {
    if (member.status !== "removed") return;
    await update(transaction, id, { status: member.userId ? "active" : "invited" });
    if (!member.userId) await makeInvite(transaction, member, services.clock.now());
  });
}

/** For an active member, the new code moves their records to the login that uses it. */
export function reinviteMember(services: Services, id: string): Promise<StaffMember> {
  return manage(services, id, async (transaction, member) => {
    if (member.status === "removed") throw new Refusal("not_active");
    await makeInvite(transaction, member, services.clock.now());
  });
}

async function manage(
  services: Services,
  id: string,
  write: (transaction: Db, member: MemberRecord) => Promise<void>,
): Promise<StaffMember> {
  const { workplaceId } = await findMember(services.db, id);
  await services.db.transaction().execute(async (transaction) => {
    await lockWorkplace(transaction, workplaceId);
    await write(transaction, await findMember(transaction, id));
  });
  return findStaffMember(services, id);
}

async function keepLastManager(transaction: Db, member: MemberRecord): Promise<void> {
  if (await isLastManager(transaction, member)) throw new Refusal("last_manager");
}

async function update(db: Db, id: string, columns: Updateable<Tables["members"]>): Promise<void> {
  await db.updateTable("members").set(columns).where("id", "=", id).execute();
}
