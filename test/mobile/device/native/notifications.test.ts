import { EventEmitter } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

const NAMES = { changes: "Changes", reminders: "Reminders" };
const DATA = { kind: "shift_changed" };
const OTHER_DATA = { kind: "request_answered" };
const PUSH_TOKEN = "ExponentPushToken[abc]";

// Only the native half is replaced, so the library's own JavaScript runs. It looks for the native
// half as it loads.
const mockNative = {
  ExpoApplication: { applicationId: "com.example.staffclock" },
  ExpoNotificationsEmitter: new EventEmitter(),
  ExpoNotificationsHandlerModule: new EventEmitter(),
  ExpoNotificationChannelManager: {},
  ExpoNotificationPermissionsModule: {},
  ExpoPushTokenManager: { addListener() {}, getDevicePushTokenAsync: async () => "device-token" },
  NotificationsServerRegistrationModule: {
    getInstallationIdAsync: async () => "installation",
    getRegistrationInfoAsync: async () => null,
    setRegistrationInfoAsync: async () => {},
  },
};
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
  requireNativeModule: (name) => mockNative[name] ?? {},
}));
jest.mock("expo-constants", () => ({ expoConfig: null }));
const { AndroidImportance } = require("expo-notifications");
const { createNotifications } = require("../../../../mobile/src/device/native/notifications.ts");

afterEach(() => jest.restoreAllMocks());

test("setting up asks for permission", async () => {
  const phone = aPhone();

  await phone.startApp().setUp(NAMES);

  expect(phone.steps).toContain("ask");
});

test("the push token is Expo's, for the project in the app config", async () => {
  const token = await aPhone({ projectId: "our-project" }).startApp().getPushToken();

  const [, { body }] = fetch.mock.lastCall;
  expect(token).toBe(PUSH_TOKEN);
  expect(JSON.parse(body)).toMatchObject({ projectId: "our-project" });
});

test("a build with no project id gets no push token", async () => {
  const app = aPhone({ projectId: null }).startApp();

  await expect(app.getPushToken()).rejects.toThrow("projectId");
});

test("a phone with no network gets no push token", async () => {
  const app = aPhone().startApp();
  fetch.mockRejectedValue(new TypeError("Network request failed"));

  await expect(app.getPushToken()).rejects.toThrow("Network request failed");
});

