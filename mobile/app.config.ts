import type { ExpoConfig } from "expo/config";
import * as z from "zod";

const developmentSchema = z.object({
  SERVER_URL: z.url({ protocol: /^https?$/ }).optional(),
  APP_ID: z.string().default("com.example.staffclock"),
  EAS_PROJECT_ID: z.string().optional(),
  GOOGLE_MAPS_ANDROID_KEY: z.string().optional(),
  GOOGLE_SERVICES_JSON: z.string().optional(),
});

const needed = z.string("A store build needs this. Otherwise set APP_VARIANT=development.").min(1);
const storeSchema = developmentSchema.extend({
  SERVER_URL: needed.pipe(z.url({ protocol: /^https$/, error: "A store build needs https." })),
  APP_ID: needed,
  EAS_PROJECT_ID: needed,
  // Android's map crashes without it.
  GOOGLE_MAPS_ANDROID_KEY: needed,
  // The path of a secret file, which exists only on the machine that builds for Android.
  GOOGLE_SERVICES_JSON: process.env.EAS_BUILD_PLATFORM === "android" ? needed : needed.optional(),
});

const schema = process.env.APP_VARIANT === "development" ? developmentSchema : storeSchema;
const { data: settings, error } = schema.safeParse(process.env);
if (error) throw new Error(z.prettifyError(error));

// As in src/ui/theme.ts, which only React Native can load.
const GREEN = "#1B5E43";
const PAPER = "#F6F1E7";
const DARK_PAPER = "#171512";

// Unless it selects this application, an iPhone reads NTAG 424 tags as empty.
const NDEF_APPLICATION_ID = "D2760000850101";

const ENGLISH_PROMPTS = {
  NFCReaderUsageDescription: "Reads your workplace's tag to clock you in and out.",
  NSLocationWhenInUseUsageDescription:
    "Places a new workplace on the map, and checks whether you left it during an open shift.",
  NSLocationAlwaysAndWhenInUseUsageDescription:
    "Reminds you, and alerts your manager, if you leave work without clocking out, even with the app closed. Used only during an open shift. No route is recorded.",
};

const HEBREW_PROMPTS: typeof ENGLISH_PROMPTS = {
  NFCReaderUsageDescription: "קריאת התג של מקום העבודה לרישום כניסה ויציאה.",
  NSLocationWhenInUseUsageDescription:
    "המיקום משמש לסימון מקום עבודה חדש במפה, ולזיהוי יציאה מהאזור בזמן משמרת פתוחה.",
  NSLocationAlwaysAndWhenInUseUsageDescription:
    "המיקום משמש לשליחת תזכורת לך והתראה להנהלה אם יצאת מהעבודה בלי לרשום יציאה, גם כשהאפליקציה סגורה. הבדיקה פועלת רק בזמן משמרת פתוחה, ושום מסלול לא נשמר.",
};

const config: ExpoConfig = {
  name: "Staff Clock",
  slug: "staff-clock",
  scheme: "staffclock",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: {
    en: localeOf("Staff Clock", ENGLISH_PROMPTS),
    he: localeOf("שעון נוכחות", HEBREW_PROMPTS),
  },
  extra: { serverUrl: settings.SERVER_URL, eas: { projectId: settings.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: settings.APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: settings.APP_ID,
    googleServicesFile: settings.GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: GREEN,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-background-task",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: GREEN }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 180,
        backgroundColor: PAPER,
        dark: { image: "./assets/splash-dark.png", backgroundColor: DARK_PAPER },
      },
    ],
    // Android's views ignore a right-to-left `direction` style unless supportsRTL is on.
    ["expo-localization", { supportsRTL: true, supportedLocales: ["en", "he"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-maps", { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: ENGLISH_PROMPTS.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          ENGLISH_PROMPTS.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isAndroidBackgroundLocationEnabled: true,
        // The system watches a geofence itself. These two are for apps that follow a route.
        isAndroidForegroundServiceEnabled: false,
        isIosBackgroundLocationEnabled: false,
      },
    ],
    [
      "react-native-nfc-manager",
      {
        nfcPermission: ENGLISH_PROMPTS.NFCReaderUsageDescription,
        selectIdentifiers: [NDEF_APPLICATION_ID],
        // The App Store refuses an upload that has it.
        includeNdefEntitlement: false,
      },
    ],
  ],
};

export default config;

function localeOf(name: string, prompts: typeof ENGLISH_PROMPTS): Record<string, object> {
  return { ios: { ...prompts, CFBundleDisplayName: name }, android: { app_name: name } };
}
