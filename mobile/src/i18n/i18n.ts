// Hermes has no Intl.PluralRules, and without it i18next loses Hebrew's dual form.
import "intl-pluralrules";
import { isolateName, type Language } from "@staff-clock/core/language";
import { createInstance, type i18n as I18n } from "i18next";
import { en } from "./en.ts";
import { he } from "./he.ts";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Android still reports Hebrew by its old code.
const HEBREW_CODES = ["he", "iw"];

export function createI18n(phoneLanguage: string): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: HEBREW_CODES.includes(phoneLanguage) ? "he" : "en",
    resources: { en: { translation: en }, he: { translation: he } },
    initAsync: false,
    // Texts are drawn as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  // Texts write {{name, isolated}} for anything that a user typed.
  i18n.services.formatter?.add("isolated", isolateName);
  return i18n;
}

export function languageOf(i18n: I18n): Language {
  return i18n.language === "he" ? "he" : "en";
}
