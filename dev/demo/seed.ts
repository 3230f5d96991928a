import type { Intent, ScanReply } from "@staff-clock/core/api/scans";
import type { Shift } from "@staff-clock/core/api/shifts";
import { addMonths, monthOf, periodOfMonth } from "@staff-clock/core/calendar";
import { startSignIn } from "@staff-clock/server/auth/sign-ins";
import { acceptInvite } from "@staff-clock/server/members/accept-invite";
import { inviteEmployee } from "@staff-clock/server/members/invite-employee";
import { listStaff } from "@staff-clock/server/members/list-staff";
import { changeMember } from "@staff-clock/server/members/manage-staff";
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
import { stageMishap } from "./mishaps.ts";
import { rotaOf } from "./rota.ts";

const ZONE = "Asia/Jerusalem";
const WHOLE_MONTHS = 2;
const UNLUCKY_SHIFT = -2;
const FIRST_PAYROLL_NUMBER = 101;

/** Lives through the café's past with the server's own actions, so the records are like real ones. */
export async function seedDemoCafe(services: Services): Promise<void> {
  if (await services.db.selectFrom("workplaces").select("id").executeTakeFirst()) return;

  const now = services.clock.now();
  const { from: opening } = periodOfMonth(addMonths(monthOf(now, ZONE), -WHOLE_MONTHS), ZONE);
  const atOpening = at(opening, services);
  const manager = await startSignIn(atOpening, DEMO_MANAGER_EMAIL);
  const workplace = await createWorkplace(atOpening, manager.userId, DEMO_CAFE);
  await registerTag(atOpening, workplace.id, DEMO_DOOR_TAG);

  const [maya] = await listStaff(services, { workplaceId: workplace.id });

  for (const employee of DEMO_STAFF) {
    const userId = await hire(atOpening, workplace.id, employee);
    const shifts = await workRota(services, userId, employee, opening);
    const unlucky = shifts.at(UNLUCKY_SHIFT);
    if (maya && unlucky && employee.mishap) {
      await stageMishap(services, maya.id, unlucky, employee.mishap);
    }
  }
}

async function workRota(
  services: Services,
  userId: string,
  employee: DemoEmployee,
  from: Date,
): Promise<Shift[]> {
  const now = services.clock.now();
  const rota = rotaOf(employee, from, now, ZONE);
  const forgotten = employee.mishap === "claims_exit" ? rota.at(UNLUCKY_SHIFT) : null;
  const shifts: Shift[] = [];
  for (const planned of rota) {
    const { shift } = await scan(at(planned.startAt, services), userId, "in");
    if (shift) shifts.push(shift);
    if (planned === forgotten || planned.endAt > now) continue;
    await scan(at(planned.endAt, services), userId, "out");
  }
  return shifts;
}

function at(instant: Date, services: Services): Services {
  return { ...services, clock: { ...services.clock, now: () => instant } };
}

async function hire(
  services: Services,
  workplaceId: string,
  employee: DemoEmployee,
): Promise<string> {
  const { id, invite } = await inviteEmployee(services, workplaceId, {
    displayName: employee.name,
  });
  const payrollNumber = String(FIRST_PAYROLL_NUMBER + DEMO_STAFF.indexOf(employee));
  await changeMember(services, id, { payrollNumber });
  const { userId } = await startSignIn(services, employee.email);
  await acceptInvite(services, userId, invite.code);
  return userId;
}

function scan(services: Services, userId: string, intent: Intent): Promise<ScanReply> {
  const now = services.clock.now();
  const tagUid = DEMO_DOOR_TAG.uid;
  return recordScan(services, userId, {
    id: randomUUID(),
    tagUid,
    intent,
    deviceTime: now,
    sentAt: now,
  });
}
