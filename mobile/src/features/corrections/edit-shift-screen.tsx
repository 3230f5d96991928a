import { shiftsApi, type Shift } from "@staff-clock/core/api/shifts";
import { isDoubtful } from "@staff-clock/core/scan-table";
import { dropSeconds } from "@staff-clock/core/time";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../services-context.ts";
import { RecordScreen } from "../forms/record-screen.tsx";
import { TimesForm } from "../forms/times-form.tsx";
import { changedTimes, OPTIONAL_TIME, REQUIRED_TIME } from "../forms/times-schema.ts";

/** With `?close=yes`, the same edit is set up for giving the shift its end. */
export function EditShiftScreen(): ReactNode {
  const { t } = useTranslation();
  const { lastKnown } = useServices();
  const isClosing = useLocalSearchParams().close === "yes";
  return (
    <RecordScreen
      title={isClosing ? t("corrections.close") : t("corrections.edit")}
      read={shiftsApi.get}
    >
      {(shift) => (
        <TimesForm
          times={isClosing ? { ...shift, endAt: likelyEnd(shift, lastKnown.now()) } : shift}
          end={isClosing ? REQUIRED_TIME : OPTIONAL_TIME}
          suggestedEnd={shift.claimedEndAt ?? shift.leftAreaAt}
          mayLeaveOpen={
            !isClosing && shift.status !== "pending_exit" && !isDoubtful(shift, lastKnown.now())
          }
          reasons="edit"
          submitLabel={t("corrections.save")}
          send={(api, typed) => {
            const body = { ...changedTimes(typed, shift), reason: typed.reason };
            return api.call(shiftsApi.edit, { params: { id: shift.id }, body });
          }}
        />
      )}
    </RecordScreen>
  );
}

/** "Now" suits someone who is leaving. For a forgotten shift it would invent hours. */
function likelyEnd(shift: Shift, now: Date): Date | null {
  const isBeingWorked = shift.status === "open" && !shift.leftAreaAt && !isDoubtful(shift, now);
  return isBeingWorked ? dropSeconds(now) : shift.endAt;
}
