import { BackgroundTaskResult } from "expo-background-task";
import { GeofencingEventType, GeofencingRegionState } from "expo-location";
import { aTaskSystem } from "./task-system.ts";

const REGION = { identifier: "morning", state: GeofencingRegionState.Outside };
const EXIT = { data: { eventType: GeofencingEventType.Exit, region: REGION } };

afterEach(() => jest.restoreAllMocks());

test("the exit that started the app is handed over, and its task lasts until it is handled", async () => {
  const system = aTaskSystem();
  await system.modules.ExpoLocation.startGeofencingAsync("area-exit", { regions: [REGION] });
  const handled = [];
  system.startProcess();
  const { defineAreaExitTask } = require("@staff-clock/mobile/device/native/geofence.ts");
  defineAreaExitTask((shiftId) => aMoment().then(() => handled.push(shiftId)));

  await system.run("geofence", EXIT);

  expect(handled).toEqual(["morning"]);
});

test("starting asks the system for a wake every 15 minutes", async () => {
  const system = await aPeriodicTask(jest.fn());

  expect(system.optionsOf("periodic")).toEqual([{ minimumInterval: 15 }]);
});

test("the periodic task lasts until the app has done its work", async () => {
  const onDone = jest.fn();
  const system = await aPeriodicTask(() => aMoment().then(onDone));

  expect(await system.run("periodic")).toBe(BackgroundTaskResult.Success);
  expect(onDone).toHaveBeenCalled();
});

test("a wake whose work fails is reported as failed", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const system = await aPeriodicTask(() => Promise.reject(new Error("The phone is locked")));

  expect(await system.run("periodic")).toBe(BackgroundTaskResult.Failed);
});

test("when the system refuses the periodic task, there is only a warning", async () => {
  const system = aTaskSystem();
  const refusal = new Error("Background tasks are restricted");
  jest.spyOn(system.modules.ExpoBackgroundTask, "registerTaskAsync").mockRejectedValue(refusal);
  jest.spyOn(console, "warn").mockImplementation(() => {});

  await aPeriodicTask(jest.fn(), system);

  expect(console.warn.mock.calls).toEqual([[refusal]]);
});

async function aPeriodicTask(onWake, system = aTaskSystem()) {
  system.startProcess();
  require("@staff-clock/mobile/device/native/periodic-task.ts").startPeriodicTask(onWake);
  await aMoment();
  return system;
}

function aMoment() {
  return new Promise((resolve) => setTimeout(resolve));
}
