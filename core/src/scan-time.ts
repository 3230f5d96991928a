import { addMs, MINUTE_MS, msBetween } from "./time.ts";

const LATE_AFTER_MS = MINUTE_MS;
const CLOCK_DRIFT_ALLOWED_MS = 5 * MINUTE_MS;

/** Two readings of the phone's clock: when it happened, and when this attempt was sent. */
export interface PhoneTimes {
  deviceTime: Date;
  sentAt: Date;
  serverAheadMs?: number;
}

/** Only the difference of the phone's readings counts, so a wrong clock gains and loses nothing. */
export function scanTime({ deviceTime, sentAt }: PhoneTimes, serverTime: Date): Date {
  const age = Math.max(0, msBetween(deviceTime, sentAt));
  return addMs(serverTime, -age);
}

export function isLate(scannedAt: Date, serverTime: Date): boolean {
  return msBetween(scannedAt, serverTime) > LATE_AFTER_MS;
}

/** A scan's time means nothing if the phone's clock was set between its two readings. */
export function hasClockMoved({ sentAt, serverAheadMs }: PhoneTimes, serverTime: Date): boolean {
  if (serverAheadMs === undefined) return false;
  return Math.abs(msBetween(sentAt, serverTime) - serverAheadMs) > CLOCK_DRIFT_ALLOWED_MS;
}
