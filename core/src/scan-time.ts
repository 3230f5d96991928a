import { addMs, MINUTE_MS, msBetween } from "./time.ts";

const LATE_AFTER_MS = MINUTE_MS;

/** Two readings of the phone's clock: when it happened, and when this attempt was sent. */
export interface PhoneTimes {
  deviceTime: Date;
  sentAt: Date;
}

/** Only the difference of the phone's readings counts, so a wrong clock gains and loses nothing. */
export function scanTime({ deviceTime, sentAt }: PhoneTimes, serverTime: Date): Date {
  const age = Math.max(0, msBetween(deviceTime, sentAt));
  return addMs(serverTime, -age);
}

export function isLate(scannedAt: Date, serverTime: Date): boolean {
  return msBetween(scannedAt, serverTime) > LATE_AFTER_MS;
}
