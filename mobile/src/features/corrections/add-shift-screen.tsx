import { membersApi } from "@staff-clock/core/api/members";
import { shiftsApi } from "@staff-clock/core/api/shifts";
import { dropSeconds } from "@staff-clock/core/time";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../services-context.ts";
import { RecordScreen } from "../forms/record-screen.tsx";
import { TimesForm } from "../forms/times-form.tsx";
import { OPTIONAL_TIME, REQUIRED_TIME } from "../forms/times-schema.ts";

/** With `?open=yes`, it clocks the person in: a shift from now, with no end. */
export function AddShiftScreen(): ReactNode {
  const { t } = useTranslation();
  const { lastKnown } = useServices();
  const isClockIn = useLocalSearchParams().open === "yes";
  return (
    <RecordScreen
      title={isClockIn ? t("corrections.clockIn") : t("corrections.add")}
      read={membersApi.get}
    >
      {({ id }) => (
        <TimesForm
          times={{ startAt: isClockIn ? dropSeconds(lastKnown.now()) : null, endAt: null }}
          only={isClockIn ? "start" : undefined}
          end={isClockIn ? OPTIONAL_TIME : REQUIRED_TIME}
          reasons="edit"
          submitLabel={t("corrections.save")}
          send={(api, body) => api.call(shiftsApi.add, { params: { id }, body })}
        />
      )}
    </RecordScreen>
  );
}
