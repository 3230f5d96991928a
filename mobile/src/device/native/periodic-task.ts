import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "periodic-wake";
// The shortest allowed. A phone keeps the interval with which it first registered this name.
const INTERVAL_MINUTES = 15;

export function startPeriodicTask(onWake: () => Promise<void>): void {
  defineTask(TASK, async () => {
    try {
      await onWake();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(error);
      return BackgroundTaskResult.Failed;
    }
  });
  // After a failure the app still sends whenever it is open, and the next start tries again.
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
}
