import { Refusal } from "@staff-clock/core/refusals";
import type { TFunction } from "i18next";

/** What to tell the user about a failed request. */
export function explain(t: TFunction, error: unknown): string {
  return error instanceof Refusal ? t(`refusals.${error.code}`) : t("common.unreachable");
}
