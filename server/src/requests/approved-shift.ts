import {
  timesIfApproved,
  type CorrectionRequest,
  type Decision,
  type HeldScan,
} from "@staff-clock/core/api/requests";
import type { Shift } from "@staff-clock/core/api/shifts";
import { Refusal } from "@staff-clock/core/refusals";
import { openShiftAt } from "@staff-clock/core/scan-effects";
import { isSameTime } from "@staff-clock/core/time";
import { randomUUID } from "node:crypto";
import { byManager, withEnd, withStart, type SourcedTime } from "../shifts/with-times.ts";

export function shiftAsApproved(
  recorded: Shift | null,
  request: CorrectionRequest,
  decision: Decision,
): Shift {
  const [start, end] = timesDecided(request, decision);
  if (recorded) return withEnd(withStart(recorded, start), end);

  if (!start.at) throw new Refusal("time_required", { field: "startAt" });
  if (!end.at) throw new Refusal("time_required", { field: "endAt" });
  const { workplaceId, memberId, displayName } = request;
  const owner = { id: randomUUID(), workplaceId, memberId, displayName };
  return withEnd(
    { ...openShiftAt(start.at, start.source, owner), startSyncedLate: start.late },
    end,
  );
}

export function hasOtherTimes(request: CorrectionRequest, decision: Decision): boolean {
  return timesDecided(request, decision).some(({ source }) => source === "manager");
}

function timesDecided(request: CorrectionRequest, decision: Decision): [SourcedTime, SourcedTime] {
  const asked = timesIfApproved(request);
  return [
    timeDecided(asked.startAt, request.startScan, decision.startAt),
    timeDecided(asked.endAt, request.endScan, decision.endAt),
  ];
}

function timeDecided(asked: Date | null, scan: HeldScan | null, given?: Date | null): SourcedTime {
  if (given && !isSameTime(given, asked)) return byManager(given);
  return { at: asked, source: scan ? "held_scan" : "employee_claim", late: scan?.late ?? false };
}
