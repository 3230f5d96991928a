import { BackgroundTaskResult } from "expo-background-task";
import { GeofencingEventType, GeofencingRegionState } from "expo-location";
import { aTaskSystem } from "./task-system.ts";

const REGION = { identifier: "morning", state: GeofencingRegionState.Outside };
const EXIT = { data: { eventType: GeofencingEventType.Exit, region: REGION } };

// The real entry file runs, and no screen is ever mounted.
const mockServices = Symbol("services");
jest.mock("../../../../mobile/src/services.ts", () => ({ createServices: () => mockServices }));
jest.mock("../../../../mobile/src/root.tsx", () => ({ Root: () => null }));
jest.mock("../../../../mobile/src/device/native/native-device.ts", () => ({
  createNativeDevice: () => ({}),
}));
jest.mock("../../../../mobile/src/background.ts", () => ({
  onAreaExit: jest.fn(),
  onPeriodicWake: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test("the exit that started the app is handled as soon as the entry file has run", async () => {
  const system = await aWatchingSystem();
  const { onAreaExit } = startApp(system);

  await system.run("geofence", EXIT);

  expect(onAreaExit.mock.calls).toEqual([[mockServices, "morning"]]);
});

test("the exit's task lasts until the app has handled it", async () => {
  const system = await aWatchingSystem();
  const onHandled = jest.fn();
  startApp(system).onAreaExit.mockImplementation(() => aMoment().then(onHandled));

  await system.run("geofence", EXIT);

  expect(onHandled).toHaveBeenCalled();
});

test("starting asks the system for a wake every 15 minutes", async () => {
  const { system } = await aStartedPhone();

  expect(system.optionsOf("periodic")).toEqual([{ minimumInterval: 15 }]);
});

test("the wake that started the app is handled as soon as the entry file has run", async () => {
  const { system } = await aStartedPhone();
  const { onPeriodicWake } = startApp(system);

  expect(await system.run("periodic")).toBe(BackgroundTaskResult.Success);
  expect(onPeriodicWake.mock.calls).toEqual([[mockServices]]);
});

test("the periodic task lasts until the app has done its work", async () => {
  const { system, onPeriodicWake } = await aStartedPhone();
  const onDone = jest.fn();
  onPeriodicWake.mockImplementation(() => aMoment().then(onDone));

  await system.run("periodic");

  expect(onDone).toHaveBeenCalled();
});

test("a wake whose work fails is reported as failed", async () => {
  const { system, onPeriodicWake } = await aStartedPhone();
  jest.spyOn(console, "warn").mockImplementation(() => {});
  onPeriodicWake.mockRejectedValue(new Error("The phone is locked"));

  expect(await system.run("periodic")).toBe(BackgroundTaskResult.Failed);
});

test("when the system refuses the periodic task, the app starts with only a warning", async () => {
  const system = aTaskSystem();
  const refusal = new Error("Background tasks are restricted");
  jest.spyOn(system.modules.ExpoBackgroundTask, "registerTaskAsync").mockRejectedValue(refusal);
  jest.spyOn(console, "warn").mockImplementation(() => {});

  const { registerRootComponent } = await aStartedPhone(system);

  expect(registerRootComponent).toHaveBeenCalled();
  expect(console.warn.mock.calls).toEqual([[refusal]]);
});

function startApp(system) {
  system.startProcess();
  require("../../../../mobile/index.ts");
  const { registerRootComponent } = require("expo");
  return { ...require("../../../../mobile/src/background.ts"), registerRootComponent };
}

async function aStartedPhone(system = aTaskSystem()) {
  const app = startApp(system);
  await aMoment();
  return { system, ...app };
}

async function aWatchingSystem() {
  const system = aTaskSystem();
  await system.modules.ExpoLocation.startGeofencingAsync("area-exit", { regions: [REGION] });
  return system;
}

function aMoment() {
  return new Promise((resolve) => setTimeout(resolve));
}
