import type { Intent } from "@staff-clock/core/api/scans";
import { addMonths, monthOf, periodOfMonth } from "@staff-clock/core/calendar";
import { startSignIn } from "@staff-clock/server/auth/sign-ins";
import { acceptInvite } from "@staff-clock/server/members/accept-invite";
import { inviteEmployee } from "@staff-clock/server/members/invite-employee";
import { recordScan } from "@staff-clock/server/scans/record-scan";
import type { Services } from "@staff-clock/server/services";
import { registerTag } from "@staff-clock/server/tags/tags";
import { createWorkplace } from "@staff-clock/server/workplaces/create-workplace";
import { randomUUID } from "node:crypto";
import {
  DEMO_CAFE,
  DEMO_DOOR_TAG,
  DEMO_MANAGER_EMAIL,
  DEMO_STAFF,
  type DemoEmployee,
} from "./cafe.ts";
import { rotaOf } from "./rota.ts";

const ZONE = "Asia/Jerusalem";
const WHOLE_MONTHS = 2;

/** Lives through the café's past with the server's own actions, so the records are like real ones. */
export async function seedDemoCafe(services: Services): Promise<void> {
  if (await services.db.selectFrom("workplaces").select("id").executeTakeFirst()) return;

  const now = services.clock.now();
  const { from: opening } = periodOfMonth(addMonths(monthOf(now, ZONE), -WHOLE_MONTHS), ZONE);
  const atOpening = at(opening, services);
  const manager = await startSignIn(atOpening, DEMO_MANAGER_EMAIL);
  const workplace = await createWorkplace(atOpening, manager.userId, DEMO_CAFE);
  await registerTag(atOpening, workplace.id, DEMO_DOOR_TAG);

  for (const employee of DEMO_STAFF) {
    const userId = await hire(atOpening, workplace.id, employee);
    for (const { startAt, endAt } of rotaOf(employee, opening, now, ZONE)) {
      await scan(at(startAt, services), userId, "in");
      if (endAt < now) await scan(at(endAt, services), userId, "out");
    }
  }
}

function at(instant: Date, services: Services): Services {
  return { ...services, clock: { ...services.clock, now: () => instant } };
}

async function hire(
  services: Services,
  workplaceId: string,
  employee: DemoEmployee,
): Promise<string> {
  const { invite } = await inviteEmployee(services, workplaceId, { displayName: employee.name });
  const { userId } = await startSignIn(services, employee.email);
  await acceptInvite(services, userId, invite.code);
  return userId;
}

async function scan(services: Services, userId: string, intent: Intent): Promise<void> {
  const now = services.clock.now();
  const tagUid = DEMO_DOOR_TAG.uid;
  await recordScan(services, userId, {
    id: randomUUID(),
    tagUid,
    intent,
    deviceTime: now,
    sentAt: now,
  });
}
