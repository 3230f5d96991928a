import { DateTime } from "luxon";

/** The instant at which Israel's clocks show this time. */
export function at(time, date = "2026-10-05") {
  return DateTime.fromISO(`${date}T${time}`, { zone: "Asia/Jerusalem" }).toJSDate();
}

/** The same, as the API writes it. */
export function iso(time, date) {
  return at(time, date).toISOString();
}

/** A clock that stands still until the test moves it. */
export function aClock(start = at("08:00")) {
  let now = start.getTime();
  const timers = new Set();

  function addTimer(timer) {
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  return {
    now: () => new Date(now),
    after: (ms, run) => addTimer({ msLeft: ms, run }),
    every: (ms, run) => addTimer({ msLeft: ms, run, repeatMs: ms }),

    /** Changes the time and runs no timer, as when a phone sleeps in a pocket. */
    set(instant) {
      now = new Date(instant).getTime();
    },

    /** Lets time pass, and runs each timer that falls due, once. */
    advance(ms) {
      now += ms;
      for (const timer of Array.from(timers)) {
        timer.msLeft -= ms;
        if (timer.msLeft > 0 || !timers.has(timer)) continue;
        if (timer.repeatMs) timer.msLeft = timer.repeatMs;
        else timers.delete(timer);
        timer.run();
      }
    },
  };
}
