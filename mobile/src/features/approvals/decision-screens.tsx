import { requestsApi, timesIfApproved } from "@staff-clock/core/api/requests";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../ui/layout.tsx";
import { RequestSummary } from "../corrections/request-summary.tsx";
import { commonReasons } from "../forms/common-reasons.ts";
import { ReasonForm } from "../forms/reason-form.tsx";
import { RecordScreen } from "../forms/record-screen.tsx";
import { TimesForm } from "../forms/times-form.tsx";
import { changedTimes, OPTIONAL_TIME, REQUIRED_TIME } from "../forms/times-schema.ts";

export function AdjustRequestScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t("approvals.otherTimes")} read={requestsApi.get}>
      {(request) => (
        <TimesForm
          times={timesIfApproved(request)}
          end={request.shiftId ? OPTIONAL_TIME : REQUIRED_TIME}
          reasons="edit"
          submitLabel={t("approvals.approveThese")}
          send={(api, typed) => {
            const times = changedTimes(typed, timesIfApproved(request));
            const body = { approve: true, ...times, reason: typed.reason };
            return api.call(requestsApi.decide, { params: { id: request.id }, body });
          }}
        />
      )}
    </RecordScreen>
  );
}

export function RejectRequestScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t("approvals.rejectRequest")} read={requestsApi.get}>
      {(request) => (
        <>
          <Card gap="xs">
            <RequestSummary request={request} />
          </Card>
          <ReasonForm
            label={t("reasons.label")}
            common={commonReasons(t, "reject")}
            submitLabel={t("approvals.rejectRequest")}
            harmful
            send={(api, reason) =>
              api.call(requestsApi.decide, {
                params: { id: request.id },
                body: { approve: false, reason },
              })
            }
          />
        </>
      )}
    </RecordScreen>
  );
}
