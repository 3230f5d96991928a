import type { ClockState } from "@staff-clock/core/api/scans";
import type { Shift } from "@staff-clock/core/api/shifts";
import { oneAtATime } from "@staff-clock/core/one-at-a-time";
import { openShiftAmong } from "@staff-clock/core/scan-table";
import { MINUTE_MS, msBetween } from "@staff-clock/core/time";
import type { i18n as I18n } from "i18next";
import type { Area, Device } from "../device/device.ts";
import type { LastKnown } from "../outbox/last-known.ts";
import type { Outbox } from "../outbox/outbox.ts";

// Right after watching begins, the system's stale fix can look like an exit.
const DOUBT_EXITS_FOR_MS = 5 * MINUTE_MS;

export interface AreaWatch {
  /** Makes watching match the facts. Never rejects, and nothing that clocks waits for it. */
  matchFacts: () => Promise<void>;
  /** Stores the exit and reminds the employee, once a shift. Needs no screen and no network. */
  noteExit: (shiftId: string) => Promise<void>;
}

interface Watched {
  shift: Shift;
  area: Area;
}

export function createAreaWatch(
  { geofence, notifications }: Device,
  { outbox, lastKnown, i18n }: { outbox: Outbox; lastKnown: LastKnown; i18n: I18n },
): AreaWatch {
  const wanted = (): Watched | undefined => chooseShiftToWatch(outbox.predictStates());
  let watchingSince: Date | undefined;
  let lastExit = Promise.resolve();

  async function matchFacts(): Promise<void> {
    const area = wanted()?.area;
    const watchedId = await geofence.watchedShiftId();
    if (!area || (await geofence.checkAccess()) !== "ready") {
      if (watchedId) await geofence.stop();
      return;
    }
    // Registering again would make the system report its state again.
    if (watchedId === area.shiftId) return;
    watchingSince = lastKnown.now();
    await geofence.watch(area);
  }

  // In turn, since an exit is often reported twice, sooner than the first can be stored.
  function noteExit(shiftId: string): Promise<void> {
    const run = (): Promise<void> => storeAndRemind(shiftId);
    lastExit = lastExit.then(run, run);
    return lastExit;
  }

  async function storeAndRemind(shiftId: string): Promise<void> {
    const watched = wanted();
    if (watched?.shift.id !== shiftId || !(await isBelievable(watched))) return;

    await outbox.add({ ...outbox.stamp(), kind: "area_exit", shiftId });
    await notifications.remind({
      title: i18n.t("location.reminderTitle"),
      body: i18n.t("location.reminderBody"),
      data: { kind: "forgotten_exit", workplaceId: watched.shift.workplaceId, shiftId },
    });
  }

  async function isBelievable({ shift, area }: Watched): Promise<boolean> {
    const watchedMs = msBetween(watchingSince ?? shift.startAt, lastKnown.now());
    return watchedMs > DOUBT_EXITS_FOR_MS || geofence.isOutside(area);
  }

  // After a failure the next change of facts tries again, and the server's backstop stands.
  return { matchFacts: oneAtATime(() => matchFacts().catch(console.warn)), noteExit };
}

/** One circle at a time: that of the newest open shift with consent, until it has been left. */
function chooseShiftToWatch(states: ClockState[]): Watched | undefined {
  const candidates = states.flatMap(({ locationConsent, recentShifts, area }) => {
    const shift = openShiftAmong(recentShifts);
    if (locationConsent !== "granted" || !area || !shift || shift.leftAreaAt) return [];
    return [{ shift, area: { ...area, shiftId: shift.id } }];
  });
  candidates.sort((first, second) => msBetween(first.shift.startAt, second.shift.startAt));
  return candidates[0];
}
