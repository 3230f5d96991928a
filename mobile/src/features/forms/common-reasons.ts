import type { TFunction } from "i18next";

export function commonReasons(
  t: TFunction,
  list: "edit" | "void" | "reject" | "request",
): string[] {
  return t(`reasons.${list}`).split(";");
}
