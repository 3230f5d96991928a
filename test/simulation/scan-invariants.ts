import { keyBy } from "es-toolkit";
import assert from "node:assert/strict";

const byId = (rows) => keyBy(rows, ({ id }) => id);

export function checkNoScanIsLost({ phones, records, storedScans }) {
  const onDisk = byId(phones.flatMap(({ disk }) => disk.entries()));
  const verdicts = byId(records.scans);
  for (const id of storedScans.keys()) {
    const outcome = verdicts[id]?.outcome;
    assert(outcome || onDisk[id]?.kind === "scan", "A scan is neither queued nor judged");
    const needsNotice = outcome === "held" || outcome === "refused";
    assert(!needsNotice || onDisk[id], "A scan did not clock, and its phone does not say so");
  }
}

/** However often a scan is sent, every reply gives its one outcome. */
export function checkReplies({ records, replies }) {
  for (const { request, statusCode, body } of replies.splice(0)) {
    assert(statusCode < 429, `${request.url} failed: ${body}`);
    if (request.url !== "/scans" || statusCode === 401) continue;

    const sentId = JSON.parse(request.body).id;
    const verdict = records.scans.find(({ id }) => id === sentId);
    assert(verdict, `A scan was answered with no verdict on record: ${body}`);
    const { code, outcome } = JSON.parse(body);
    assert.equal(
      code ?? outcome,
      verdict.refusalCode ?? verdict.outcome,
      "A scan has two outcomes",
    );
  }
}

export function checkVerdict({ cafe, records, storedScans }, scan) {
  const truth = storedScans.get(scan.id);
  assert.equal(scan.userId, truth.userId, "A scan was sent as someone else");
  const isOwnTag = truth.tagUid === cafe.tag.uid;
  assert.equal(scan.refusalCode === "tag_unknown", !isOwnTag, "A tag was wrongly known or unknown");
  if (!isOwnTag) return;
  assert.equal(scan.memberId, truth.memberId, "A scan was credited to someone else");

  checkTime(scan, truth);
  if (scan.outcome === "refused") assert(!scan.late, "A late scan was refused, and not held");
  if (scan.outcome === "ignored") checkIgnored(scan, records);
  if (scan.outcome === "held") checkHeld(scan, records);
  if (scan.outcome.startsWith("clocked")) checkClocked(scan, truth, records);
}

function checkIgnored({ memberId, intent, scannedAt }, { scans }) {
  const counted = scans
    .filter(
      (other) => other.memberId === memberId && Math.abs(other.scannedAt - scannedAt) < 60_000,
    )
    .filter(
      (other) =>
        other.outcome.startsWith("clocked") ||
        (other.outcome === "held" && other.intent === intent),
    );
  assert(counted.length > 0, "A scan was ignored, and was no double tap");
}

function checkHeld({ id }, { requests }) {
  const own = requests.filter(({ startScanId, endScanId }) =>
    [startScanId, endScanId].includes(id),
  );
  assert.equal(own.length, 1, "A held scan is not in exactly one request");
}

function checkClocked(scan, truth, { shifts }) {
  const shift = shifts.find(({ id }) => id === scan.shiftId);
  assert.equal(shift?.memberId, truth.memberId, "A scan clocked no shift of its owner");
}

function checkTime(scan, truth) {
  // Nothing shows the true time if the clock was set unseen before the scan, and again after it.
  if (!truth.knewItsClock && truth.clockOffMs !== truth.phone.clockOffMs) return;
  // Nor does the server know which of the two it was, so it holds the scan and says why.
  if (!truth.knewItsClock && scan.heldReason) return;
  assert.equal(scan.scannedAt - truth.madeAt, 0, "A scan clocked at a time when it was not made");
}
