import { addMs, MINUTE_MS } from "@staff-clock/core/time";
import { isNotice } from "@staff-clock/mobile/outbox/entries.ts";
import assert from "node:assert/strict";
import { ok } from "../support/server.ts";
import { checkInvariants } from "./check.ts";
import { signIn } from "./phone-events.ts";

/** The network heals, and everyone signs in again wherever something of theirs is waiting. */
export async function checkQueuesEmpty(world) {
  for (const phone of world.phones) {
    phone.network.usualFate = "delivered";
    if (phone.app.isKilled) await phone.restart();
    // Once for a lost request to time out, and once for its retry.
    await phone.runTimers();
    await phone.runTimers();

    for (const person of world.people) {
      if (isWaitingOn(phone, person)) await signIn({ ...world, phone, person });
      assert(!isWaitingOn(phone, person), "A queue does not empty");
    }
    await checkInvariants(world);
  }
}

function isWaitingOn({ disk }, { userId }) {
  return disk.entries().some((entry) => entry.userId === userId && !isNotice(entry));
}

export async function checkManagerCanResolveAll(world) {
  const { manager, clock, approvals, openShifts } = world.cafe;
  // So that a shift which has only just begun can have an end.
  clock.advance(MINUTE_MS);

  for (const request of (await approvals()).requests) await settle(manager, request);
  for (const shift of [...(await approvals()).shiftsNeedingExit, ...(await openShifts())]) {
    await ok(manager.edit(shift, { endAt: addMs(new Date(shift.startAt), MINUTE_MS) }));
  }
  for (const { id } of (await approvals()).disputes) {
    await ok(manager.post(`/changes/${id}/reply`, { reason: "It stands" }));
  }

  await checkInvariants(world);
  const { requests, shifts } = world.records;
  const unfinished = shifts.filter(({ status }) => status === "open" || status === "pending_exit");
  const pending = [requests, unfinished, ...Object.values(await approvals())].flat();
  assert.equal(pending.length, 0, "Something is pending that a manager cannot resolve");
}

/** Supplies a missing time. Only a request that cannot be true beside the other shifts is rejected. */
async function settle(manager, request) {
  const { shiftId, proposedStart, proposedEnd } = request;
  const supplied = !shiftId && {
    startAt: proposedStart ?? addMs(new Date(proposedEnd), -MINUTE_MS),
    endAt: proposedEnd ?? addMs(new Date(proposedStart), MINUTE_MS),
  };
  const { status, body } = await manager.approve(request, { ...supplied, reason: "From the rota" });
  if (status === 200) return;

  assert.match(body.code, /shift_overlaps|end_not_after_start|shift_too_long/);
  await ok(manager.reject(request));
}
