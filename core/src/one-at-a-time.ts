/**
 * Runs of the task never overlap. Calls made during a run share one more run after it,
 * so every caller gets a run that began after their call.
 */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunWaiting = false;

  function run(): Promise<void> {
    isRunWaiting = false;
    return task();
  }

  return () => {
    if (!isRunWaiting) latestRun = latestRun.then(run, run);
    isRunWaiting = true;
    return latestRun;
  };
}
