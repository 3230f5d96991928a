import type { Approvals, Inbox } from "@staff-clock/core/api/approvals";
import { addMs, DAY_MS } from "@staff-clock/core/time";
import {
  listOpenDisputes,
  listRepliesSince,
  listUnansweredEdits,
} from "../changes/find-changes.ts";
import { listRequestsSince, listPendingRequests } from "../requests/find-requests.ts";
import type { Services } from "../services.ts";
import { listOpenShifts, listShiftsNeedingExit } from "../shifts/find-shifts.ts";

// A push may never arrive, so the Clock screen tells of rejections and replies too.
const NEWS_SHOWS_FOR_MS = 3 * DAY_MS;

export async function findApprovals({ db }: Services, workplaceId: string): Promise<Approvals> {
  const [requests, disputes, shiftsNeedingExit, openShifts] = await Promise.all([
    listPendingRequests(db, { workplaceId }),
    listOpenDisputes(db, workplaceId),
    listShiftsNeedingExit(db, { workplaceId }),
    listOpenShifts(db, workplaceId),
  ]);
  const shiftsLeftOpen = openShifts.filter((shift) => shift.leftAreaAt);
  return { requests, disputes, shiftsNeedingExit, shiftsLeftOpen };
}

export async function findInbox({ db, clock }: Services, memberId: string): Promise<Inbox> {
  const since = addMs(clock.now(), -NEWS_SHOWS_FOR_MS);
  const [unansweredEdits, replies, shiftsNeedingExit, requests] = await Promise.all([
    listUnansweredEdits(db, memberId),
    listRepliesSince(db, memberId, since),
    listShiftsNeedingExit(db, { memberId }),
    listRequestsSince(db, memberId, since),
  ]);
  return { unansweredEdits, replies, shiftsNeedingExit, requests };
}
