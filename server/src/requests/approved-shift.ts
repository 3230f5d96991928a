import {
  timesIfApproved,
  type CorrectionRequest,
  type Decision,
} from "@staff-clock/core/api/requests";
import type { Shift, TimeSource } from "@staff-clock/core/api/shifts";
import { Refusal } from "@staff-clock/core/refusals";
import { openShiftAt } from "@staff-clock/core/scan-effects";
import { isSameTime } from "@staff-clock/core/time";
import { randomUUID } from "node:crypto";
import { withEnd, withStart } from "../shifts/with-times.ts";

interface SourcedTime {
  at: Date | null;
  source: TimeSource;
}

export function shiftAsApproved(
  recorded: Shift | null,
  request: CorrectionRequest,
  decision: Decision,
): Shift {
  const [start, end] = timesDecided(request, decision);
  if (recorded) return withEnd(withStart(recorded, start.at, start.source), end.at, end.source);

  if (!start.at) throw new Refusal("time_required", { field: "startAt" });
  if (!end.at) throw new Refusal("time_required", { field: "endAt" });
  const { workplaceId, memberId, displayName } = request;
  const owner = { id: randomUUID(), workplaceId, memberId, displayName };
  return withEnd(openShiftAt(start.at, start.source, owner), end.at, end.source);
}

export function hasOtherTimes(request: CorrectionRequest, decision: Decision): boolean {
  return timesDecided(request, decision).some(({ source }) => source === "manager");
}

function timesDecided(request: CorrectionRequest, decision: Decision): [SourcedTime, SourcedTime] {
  const asked = timesIfApproved(request);
  return [timeDecided(asked.startAt, decision.startAt), timeDecided(asked.endAt, decision.endAt)];
}

function timeDecided(asked: Date | null, given: Date | null | undefined): SourcedTime {
  if (given && !isSameTime(given, asked)) return { at: given, source: "manager" };
  return { at: asked, source: "employee_claim" };
}