test("a push shows, with its sound, while the app is in front", async () => {
  const phone = aPhone();
  phone.startApp();

  expect(await phone.receive(aNotification(DATA))).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test("a push is reported until the listener is cancelled", async () => {
  const phone = aPhone();
  const listener = jest.fn();
  const cancel = phone.startApp().onReceive(listener);

  await phone.receive(aNotification(DATA));
  cancel();
  await phone.receive(aNotification(OTHER_DATA));

  expect(listener).toHaveBeenCalledTimes(1);
});

test("a tap gives the notification's data", () => {
  const phone = aPhone();
  const { taps } = listenForTaps(phone.startApp());

  phone.tap(aNotification(DATA));

  expect(taps).toEqual([DATA]);
});

test("the tap that started the app goes to the first listener", () => {
  const phone = aPhone();
  phone.tap(aNotification(DATA));

  expect(listenForTaps(phone.startApp()).taps).toEqual([DATA]);
});

test("the tap that started the app counts once when its event arrives late", () => {
  const phone = aPhone();
  phone.tap(aNotification(DATA));
  const { taps } = listenForTaps(phone.startApp());

  phone.announceLastTap();

  expect(taps).toEqual([DATA]);
});

test("a delivered tap is not repeated to the next listener", () => {
  const phone = aPhone();
  phone.tap(aNotification(DATA));
  const app = phone.startApp();
  listenForTaps(app).cancel();

  expect(listenForTaps(app).taps).toEqual([]);
});

test("taps that come between listeners wait in order for the next one", () => {
  const phone = aPhone();
  const app = phone.startApp();
  listenForTaps(app).cancel();

  phone.tap(aNotification(DATA));
  phone.tap(aNotification(OTHER_DATA));

  expect(listenForTaps(app).taps).toEqual([DATA, OTHER_DATA]);
});

test("a later notification that reuses an identifier is a new tap", () => {
  const phone = aPhone();
  const { taps } = listenForTaps(phone.startApp());

  phone.tap(aNotification(DATA, { identifier: "reminder", date: 1 }));
  phone.tap(aNotification(DATA, { identifier: "reminder", date: 2 }));

  expect(taps).toEqual([DATA, DATA]);
});

if (Platform.OS === "android") {
  describe("on Android", () => {
    test("the channels exist before the prompt", async () => {
      const phone = aPhone();

      await phone.startApp().setUp(NAMES);

      expect(phone.steps).toEqual(["channel", "channel", "ask"]);
    });

    test("both channels show a banner and vibrate", async () => {
      const phone = aPhone();

      await phone.startApp().setUp(NAMES);

      const urgent = { importance: AndroidImportance.HIGH, enableVibrate: true };
      expect(phone.channels).toEqual({
        changes: { name: "Changes", ...urgent },
        reminders: { name: "Reminders", ...urgent },
      });
    });

    test("setting up again renames the channels", async () => {
      const phone = aPhone();
      const app = phone.startApp();
      await app.setUp(NAMES);

      await app.setUp({ changes: "שינויים", reminders: "תזכורות" });

      expect(phone.channels.changes.name).toBe("שינויים");
    });

    test("someone who refused is not asked again at the next start", async () => {
      const phone = aPhone();
      await phone.startApp().setUp(NAMES);

      await phone.startApp().setUp(NAMES);

      expect(phone.steps.filter((step) => step === "ask")).toHaveLength(1);
    });
  });
}

function aPhone({ projectId = "project" } = {}) {
  const { ExpoNotificationsEmitter: emitter, ExpoNotificationsHandlerModule: handler } = mockNative;
  const disk = new Map();
  const storage = {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
  };
  const steps = [];
  const channels = {};
  let lastTap = null;

  Constants.expoConfig = { extra: { eas: { projectId } } };
  jest
    .spyOn(globalThis, "fetch")
    .mockResolvedValue({ ok: true, json: async () => ({ data: { expoPushToken: PUSH_TOKEN } }) });
  emitter.removeAllListeners("onDidReceiveNotificationResponse");
  emitter.getLastNotificationResponse = () => lastTap;
  mockNative.ExpoNotificationChannelManager.setNotificationChannelAsync = async (id, channel) => {
    steps.push("channel");
    channels[id] = channel;
  };
  mockNative.ExpoNotificationPermissionsModule.requestPermissionsAsync = async () => {
    steps.push("ask");
    return { status: "denied", granted: false, canAskAgain: Platform.OS === "android" };
  };

  function announceLastTap() {
    emitter.emit("onDidReceiveNotificationResponse", lastTap);
  }

  return {
    steps,
    channels,
    announceLastTap,
    startApp: () => createNotifications(storage),
    tap(notification) {
      lastTap = { notification };
      announceLastTap();
    },
    /** Resolves with how the app asked the system to show it. */
    receive(notification) {
      return new Promise((resolve) => {
        handler.handleNotificationAsync = async (_id, behavior) => resolve(behavior);
        emitter.emit("onDidReceiveNotification", notification);
        handler.emit("onHandleNotification", { id: notification.request.identifier, notification });
      });
    },
  };
}

function aNotification(data, { identifier = data.kind, date = 0 } = {}) {
  const content = Platform.select({ ios: { data }, android: { dataString: JSON.stringify(data) } });
  return { date, request: { identifier, content } };
}

function listenForTaps(app) {
  const taps = [];
  return { taps, cancel: app.onTap((data) => taps.push(data)) };
}
