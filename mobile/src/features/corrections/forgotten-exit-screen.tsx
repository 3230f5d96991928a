import { requestsApi } from "@staff-clock/core/api/requests";
import { shiftsApi, type Shift } from "@staff-clock/core/api/shifts";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../services-context.ts";
import { Text } from "../../ui/text.tsx";
import { RecordScreen } from "../forms/record-screen.tsx";
import { TimesForm } from "../forms/times-form.tsx";
import { REQUIRED_TIME } from "../forms/times-schema.ts";
import { useFormat } from "../workplace/membership.ts";

export function ForgottenExitScreen(): ReactNode {
  const { t } = useTranslation();
  const known = useServices()
    .outbox.predictStates()
    .flatMap((state) => state.recentShifts);
  return (
    <RecordScreen<Shift>
      offline={(id) => known.find((shift) => shift.id === id)}
      title={t("corrections.forgottenExit")}
      read={shiftsApi.get}
    >
      {(shift) => <ExitClaim shift={shift} />}
    </RecordScreen>
  );
}

function ExitClaim({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, startAt, claimedEndAt, leftAreaAt } = shift;
  // A reminder can be tapped long after its shift was settled.
  if (shift.endAt || shift.status === "voided") return <Redirect href={`/shifts/${id}`} />;

  return (
    <>
      <Text>{t("corrections.whenDidYouLeave", { start: format.dayAndTime(startAt) })}</Text>
      {leftAreaAt && (
        <Text color="neutral">{t("location.noticedAt", { time: format.time(leftAreaAt) })}</Text>
      )}
      <TimesForm
        times={{ startAt, endAt: claimedEndAt }}
        only="end"
        suggestedEnd={leftAreaAt}
        end={REQUIRED_TIME}
        submitLabel={t("corrections.send")}
        send={(api, { endAt }) =>
          api.call(requestsApi.claimExit, { params: { id }, body: { endAt } })
        }
      />
    </>
  );
}
