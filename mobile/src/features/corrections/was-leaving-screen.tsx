import { requestsApi } from "@staff-clock/core/api/requests";
import { shiftsApi } from "@staff-clock/core/api/shifts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../ui/text.tsx";
import { RecordScreen } from "../forms/record-screen.tsx";
import { TimesForm } from "../forms/times-form.tsx";
import { REQUIRED_TIME } from "../forms/times-schema.ts";
import { useFormat } from "../workplace/membership.ts";

/** For someone who forgot to scan in, so that their scan on leaving opened a shift. */
export function WasLeavingScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RecordScreen title={t("corrections.wasLeaving")} read={shiftsApi.get}>
      {({ id, startAt: scannedAt }) => (
        <>
          <Text>{t("corrections.whenDidYouStart", { end: format.time(scannedAt) })}</Text>
          <TimesForm
            times={{ startAt: null, endAt: scannedAt }}
            only="start"
            end={REQUIRED_TIME}
            submitLabel={t("corrections.send")}
            send={(api, body) => api.call(requestsApi.claimExit, { params: { id }, body })}
          />
        </>
      )}
    </RecordScreen>
  );
}
