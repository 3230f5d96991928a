import { impactAsync, notificationAsync } from "expo-haptics";
import { haptics } from "../../../../mobile/src/device/native/haptics.ts";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

test("each of the four outcomes has a pattern of its own", () => {
  expect(new Set(playAll()).size).toBe(4);
});

test("no outcome uses the warning pattern, which on Android feels like success", () => {
  expect(playAll()).not.toContain("warning");
});

function playAll() {
  const played = [];
  impactAsync.mockImplementation(async (pattern) => played.push(pattern));
  notificationAsync.mockImplementation(async (pattern) => played.push(pattern));
  for (const haptic of ["clocked_in", "clocked_out", "saved", "refused"]) haptics.play(haptic);
  return played;
}
