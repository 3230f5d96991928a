// Generates the iOS and Android projects in a scratch copy, and checks what they ask of a phone.
import plist from "@expo/plist";
import configPlugins from "expo/config-plugins";
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { STORE_SETTINGS } from "./store-settings.ts";

const ROOT = path.join(import.meta.dirname, "..");
const PROMPTS = [
  "NFCReaderUsageDescription",
  "NSLocationAlwaysAndWhenInUseUsageDescription",
  "NSLocationWhenInUseUsageDescription",
];
// expo-dev-client adds this one, and takes it out of a release build.
const DEV_CLIENT_PROMPT = "NSLocalNetworkUsageDescription";
const { Manifest } = configPlugins.AndroidConfig;

const scratch = mkdtempSync(path.join(tmpdir(), "staff-clock-prebuild-"));
process.on("exit", () => rmSync(scratch, { recursive: true }));
prebuild();

const entitlements = readPlist("ios/StaffClock/StaffClock.entitlements");
const info = readPlist("ios/StaffClock/Info.plist");
const android = await Manifest.readAndroidManifestAsync(
  path.join(scratch, "android/app/src/main/AndroidManifest.xml"),
);
const application = Manifest.getMainApplicationOrThrow(android).$;

await test("iOS reads tags without the NDEF entitlement, which the App Store refuses", () => {
  assert.deepEqual(entitlements["com.apple.developer.nfc.readersession.formats"], ["TAG"]);
});

await test("iOS selects the application that NTAG 424 tags need", () => {
  const identifiers = info["com.apple.developer.nfc.readersession.iso7816.select-identifiers"];
  assert.deepEqual(identifiers, ["D2760000850101"]);
});

await test("iOS may receive push notifications", () => {
  assert.ok(entitlements["aps-environment"]);
});

await test("iOS runs background tasks, but has no background location mode", () => {
  assert.deepEqual(info.UIBackgroundModes, ["fetch", "processing"]);
});

await test("iOS permits the periodic task", () => {
  const identifiers = info.BGTaskSchedulerPermittedIdentifiers;
  assert.deepEqual(identifiers, ["com.expo.modules.backgroundtask.processing"]);
});

await test("iOS asks only for NFC and location", () => {
  const prompts = Object.keys(info).filter((key) => key.includes("UsageDescription"));
  assert.deepEqual(new Set(prompts), new Set([...PROMPTS, DEV_CLIENT_PROMPT]));
});

await test("iOS has each permission prompt in Hebrew", () => {
  const strings = readGenerated("ios/StaffClock/Supporting/he.lproj/InfoPlist.strings");
  for (const prompt of PROMPTS) assert.match(strings, new RegExp(`${prompt}"? = "[א-ת]`));
});

await test("iOS follows the phone's light or dark mode", () => {
  assert.equal(info.UIUserInterfaceStyle, "Automatic");
});

await test("Android asks for NFC and location, and for no storage, overlay or foreground service", () => {
  const permissions = (android.manifest["uses-permission"] ?? [])
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]);
  assert.deepEqual(permissions.toSorted(), [
    "android.permission.ACCESS_BACKGROUND_LOCATION",
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.INTERNET",
    "android.permission.NFC",
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.VIBRATE",
  ]);
});

await test("Android keeps the app's data out of backups", () => {
  assert.equal(application["android:allowBackup"], "false");
});

await test("Android lets views run right to left", () => {
  assert.equal(application["android:supportsRtl"], "true");
});

await test("Android has the Google Maps key", () => {
  const key = Manifest.getMainApplicationMetaDataValue(android, "com.google.android.geo.API_KEY");
  assert.equal(key, STORE_SETTINGS.GOOGLE_MAPS_ANDROID_KEY);
});

function prebuild(): void {
  cpSync(path.join(ROOT, "mobile"), scratch, {
    recursive: true,
    filter: (source) => !["node_modules", "ios", "android"].includes(path.basename(source)),
  });
  symlinkSync(path.join(ROOT, "node_modules"), path.join(scratch, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: scratch,
    env: { ...process.env, ...STORE_SETTINGS },
    stdio: "inherit",
  });
}

function readPlist(file: string): Record<string, unknown> {
  return plist.default.parse(readGenerated(file));
}

function readGenerated(file: string): string {
  return readFileSync(path.join(scratch, file), "utf8");
}
