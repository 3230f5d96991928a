import { DAY_MS, MINUTE_MS } from "@staff-clock/core/time";
import { groupBy, isEqual, keyBy, sumBy } from "es-toolkit";
import assert from "node:assert/strict";

export function checkShiftsArePossible({ cafe, records }) {
  const counted = records.shifts.filter(({ status }) => status !== "voided");
  const now = cafe.clock.now();
  for (const shifts of Object.values(groupBy(counted, ({ memberId }) => memberId))) {
    assert(shifts.filter(({ status }) => status === "open").length <= 1, "Two shifts are open");

    let coveredUntil = 0;
    for (const { startAt, endAt, claimedEndAt } of shifts) {
      const end = endAt ?? claimedEndAt ?? startAt;
      assert(startAt >= coveredUntil, "Two shifts overlap");
      assert(startAt <= now && end <= now, "A shift is in the future");
      // A claimed end gives no length, since its request may move the start too.
      assert(!endAt || endAt > startAt, "A shift does not end after it starts");
      assert(!endAt || endAt - startAt <= DAY_MS, "A shift is over 24 hours long");
      coveredUntil = end > startAt ? end : startAt.getTime() + MINUTE_MS;
    }
  }
}

/** So time passing, leaving the area, removal and deletion neither close a shift nor stop one. */
export function checkChangesHaveCauses({ records }, before, added) {
  const shiftsNow = keyBy(records.shifts, ({ id }) => id);
  for (const { id } of before.shifts) assert(shiftsNow[id], "A shift is gone");

  const shiftsBefore = keyBy(before.shifts, ({ id }) => id);
  for (const shift of records.shifts) {
    const old = shiftsBefore[shift.id] ?? { endAt: null };
    if (!isEqual(shift.startAt, old.startAt)) checkStart(shift, added);
    if (!isEqual(shift.endAt, old.endAt)) checkEnd(shift, added);
    if (shift.status !== old.status) checkStatus(shift, added);
  }
}

function checkStart({ id, startAt }, added) {
  const isLogged = logs(added, id, "start_at", startAt.toISOString());
  assert(isLogged || clocks(added, id, "clocked_in", startAt), "A start has no scan or log entry");
}

function checkEnd({ id, endAt }, added) {
  const isLogged = logs(added, id, "end_at", endAt?.toISOString() ?? null);
  assert(isLogged || clocks(added, id, "clocked_out", endAt), "An end has no scan or log entry");
}

function checkStatus({ id, memberId, status }, added) {
  if (logs(added, id, "status", status)) return;
  assert(status !== "voided", "A shift was voided with no log entry");
  const hasScan = added.scans.some((scan) => scan.memberId === memberId);
  const hasClaim = added.requestsMadeOrEnded.some(({ shiftId }) => shiftId === id);
  assert(hasScan || hasClaim, `A shift became ${status} by itself`);
}

function logs({ auditEntries }, shiftId, field, value) {
  const entries = auditEntries.filter((entry) => entry.shiftId === shiftId);
  return entries.some((entry) => entry.field === field && entry.newValue === value);
}

function clocks({ scans }, shiftId, outcome, minute) {
  const scan = scans.find((each) => each.shiftId === shiftId && each.outcome === outcome);
  return scan && scan.scannedAt >= minute && scan.scannedAt - minute < MINUTE_MS;
}

export async function checkReport({ cafe, records }, { name, from, until }) {
  const paid = records.shifts.filter(
    ({ status, startAt }) => status === "closed" && startAt >= from && startAt < until,
  );
  const minutesOf = (shifts) => sumBy(shifts, ({ startAt, endAt }) => endAt - startAt) / MINUTE_MS;

  const report = await cafe.report(name);
  assert.equal(report.minutes, minutesOf(paid), "The report's total is wrong");
  for (const { memberId, minutes } of report.members) {
    const own = paid.filter((shift) => shift.memberId === memberId);
    assert.equal(minutes, minutesOf(own), "A member's total is wrong");
  }
}
