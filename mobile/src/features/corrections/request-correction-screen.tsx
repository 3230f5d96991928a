import { requestsApi, timesIfApproved } from "@staff-clock/core/api/requests";
import { shiftsApi, type ShiftDetail } from "@staff-clock/core/api/shifts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordScreen } from "../forms/record-screen.tsx";
import { TimesForm } from "../forms/times-form.tsx";
import { changedTimes, OPTIONAL_TIME, type PickedTimes } from "../forms/times-schema.ts";

export function RequestCorrectionScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t("corrections.request")} read={shiftsApi.get}>
      {(shift) => (
        <TimesForm
          times={timesAskedSoFar(shift)}
          end={OPTIONAL_TIME}
          reasons="request"
          submitLabel={t("corrections.send")}
          send={(api, typed) => {
            const body = { ...changedTimes(typed, timesAskedSoFar(shift)), reason: typed.reason };
            return api.call(requestsApi.requestCorrection, { params: { id: shift.id }, body });
          }}
        />
      )}
    </RecordScreen>
  );
}

function timesAskedSoFar(shift: ShiftDetail): PickedTimes {
  const pending = shift.requests.find(({ state }) => state === "pending");
  return pending ? timesIfApproved(pending) : shift;
}
