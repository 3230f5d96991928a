import { Refusal } from "@staff-clock/core/refusals";
import { use } from "react";
import { useTranslation } from "react-i18next";
import { MembershipContext } from "../features/workplace/membership.ts";
import { createFormat } from "./format.ts";

/** What to tell the user about a failed request. */
export function useExplain(): (error: unknown) => string {
  const { t } = useTranslation();
  const zone = use(MembershipContext)?.workplace.timezone;

  return (error) => {
    if (!(error instanceof Refusal)) return t("common.unreachable");

    const { otherShift, decidedBy } = error.details;
    if (decidedBy) return t("approvals.decidedBy", { name: decidedBy });
    if (!otherShift || !zone) return t(`refusals.${error.code}`);
    return t("times.overlaps", {
      shift: createFormat(t, zone).shift(otherShift.startAt, otherShift.endAt),
    });
  };
}
