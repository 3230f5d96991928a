import { DateTime } from "luxon";

/** Counts what happened, to show that a run which found nothing did try everything. */
export function aTally() {
  const counts = new Map();
  return {
    count: (what) => void counts.set(what, (counts.get(what) ?? 0) + 1),
    print() {
      const lines = Array.from(counts, ([what, times]) => `${what}: ${times}\n`);
      process.stdout.write(lines.toSorted().join(""));
    },
  };
}

export function countRecords({ records, count }) {
  for (const { outcome, heldReason, refusalCode } of records.scans) {
    count(`verdict: ${outcome} ${heldReason ?? refusalCode ?? ""}`.trim());
  }
  for (const { status, startAt, endAt } of records.shifts) {
    count(`shift: ${status}`);
    if (status !== "closed") continue;
    if (offsetAt(endAt) > offsetAt(startAt)) count("shift: paid while the clocks went forward");
    if (offsetAt(endAt) < offsetAt(startAt)) count("shift: paid while the clocks went back");
  }
}

function offsetAt(instant) {
  return DateTime.fromJSDate(instant, { zone: "Asia/Jerusalem" }).offset;
}
