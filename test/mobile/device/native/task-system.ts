import { Platform } from "react-native";

const EVENT_NAME = "TaskManager.executeTask";
const AVAILABLE = 2;

/** The native halves of expo-task-manager and its two users, so that their own JavaScript runs. */
export function aTaskSystem() {
  const tasks = new Map();
  let execute;
  let onFinished;
  let hasPermission = true;

  function unregister(name) {
    if (!tasks.delete(name)) throw new Error(`Task '${name}' not found`);
  }

  function requirePermission() {
    if (!hasPermission) throw new Error("Not authorized to use background location services");
  }

  const modules = {
    ExpoTaskManager: {
      __expo_module_name__: "ExpoTaskManager",
      EVENT_NAME,
      addListener(_event, listener) {
        execute = listener;
      },
      isTaskRegisteredAsync: async (name) => tasks.has(name),
      getTaskOptionsAsync: async (name) => tasks.get(name)?.options ?? null,
      unregisterTaskAsync: async (name) => unregister(name),
      notifyTaskFinishedAsync: async (_name, { result }) => onFinished(result),
    },
    ExpoLocation: {
      async startGeofencingAsync(name, options) {
        requirePermission();
        tasks.set(name, { name, kind: "geofence", options });
      },
      async stopGeofencingAsync(name) {
        if (Platform.OS === "android") requirePermission();
        unregister(name);
      },
    },
    ExpoBackgroundTask: {
      getStatusAsync: async () => AVAILABLE,
      async registerTaskAsync(name, options) {
        tasks.set(name, { name, kind: "periodic", options });
      },
    },
  };

  function registered(kind) {
    return [...tasks.values()].filter((task) => task.kind === kind);
  }

  return {
    modules,
    optionsOf: (kind) => registered(kind).map((task) => task.options),
    revokePermission() {
      hasPermission = false;
    },
    /** What is required after this loads afresh. Registered tasks stay, as they do on a phone. */
    startProcess() {
      jest.resetModules();
      jest.doMock("expo", () => ({
        ...jest.requireActual("expo"),
        isRunningInExpoGo: () => false,
        registerRootComponent: jest.fn(),
        requireNativeModule: (name) => modules[name],
      }));
    },
    /** Resolves with the task's result, once the app tells the system that it has finished. */
    run(kind, { data = {}, error = null } = {}) {
      const [{ name }] = registered(kind);
      return new Promise((resolve) => {
        onFinished = resolve;
        execute({ data, error, executionInfo: { eventId: "event", taskName: name } });
      });
    },
  };
}
