import { STORE_SETTINGS } from "../../.ci/store-settings.ts";

afterEach(() => jest.restoreAllMocks());

function configure(settings) {
  jest.replaceProperty(process, "env", settings);
  jest.resetModules();
  return require("../../mobile/app.config.ts").default;
}

test.each(Object.keys(STORE_SETTINGS))("a store build with no %s stops, and names it", (name) => {
  expect(() => configure({ ...STORE_SETTINGS, [name]: undefined })).toThrow(name);
});

test("a store build refuses a server address that is not https", () => {
  expect(() => configure({ ...STORE_SETTINGS, SERVER_URL: "http://clock.example.com" })).toThrow(
    "https",
  );
});

test("an Android store build needs Firebase's file for push", () => {
  expect(() => configure({ ...STORE_SETTINGS, EAS_BUILD_PLATFORM: "android" })).toThrow(
    "GOOGLE_SERVICES_JSON",
  );
});

test("a development build takes a server on the local network", () => {
  const settings = { APP_VARIANT: "development", SERVER_URL: "http://laptop.local:3000" };

  expect(configure(settings).extra.serverUrl).toBe(settings.SERVER_URL);
});
