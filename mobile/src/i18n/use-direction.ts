import { useTranslation } from "react-i18next";
import { languageOf } from "./i18n.ts";

export function useDirection(): "rtl" | "ltr" {
  const { i18n } = useTranslation();
  return languageOf(i18n) === "he" ? "rtl" : "ltr";
}
