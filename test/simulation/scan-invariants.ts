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

export function checkVerdict({ records, storedScans }, scan) {
  const truth = storedScans.get(scan.id);
  assert.equal(scan.userId, truth.userId, "A scan was sent as someone else");
  if (scan.refusalCode === "tag_unknown") return;
  assert.equal(scan.memberId, truth.memberId, "A scan was credited to someone else");

  if (scan.outcome === "held") checkHeld(scan, records);
  if (scan.outcome.startsWith("clocked")) checkClocked(scan, truth, records);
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

  // Nothing shows the true time if the clock was set unseen before the scan, and again after it.
  if (!truth.knewItsClock && truth.clockOffMs !== truth.phone.clockOffMs) return;
  assert.equal(scan.scannedAt - truth.madeAt, 0, "A scan clocked at a time when it was not made");
}
