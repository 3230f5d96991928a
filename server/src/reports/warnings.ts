import type { Warning } from "@staff-clock/core/api/reports";
import type { Shift } from "@staff-clock/core/api/shifts";

export function warningsAbout(shifts: Shift[]): Warning[] {
  return shifts
    .filter(({ status }) => status === "open" || status === "pending_exit")
    .map(({ id, status, memberId, displayName, startAt }) => ({
      kind: status === "open" ? "open_shift" : "needs_exit_time",
      memberId,
      displayName,
      shiftId: id,
      at: startAt,
    }));
}
