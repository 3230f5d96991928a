import { addMs, MINUTE_MS, msBetween } from "./time.ts";

const LATE_AFTER_MS = MINUTE_MS;
const CLOCK_DRIFT_ALLOWED_MS = 5 * MINUTE_MS;

export interface PhoneTimes {
  /** Two readings of the phone's clock: when it happened, and when this attempt was sent. */
  deviceTime: Date;
  sentAt: Date;
  /**
   * How far the server's clock was ahead of the phone's, as last seen before it happened.
   * Given only for a scan that has waited.
   */
  serverAheadMs?: number;
}

export interface ScanTiming {
  scannedAt: Date;
  late: boolean;
  clockMoved: boolean;
}

/** Only the difference of the phone's readings counts, so a wrong clock gains and loses nothing. */
export function timeScan({ deviceTime, sentAt, serverAheadMs }: PhoneTimes, now: Date): ScanTiming {
  const ageMs = msBetween(deviceTime, sentAt);
  const byAge = addMs(now, -ageMs);
  const asShownOnPhone = serverAheadMs === undefined ? byAge : addMs(deviceTime, serverAheadMs);

  // If the two disagree, the clock was set while the scan waited, and its age means nothing.
  const disagree = Math.abs(msBetween(byAge, asShownOnPhone)) > CLOCK_DRIFT_ALLOWED_MS;
  const sentBeforeMade = serverAheadMs !== undefined && ageMs < -LATE_AFTER_MS;
  const clockMoved = disagree || sentBeforeMade;

  const likeliest = clockMoved && asShownOnPhone <= now ? asShownOnPhone : byAge;
  const scannedAt = between1970And(now, likeliest);
  return { scannedAt, clockMoved, late: isLate(scannedAt, now) };
}

export function isLate(scannedAt: Date, serverTime: Date): boolean {
  return msBetween(scannedAt, serverTime) > LATE_AFTER_MS;
}

function between1970And(now: Date, instant: Date): Date {
  return new Date(Math.max(0, Math.min(instant.getTime(), now.getTime())));
}
