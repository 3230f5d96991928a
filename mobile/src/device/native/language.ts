import { getLocales } from "expo-localization";

export function readLanguageCode(): string {
  const [{ languageTag }] = getLocales();
  // Android's languageCode can be Hebrew's old code, "iw". Its tag always has "he".
  return languageTag.replace(/-.*/, "");
}
