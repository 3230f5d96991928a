import { GeofencingEventType, GeofencingRegionState } from "expo-location";
import { Platform } from "react-native";
import { aClock } from "../../../support/clock.ts";
import { aTaskSystem } from "./task-system.ts";

const { Enter, Exit } = GeofencingEventType;
const { Inside, Outside, Unknown } = GeofencingRegionState;
const AREA = { shiftId: "morning", lat: 32.08, lng: 34.78, radiusM: 150 };

afterEach(() => jest.restoreAllMocks());

test("the area is one exit-only region, named after its shift", async () => {
  const { system } = await aWatchingPhone();

  const region = { identifier: "morning", latitude: 32.08, longitude: 34.78, radius: 150 };
  expect(system.optionsOf("geofence")).toEqual([
    { regions: [{ ...region, notifyOnEnter: false, notifyOnExit: true }] },
  ]);
});

test("watching another shift replaces the first", async () => {
  const { system, geofence } = await aWatchingPhone();

  await geofence.watch({ ...AREA, shiftId: "evening" });

  expect(system.optionsOf("geofence")).toMatchObject([{ regions: [{ identifier: "evening" }] }]);
});

test("the watched shift is still known after a restart", async () => {
  const { system } = await aWatchingPhone();

  expect(await startApp(system).geofence.watchedShiftId()).toBe("morning");
});

test("after stopping, no shift is watched", async () => {
  const { geofence } = await aWatchingPhone();

  await geofence.stop();

  expect(await geofence.watchedShiftId()).toBeNull();
});

test("stopping with nothing watched is no error", async () => {
  await expect(startApp(aTaskSystem()).geofence.stop()).resolves.toBeUndefined();
});

test("watching can be stopped after permission is revoked", async () => {
  const { system, geofence } = await aWatchingPhone();
  system.revokePermission();

  await geofence.stop();

  expect(system.optionsOf("geofence")).toEqual([]);
});

test("a late exit names its own shift, not the one now watched", async () => {
  const { system, geofence, onExit } = await aWatchingPhone();
  await geofence.watch({ ...AREA, shiftId: "evening" });

  await system.run("geofence", anEvent(Exit, Outside));

  expect(onExit.mock.calls).toEqual([["morning"]]);
});

test("the entry that iOS reports on registering is no exit", async () => {
  const { system, onExit } = await aWatchingPhone();

  await system.run("geofence", anEvent(Enter, Inside));

  expect(onExit).not.toHaveBeenCalled();
});

test("an unknown state is no exit, although iOS calls it one", async () => {
  const { system, onExit } = await aWatchingPhone();

  await system.run("geofence", anEvent(Exit, Unknown));

  expect(onExit).not.toHaveBeenCalled();
});

test("an error is no exit", async () => {
  const { system, onExit } = await aWatchingPhone();

  await system.run("geofence", { error: { message: "Unknown geofencing error." } });

  expect(onExit).not.toHaveBeenCalled();
});

test("an exit that the app fails to handle leaves the shift watched", async () => {
  const { system, geofence, onExit } = await aWatchingPhone();
  jest.spyOn(console, "error").mockImplementation(() => {});
  onExit.mockRejectedValue(new Error("The disk is full"));

  await system.run("geofence", anEvent(Exit, Outside));

  expect(await geofence.watchedShiftId()).toBe("morning");
});

if (Platform.OS === "android") {
  test("on Android, a region that the system has dropped no longer counts as watched", async () => {
    const { system, geofence } = await aWatchingPhone();

    await system.run("geofence", { error: { message: "Geofencing not available." } });

    expect(await geofence.watchedShiftId()).toBeNull();
  });
}

if (Platform.OS === "ios") {
  test("on iOS, the region outlasts an error", async () => {
    const { system, geofence } = await aWatchingPhone();

    await system.run("geofence", { error: { code: 0, message: "kCLErrorDomain" } });

    expect(await geofence.watchedShiftId()).toBe("morning");
  });
}

function startApp(system) {
  system.startProcess();
  const adapter = require("../../../../mobile/src/device/native/geofence.ts");
  const onExit = jest.fn();
  adapter.defineAreaExitTask(onExit);
  return { geofence: adapter.createGeofence(aClock()), onExit };
}

async function aWatchingPhone() {
  const system = aTaskSystem();
  const app = startApp(system);
  await app.geofence.watch(AREA);
  return { system, ...app };
}

function anEvent(eventType, state) {
  return { data: { eventType, region: { identifier: AREA.shiftId, state } } };
}
