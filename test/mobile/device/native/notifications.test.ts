import { EventEmitter } from "expo";
import Constants from "expo-constants";
import { Linking, Platform } from "react-native";

const NAMES = { changes: "Changes", reminders: "Reminders" };
const DATA = { kind: "shift_changed" };
const OTHER_DATA = { kind: "request_answered" };
const REMINDER = { title: "Still clocked in", body: "Did you forget to clock out?", data: DATA };
const PUSH_TOKEN = "ExponentPushToken[abc]";

// Only the native half is replaced, so the library's own JavaScript runs. It looks for the native
// half as it loads.
const mockNative = {
  ExpoApplication: { applicationId: "com.example.staffclock" },
  ExpoNotificationsEmitter: new EventEmitter(),
  ExpoNotificationsHandlerModule: new EventEmitter(),
  ExpoNotificationChannelManager: {},
  ExpoNotificationPermissionsModule: {},
  ExpoNotificationScheduler: {},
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

test("notifications are allowed once permission is granted", async () => {
  const app = aPhone({ permission: { status: "granted", granted: true } }).startApp();
  await app.setUp(NAMES);

  expect(await app.isAllowed()).toBe(true);
});

test.each(["denied", "undetermined"])("a permission that is %s allows none", async (status) => {
  const app = aPhone({ permission: { status, granted: false } }).startApp();

  expect(await app.isAllowed()).toBe(false);
});

test("checking whether they are allowed shows no prompt", async () => {
  const phone = aPhone({ permission: { status: "undetermined", granted: false } });

  await phone.startApp().isAllowed();

  expect(phone.steps).toEqual([]);
});

test("the settings open at the app's own page", async () => {
  const openAppPage = jest.spyOn(Linking, "openSettings");

  await aPhone().startApp().openSettings();

  expect(openAppPage).toHaveBeenCalled();
});

test("a reminder has its text, its data and a sound", async () => {
  const phone = aPhone();

  await phone.startApp().remind(REMINDER);

  expect(phone.scheduled).toMatchObject([{ content: { ...REMINDER, sound: true } }]);
});

test("a reminder shows at once, and on Android's reminders channel", async () => {
  const phone = aPhone();

  await phone.startApp().remind(REMINDER);

  expect(phone.scheduled[0].trigger).toEqual(
    Platform.select({ ios: null, android: { type: "channel", channelId: "reminders" } }),
  );
});

test("a reminder needs no network", async () => {
  await aPhone().startApp().remind(REMINDER);

  expect(fetch).not.toHaveBeenCalled();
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

    test("notifications that are switched off are not allowed, even with permission", async () => {
      const app = aPhone({ permission: { status: "denied", granted: true } }).startApp();

      expect(await app.isAllowed()).toBe(false);
    });

    test("switching off only the reminders channel counts as not allowed", async () => {
      const phone = aPhone();
      phone.channels.reminders = { importance: AndroidImportance.NONE };

      expect(await phone.startApp().isAllowed()).toBe(false);
    });

    test("a channel that does not exist yet is no obstacle, since the library has a fallback", async () => {
      expect(await aPhone().startApp().isAllowed()).toBe(true);
    });

    test("someone who refused is not asked again at the next start", async () => {
      const phone = aPhone();
      await phone.startApp().setUp(NAMES);

      await phone.startApp().setUp(NAMES);

      expect(phone.steps.filter((step) => step === "ask")).toHaveLength(1);
    });
  });
}

function aPhone({ projectId = "project", permission = { status: "granted", granted: true } } = {}) {
  const { ExpoNotificationsEmitter: emitter, ExpoNotificationsHandlerModule: handler } = mockNative;
  const disk = new Map();
  const storage = {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
  };
  const steps = [];
  const channels = {};
  const scheduled = [];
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
  mockNative.ExpoNotificationPermissionsModule.getPermissionsAsync = async () => permission;
  mockNative.ExpoNotificationChannelManager.getNotificationChannelAsync = async (id) =>
    channels[id] ?? null;
  mockNative.ExpoNotificationScheduler.scheduleNotificationAsync = async (id, content, trigger) => {
    scheduled.push({ content, trigger });
    return id;
  };

  function announceLastTap() {
    emitter.emit("onDidReceiveNotificationResponse", lastTap);
  }

  return {
    steps,
    channels,
    scheduled,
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
