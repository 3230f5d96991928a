import { addMs, MINUTE_MS } from "@staff-clock/core/time";
import { sortBy } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { setTimeout as wait } from "node:timers/promises";
import { afterTest } from "../../support/after-test.ts";

const SCAN_EVERY_MS = 15 * MINUTE_MS;
const RESEND_AFTER_MS = 100;
const MAX_TRIES = 400;
const SERVER_ERROR = 500;

/** The whole staff at once, each sending a backlog of ins and outs in order, as an outbox does. */
export function startScanLoad({ staff }, { scansEach }) {
  const acknowledged = [];
  const progress = new EventEmitter();
  let resends = 0;
  let isOver = false;

  async function sendUntilJudged(employee, { intent, ...scan }) {
    for (let tries = 0; tries < MAX_TRIES && !isOver; tries += 1) {
      const reply = await employee.scan(intent, scan).catch(() => null);
      if (reply && reply.status < SERVER_ERROR) return reply.body;
      resends += 1;
      await wait(RESEND_AFTER_MS);
    }
    throw new Error("A scan was never answered");
  }

  async function sendBacklog(employee) {
    for (const scan of aBacklog(scansEach)) {
      const reply = await sendUntilJudged(employee, scan);
      expect(reply).toMatchObject({ outcome: `clocked_${scan.intent}` });
      acknowledged.push({ id: scan.id, intent: scan.intent, shiftId: reply.shift.id });
      progress.emit("acknowledged");
    }
  }

  const done = Promise.all(staff.map(sendBacklog)).then(() => ({
    acknowledged: sortBy(acknowledged, ["id"]),
    resends,
  }));
  afterTest(() => {
    isOver = true;
    void done.catch(() => {});
  });

  return {
    done,
    async untilAcknowledged(count) {
      while (acknowledged.length < count) {
        await Promise.race([once(progress, "acknowledged"), done]);
      }
    },
  };
}

/** In the shape of `acknowledged`. A scan, clock event or shift too many makes a row too many. */
export async function storedScans({ database }) {
  const rows = await database.query(`
    select scans.id, clock_events.kind as intent, shifts.id as "shiftId"
    from shifts
    full join clock_events on clock_events.shift_id = shifts.id
    full join scans on scans.shift_id = shifts.id and scans.intent = clock_events.kind`);
  return sortBy(rows, ["id"]);
}

function aBacklog(length) {
  const now = new Date();
  return Array.from({ length }, (_, index) => ({
    id: randomUUID(),
    intent: index % 2 === 0 ? "in" : "out",
    deviceTime: addMs(now, (index - length) * SCAN_EVERY_MS),
  }));
}
