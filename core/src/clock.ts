export type Cancel = () => void;

/** Entry points hand the time in, so that a test can move it. */
export interface Clock {
  now: () => Date;
  after: (ms: number, run: () => void) => Cancel;
  every: (ms: number, run: () => void) => Cancel;
}

export const systemClock: Clock = {
  now: () => new Date(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
  every(ms, run) {
    const timer = setInterval(run, ms);
    return () => clearInterval(timer);
  },
};

/** The work's result, or null if it takes longer than this. The work goes on either way. */
export function atMost<Result>(
  ms: number,
  clock: Clock,
  work: Promise<Result>,
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.after(ms, () => resolve(null));
    work.finally(cancelTimer).then(resolve, reject);
  });
}
