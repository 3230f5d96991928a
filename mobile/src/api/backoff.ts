import { MINUTE_MS, SECOND_MS } from "@staff-clock/core/time";

const FIRST_WAIT_MS = 2 * SECOND_MS;
export const LONGEST_WAIT_MS = MINUTE_MS;

/** Jittered, so that a whole café's phones do not return to the server at once. */
export function backoffMs(failures: number): number {
  const ceiling = Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);
  return (ceiling / 2) * (1 + Math.random());
}
