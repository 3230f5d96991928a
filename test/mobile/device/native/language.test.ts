import { getLocales } from "expo-localization";
import { readLanguageCode } from "../../../../mobile/src/device/native/language.ts";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

test("the phone's first language is given without its region", () => {
  getLocales.mockReturnValueOnce([{ languageTag: "en-IL" }, { languageTag: "he-IL" }]);

  expect(readLanguageCode()).toBe("en");
});

test("Hebrew is he, even where Android calls it iw", () => {
  getLocales.mockReturnValueOnce([{ languageTag: "he-IL", languageCode: "iw" }]);

  expect(readLanguageCode()).toBe("he");
});
