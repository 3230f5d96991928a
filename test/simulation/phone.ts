import { addMs } from "@staff-clock/core/time";
import { LONGEST_WAIT_MS } from "@staff-clock/mobile/api/backoff.ts";
import { onPeriodicWake } from "@staff-clock/mobile/background.ts";
import { createServices } from "@staff-clock/mobile/services.ts";
import { randomUUID } from "node:crypto";
import { aClock } from "../support/clock.ts";
import { aDisk } from "./disk.ts";
import { aNetwork } from "./network.ts";

/** The real app with no screens, on a phone whose network, clock and power can all fail. */
export async function aFailingPhone(world) {
  const network = aNetwork(world);
  const disk = aDisk(noteTruth);
  const phone = { network, disk, clockOffMs: 0, watchedShiftId: null, run, restart, runTimers };

  function noteTruth(entry) {
    if (entry.kind !== "scan") return;
    const { userId, memberId } = phone.holder;
    const knewItsClock = entry.serverAheadMs + phone.clockOffMs === 0;
    const times = { madeAt: world.cafe.clock.now(), clockOffMs: phone.clockOffMs, knewItsClock };
    world.storedScans.set(entry.id, { phone, userId, memberId, tagUid: entry.tagUid, ...times });
  }

  /** The action itself is not awaited, since it may be killed or be waiting for a lost reply. */
  async function run(action) {
    const failure = new Promise((_, fail) => action(phone.services).catch(fail));
    await Promise.race([failure, network.fallQuiet()]);
  }

  function restart() {
    if (phone.app) phone.app.isKilled = true;
    phone.app = { isKilled: false, writesLeft: Infinity, timers: aClock() };
    phone.services = createServices(deviceOf(phone, world));
    return run(onPeriodicWake);
  }

  // All at once, so that the jitter of retries decides nothing.
  async function runTimers() {
    if (!phone.app.isKilled) await run(async () => phone.app.timers.advance(LONGEST_WAIT_MS));
  }

  await restart();
  return phone;
}

function deviceOf(phone, { cafe, count }) {
  const { app, disk, network } = phone;
  return {
    ...disk.storesFor(app),
    clock: { ...app.timers, now: () => addMs(cafe.clock.now(), phone.clockOffMs) },
    randomId: randomUUID,
    languageCode: "en",
    network: {
      serverUrl: "",
      fetch: (url, init) => (app.isKilled ? new Promise(() => {}) : network.fetch(url, init)),
    },
    geofence: {
      checkAccess: async () => "ready",
      watchedShiftId: async () => phone.watchedShiftId,
      watch: async ({ shiftId }) => void (phone.watchedShiftId = shiftId),
      stop: async () => void (phone.watchedShiftId = null),
      isOutside: async () => true,
    },
    notifications: { remind: async () => count("phone: reminded on leaving") },
  };
}
