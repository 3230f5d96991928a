import { refusedAs } from "@staff-clock/core/refusals";
import { checkShiftTimes, type ShiftTimes } from "@staff-clock/core/shift-times";
import { isSameTime } from "@staff-clock/core/time";
import { reasonSchema, remarkSchema } from "@staff-clock/core/typed-input";
import * as z from "zod";

export interface PickedTimes {
  startAt: Date | null;
  endAt: Date | null;
}

export type TypedTimes = PickedTimes & { reason: string };
export type CheckedTimes<End> = { startAt: Date; endAt: End; reason: string };

export const OPTIONAL_TIME = z.date().nullable();
export const REQUIRED_TIME = OPTIONAL_TIME.pipe(z.date(refusedAs("time_required")));

/** The server's own gate, but for overlaps: only the server knows all the other shifts. */
export function timesSchema<End extends Date | null>(
  endAt: z.ZodType<End, Date | null>,
  needsReason: boolean,
  now: () => Date,
): z.ZodType<CheckedTimes<End>, TypedTimes> {
  function passGate(times: ShiftTimes, context: z.RefinementCtx): void {
    const refusal = checkShiftTimes(times, [], now());
    if (!refusal) return;
    context.addIssue({
      code: "custom",
      message: refusal.code,
      path: [refusal.details.field ?? "endAt"],
    });
  }

  const reason = needsReason ? reasonSchema : remarkSchema;
  return z.object({ startAt: REQUIRED_TIME, endAt, reason }).superRefine(passGate);
}

/** Leaves out what was not touched, so that a form left open cannot undo a scan made meanwhile. */
export function changedTimes(times: ShiftTimes, shown: PickedTimes): Partial<ShiftTimes> {
  return {
    startAt: isSameTime(times.startAt, shown.startAt) ? undefined : times.startAt,
    endAt: isSameTime(times.endAt, shown.endAt) ? undefined : times.endAt,
  };
}
