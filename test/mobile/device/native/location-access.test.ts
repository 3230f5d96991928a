import * as Location from "expo-location";
import { AppState, Linking, Platform } from "react-native";
import {
  checkAccess,
  openSettings,
  requestAccess,
} from "../../../../mobile/src/device/native/location-access.ts";

jest.mock("expo-location", () => ({
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
}));

const openAppPage = jest.spyOn(Linking, "openSettings");
const sendIntent = jest.spyOn(Linking, "sendIntent");

afterEach(() => jest.clearAllMocks());

test("precise location, allowed at all times, is ready", async () => {
  aPhone();

  expect(await checkAccess()).toBe("ready");
});

test.each(["never", "while in use"])("location allowed %s is denied", async (allowed) => {
  aPhone({ allowed });

  expect(await checkAccess()).toBe("denied");
});

test("approximate location is not ready, although it counts as granted", async () => {
  aPhone({ isPrecise: false });

  expect(await checkAccess()).toBe("approximate");
});

test("location that is switched off is told apart from a refusal", async () => {
  aPhone({ isOn: false });

  expect(await checkAccess()).toBe("location_off");
});

test("checking shows no prompt", async () => {
  const phone = aPhone({ allowed: "never" });

  await checkAccess();

  expect(phone.prompts).toEqual([]);
});

test("the foreground prompt comes before the background one", async () => {
  const phone = aPhone();

  await requestAccess();

  expect(phone.prompts).toEqual(["foreground", "background"]);
});

test("someone who refuses the first prompt gets no second", async () => {
  const phone = aPhone({ allowed: "never" });

  await requestAccess();

  expect(phone.prompts).toEqual(["foreground"]);
});

test("asking ends only when the prompt has closed, even if the library answers sooner", async () => {
  const phone = aPhone();
  const steps = [];
  phone.becomes("inactive");

  const asking = requestAccess().then(() => steps.push("ended"));
  await new Promise((resolve) => setTimeout(resolve));
  steps.push("closed");
  phone.becomes("active");
  await asking;

  expect(steps).toEqual(["closed", "ended"]);
});

test.each(["denied", "approximate"])("%s location is mended on the app's page", async (problem) => {
  await openSettings(problem);

  expect(openAppPage).toHaveBeenCalled();
});

if (Platform.OS === "ios") {
  test("on iOS, location that is off opens the app's page too", async () => {
    await openSettings("location_off");

    expect(openAppPage).toHaveBeenCalled();
  });
}

if (Platform.OS === "android") {
  test("on Android, location that is off opens the page with its switch", async () => {
    await openSettings("location_off");

    expect(sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");
  });
}

function aPhone({ allowed = "always", isPrecise = true, isOn = true } = {}) {
  const prompts = [];
  const listeners = new Set();
  const deniesAll = Platform.OS === "ios" && !isOn;
  const accuracy = Platform.select({
    ios: { ios: { accuracy: isPrecise ? "full" : "reduced" } },
    android: { android: { accuracy: isPrecise ? "fine" : "coarse" } },
  });
  const foreground = { granted: allowed !== "never" && !deniesAll, ...accuracy };
  const background = { granted: allowed === "always" && !deniesAll, ios: accuracy.ios };

  Location.hasServicesEnabledAsync.mockResolvedValue(isOn);
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => {
    prompts.push("foreground");
    return foreground;
  });
  Location.requestBackgroundPermissionsAsync.mockImplementation(async () => {
    prompts.push("background");
    return background;
  });
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return {
    prompts,
    becomes(state) {
      AppState.currentState = state;
      for (const listener of listeners) listener(state);
    },
  };
}
