import { differenceBy, uniq, xorBy } from "es-toolkit";
import { DateTime } from "luxon";
import { checkNoScanIsLost, checkReplies, checkVerdict } from "./scan-invariants.ts";
import { checkChangesHaveCauses, checkReport, checkShiftsArePossible } from "./shift-invariants.ts";
import { readRecords } from "./world.ts";

const IN_ISRAEL = { zone: "Asia/Jerusalem" };

/** Reads the records afresh, and checks them and all that changed since the last check. */
export async function checkInvariants(world) {
  const before = world.records;
  world.records = await readRecords(world);
  const added = addedSince(before, world.records);

  checkShiftsArePossible(world);
  checkChangesHaveCauses(world, before, added);
  checkNoScanIsLost(world);
  checkReplies(world);
  for (const scan of added.scans) checkVerdict(world, scan);
  // Reports are slow, so only those months are read in which paid hours changed.
  await checkReportsOf(world, xorBy(closedIn(before), closedIn(world.records), timesOf));
}

export async function checkReportsOf(world, shifts) {
  const starts = shifts.map(({ startAt }) => DateTime.fromJSDate(startAt, IN_ISRAEL));
  for (const name of uniq(starts.map((start) => start.toFormat("yyyy-MM")))) {
    const first = DateTime.fromISO(name, IN_ISRAEL);
    const period = { from: first.toJSDate(), until: first.plus({ months: 1 }).toJSDate() };
    await checkReport(world, { name, ...period });
  }
}

function addedSince(before, { scans, auditEntries, requests }) {
  return {
    scans: differenceBy(scans, before.scans, ({ id }) => id),
    auditEntries: auditEntries.slice(before.auditEntries.length),
    requestsMadeOrEnded: xorBy(requests, before.requests, ({ id }) => id),
  };
}

function closedIn({ shifts }) {
  return shifts.filter(({ status }) => status === "closed");
}

function timesOf({ id, startAt, endAt }) {
  return `${id} ${startAt.getTime()} ${endAt.getTime()}`;
}
