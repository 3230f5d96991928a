import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { Platform } from "react-native";
import { createLocation } from "../../../../mobile/src/device/native/location.ts";
import { aClock } from "../../../support/clock.ts";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const PRECISE = Platform.select({
  ios: { granted: true, ios: { accuracy: "full" } },
  android: { granted: true, android: { accuracy: "fine" } },
});
const APPROXIMATE = Platform.select({
  ios: { granted: true, ios: { accuracy: "reduced" } },
  android: { granted: true, android: { accuracy: "coarse" } },
});

test("with precise location allowed, an accurate fix gives the point", async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce(PRECISE);
  getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 32.08, longitude: 34.78 } });

  expect(await createLocation(aClock()).findCurrentPoint()).toEqual({ lat: 32.08, lng: 34.78 });
  expect(getCurrentPositionAsync).toHaveBeenLastCalledWith({ accuracy: Accuracy.High });
});

test("a refused permission is reported as denied", async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await createLocation(aClock()).findCurrentPoint()).toBe("denied");
});

test("approximate location gives no point, although it counts as granted", async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce(APPROXIMATE);

  expect(await createLocation(aClock()).findCurrentPoint()).toBe("approximate");
});

test("with location services off, the point is unavailable", async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce(PRECISE);
  getCurrentPositionAsync.mockRejectedValueOnce(new Error("Location services are disabled"));

  expect(await createLocation(aClock()).findCurrentPoint()).toBe("unavailable");
});

test("a fix that has not come in 15 seconds is given up", async () => {
  const clock = aClock();
  requestForegroundPermissionsAsync.mockResolvedValueOnce(PRECISE);
  getCurrentPositionAsync.mockImplementationOnce(() => new Promise(() => clock.advance(15_000)));

  expect(await createLocation(clock).findCurrentPoint()).toBe("unavailable");
});
