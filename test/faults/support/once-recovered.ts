import { LONGEST_WAIT_MS } from "@staff-clock/mobile/api/backoff.ts";
import { eventually } from "../../support/eventually.ts";

/** Outlasts the app's longest wait between tries, and the job queue's between polls. */
export function onceRecovered(check) {
  return eventually(check, LONGEST_WAIT_MS);
}
