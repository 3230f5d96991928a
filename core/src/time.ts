export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_HOUR = 60;

export function msBetween(from: Date, to: Date): number {
  return to.getTime() - from.getTime();
}

export function minutesBetween(from: Date, to: Date): number {
  return Math.floor(msBetween(from, to) / MINUTE_MS);
}

export function isSameTime(first?: Date | null, second?: Date | null): boolean {
  return first?.getTime() === second?.getTime();
}

export function earlierOf(first: Date, second: Date): Date {
  return first < second ? first : second;
}

export function addMs(instant: Date, ms: number): Date {
  return new Date(instant.getTime() + ms);
}

export function dropSeconds(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / MINUTE_MS) * MINUTE_MS);
}

/** Hours to two decimals. Add minutes first and call this once, so that rounding cannot pile up. */
export function formatHours(minutes: number): string {
  return (minutes / MINUTES_PER_HOUR).toFixed(2);
}
