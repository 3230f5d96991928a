import type { Shift } from "@staff-clock/core/api/shifts";
import { addMs, HOUR_MS, MINUTE_MS } from "@staff-clock/core/time";
import { answerEdit } from "@staff-clock/server/changes/disputes";
import { listChangesOn } from "@staff-clock/server/changes/find-changes";
import { underLock, type Locked } from "@staff-clock/server/members/under-lock";
import { claimExit, requestCorrection } from "@staff-clock/server/requests/make-request";
import type { Services } from "@staff-clock/server/services";
import { editShift } from "@staff-clock/server/shifts/manager-edits";
import type { Mishap } from "./cafe.ts";

/** Gives Approvals something of each kind to show. */
export function stageMishap(
  services: Services,
  managerId: string,
  shift: Shift,
  mishap: Mishap,
): Promise<unknown> {
  const { id, memberId, startAt } = shift;
  const leftEarly = { endAt: addMs(startAt, 4 * HOUR_MS), reason: "סגרנו מוקדם" };

  return underLock(services, memberId, async (locked): Promise<unknown> => {
    switch (mishap) {
      case "claims_exit":
        return claimExit(locked, id, { endAt: addMs(startAt, 8 * HOUR_MS) });
      case "requests_correction":
        return requestCorrection(locked, id, {
          startAt: addMs(startAt, -30 * MINUTE_MS),
          reason: "פרקתי סחורה לפני שסרקתי",
        });
      case "is_edited":
        return editShift(locked, managerId, id, leftEarly);
      case "disputes_edit":
        await editShift(locked, managerId, id, leftEarly);
        return disputeEdits(locked, id);
    }
  });
}

async function disputeEdits(locked: Locked, shiftId: string): Promise<void> {
  for (const { id } of await listChangesOn(locked.db, shiftId)) {
    await answerEdit(locked, id, { response: "disputed", comment: "נשארתי לנקות אחרי הסגירה" });
  }
}
