import type { Shift, TimeSource } from "./api/shifts.ts";
import { dropSeconds } from "./time.ts";

type ShiftIdentity = Pick<Shift, "id" | "workplaceId" | "memberId" | "displayName">;

interface Clocking {
  scannedAt: Date;
  late: boolean;
}

export function shiftOpenedBy({ scannedAt, late }: Clocking, identity: ShiftIdentity): Shift {
  return { ...openShiftAt(dropSeconds(scannedAt), "tag", identity), startSyncedLate: late };
}

export function openShiftAt(
  startAt: Date,
  startSource: TimeSource,
  identity: ShiftIdentity,
): Shift {
  return {
    ...identity,
    status: "open",
    startAt,
    startSource,
    startSyncedLate: false,
    endAt: null,
    endSource: null,
    endSyncedLate: false,
    claimedEndAt: null,
    leftAreaAt: null,
  };
}

export function shiftClosedBy({ scannedAt, late }: Clocking, shift: Shift): Shift {
  const endAt = dropSeconds(scannedAt);
  return { ...shift, status: "closed", endAt, endSource: "tag", endSyncedLate: late };
}
