import { Accuracy, getCurrentPositionAsync } from "expo-location";
import { Platform } from "react-native";
import { isOutside } from "../../../../mobile/src/device/native/is-outside.ts";
import { aClock, at } from "../../../support/clock.ts";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getCurrentPositionAsync: jest.fn(),
}));

const NOW = at("08:00");
const AREA = { shiftId: "shift", lat: 32.08, lng: 34.78, radiusM: 150 };
const NORTH_140_M = { latitude: 32.08126, longitude: 34.78 };
const NORTH_160_M = { latitude: 32.08144, longitude: 34.78 };
const WEST_140_M = { latitude: 32.08, longitude: 34.77851 };
const WEST_160_M = { latitude: 32.08, longitude: 34.7783 };

test.each([NORTH_160_M, WEST_160_M])(
  "a fix just beyond the circle is outside: %j",
  async (point) => {
    expect(await judgeFix(point)).toBe(true);
  },
);

test.each([NORTH_140_M, WEST_140_M])("a fix just within the circle is not: %j", async (point) => {
  expect(await judgeFix(point)).toBe(false);
});

test("a fix whose error reaches into the circle is not surely outside", async () => {
  expect(await judgeFix(NORTH_160_M, { accuracy: 20 })).toBe(false);
});

test.each([null, 0, -1])("a fix with the unknown accuracy %s proves nothing", async (accuracy) => {
  expect(await judgeFix(NORTH_160_M, { accuracy })).toBe(false);
});

test("a cached fix from the way to work proves nothing", async () => {
  expect(await judgeFix(NORTH_160_M, { takenAt: at("07:59") })).toBe(false);
});

test("a fix that fails proves nothing", async () => {
  getCurrentPositionAsync.mockRejectedValueOnce(new Error("Location services are disabled"));

  expect(await isOutside(AREA, aClock())).toBe(false);
});

test("a fix that has not come in 5 seconds is given up", async () => {
  const clock = aClock();
  getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));

  const answer = isOutside(AREA, clock);
  clock.advance(5_000);

  expect(await answer).toBe(false);
});

test("the fix is a quick one on iOS, and may use GPS on Android", async () => {
  await judgeFix(NORTH_160_M);

  const [{ accuracy }] = getCurrentPositionAsync.mock.lastCall;
  expect(accuracy).toBe(Platform.select({ ios: Accuracy.Balanced, android: Accuracy.High }));
});

test("the fix opens no dialog, since there may be no screen", async () => {
  await judgeFix(NORTH_160_M);

  const [{ mayShowUserSettingsDialog }] = getCurrentPositionAsync.mock.lastCall;
  expect(mayShowUserSettingsDialog).toBe(false);
});

function judgeFix(point, { accuracy = 5, takenAt = NOW } = {}) {
  getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { ...point, accuracy },
    timestamp: takenAt.getTime(),
  });
  return isOutside(AREA, aClock(NOW));
}
