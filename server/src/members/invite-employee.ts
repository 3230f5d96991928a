import type { Invite, StaffMember } from "@staff-clock/core/api/members";
import { Refusal } from "@staff-clock/core/refusals";
import { randomUUID } from "node:crypto";
import type { Services } from "../services.ts";
import { lockWorkplace } from "../workplaces/lock-workplace.ts";
import { listStaff } from "./list-staff.ts";
import { makeInvite } from "./make-invite.ts";
import { freeNamesakeNumber } from "./namesakes.ts";

const NEW_EMPLOYEE = { role: "employee", status: "invited" } as const;

export async function inviteEmployee(
  services: Services,
  workplaceId: string,
  { id = randomUUID(), displayName }: { id?: string; displayName: string },
): Promise<StaffMember & { invite: Invite }> {
  const named = { id, workplaceId, displayName };
  const createdAt = services.clock.now();
  await services.db.transaction().execute(async (transaction) => {
    await lockWorkplace(transaction, workplaceId);
    const namesakeNumber = await freeNamesakeNumber(transaction, named);
    const added = await transaction
      .insertInto("members")
      .values({ ...named, ...NEW_EMPLOYEE, namesakeNumber, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    if (added) await makeInvite(transaction, named, createdAt);
  });

  const [member] = await listStaff(services, { workplaceId, id });
  if (!member?.invite) throw new Refusal("invalid_input", { field: "id" });
  return { ...member, invite: member.invite };
}
