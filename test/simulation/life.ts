import { LONGEST_WAIT_MS } from "@staff-clock/mobile/api/backoff.ts";
import * as fc from "fast-check";
import assert from "node:assert/strict";
import { at } from "../support/clock.ts";
import { checkInvariants, checkReportsOf } from "./check.ts";
import { checkManagerCanResolveAll, checkQueuesEmpty } from "./recovery.ts";
import { anyStep } from "./steps.ts";
import { countRecords } from "./tally.ts";
import { aWorld } from "./world.ts";

/** About two weeks. */
export const STEPS_A_SEED = 320;

// Each is a few days before one of Israel's clock changes, which the month's end soon follows.
const FIRST_DAYS = ["2026-03-23", "2026-10-22"];
const RECENT_SHIFTS = 4;

/** Lives through one café's weeks. Gives null, or where and how an invariant first broke. */
export async function findFault(server, seed, count) {
  const steps = await fc.sample(anyStep, { seed, numRuns: STEPS_A_SEED, unbiased: true });
  server.clock.set(at("08:00", FIRST_DAYS[seed % FIRST_DAYS.length]));
  const world = await aWorld(server, count);

  let during;
  try {
    for (const [index, step] of steps.entries()) {
      during = `step ${index}, ${step.event.name}`;
      await letTimePass(world, step.afterMs);
      await takeStep(world, step);
    }
    during = "recovery";
    await checkQueuesEmpty(world);
    await checkManagerCanResolveAll(world);
    await checkReportsOf(world, world.records.shifts);
  } catch (error) {
    return { seed, during, error: error.stack };
  }
  countRecords(world);
  return null;
}

async function letTimePass(world, ms) {
  world.cafe.clock.advance(ms);
  if (ms < LONGEST_WAIT_MS) return;
  for (const phone of world.phones) await phone.runTimers();
  if (world.replies.length > 0) await checkInvariants(world);
}

async function takeStep(world, { event, who, onSparePhone, fate, killedAfterWrites, ...values }) {
  const person = world.people[who];
  const phone = onSparePhone ? world.sparePhone : person.phone;
  if (phone.app.isKilled) await phone.restart().then(() => checkInvariants(world));

  phone.network.nextFate = fate;
  phone.app.writesLeft = killedAfterWrites ?? Infinity;
  const targets = targetsOf(person, world.records, values.choice);
  const reply = await event({ ...world, ...values, ...targets, person, phone });
  phone.network.nextFate = null;
  phone.app.writesLeft = Infinity;

  world.count(`event: ${event.name} ${outcomeOf(reply)}`.trim());
  if (phone.app.isKilled) world.count(`phone: killed after ${killedAfterWrites} writes`);
  await checkInvariants(world);
}

function targetsOf({ memberId }, { shifts, requests, auditEntries }, choice) {
  const own = (rows) => rows.filter((row) => row.memberId === memberId);
  const oneOf = (rows) => rows[choice % rows.length];
  const unfinished = shifts.filter(({ status }) => status === "open" || status === "pending_exit");
  return {
    shift: oneOf(own(shifts).slice(-RECENT_SHIFTS)),
    unfinishedShift: oneOf(own(unfinished)),
    request: oneOf(own(requests)),
    unansweredEdit: oneOf(own(auditEntries).filter(({ awaitsAnswer }) => awaitsAnswer)),
  };
}

function outcomeOf(reply) {
  if (!reply) return "";
  assert(reply.status < 429, `The server failed with ${reply.body.code}`);
  return reply.status === 200 ? "done" : reply.body.code;
}
