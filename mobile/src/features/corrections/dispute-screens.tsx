import { changesApi } from "@staff-clock/core/api/changes";
import { shiftsApi } from "@staff-clock/core/api/shifts";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { ReasonForm } from "../forms/reason-form.tsx";
import { RecordScreen } from "../forms/record-screen.tsx";
import { ChangeSummary } from "./change-summary.tsx";

export function DisputeScreen(): ReactNode {
  const { t } = useTranslation();
  const params = { id: useChangeId() };
  return (
    <AboutChange title={t("corrections.dispute")}>
      <Text color="neutral">{t("corrections.disputeMeans")}</Text>
      <ReasonForm
        label={t("corrections.whatIsWrong")}
        submitLabel={t("corrections.sendDispute")}
        send={(api, comment) =>
          api.call(changesApi.answer, { params, body: { response: "disputed", comment } })
        }
      />
    </AboutChange>
  );
}

export function ReplyScreen(): ReactNode {
  const { t } = useTranslation();
  const params = { id: useChangeId() };
  return (
    <AboutChange title={t("approvals.reply")}>
      <Text color="neutral">{t("approvals.replyMeans")}</Text>
      <ReasonForm
        label={t("approvals.yourReply")}
        submitLabel={t("approvals.sendReply")}
        send={(api, reason) => api.call(changesApi.reply, { params, body: { reason } })}
      />
    </AboutChange>
  );
}

function AboutChange({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const changeId = useChangeId();
  return (
    <RecordScreen title={title} read={shiftsApi.get}>
      {({ changes }) => {
        const change = changes.find(({ id }) => id === changeId);
        return (
          <>
            <Card gap="xs">{change && <ChangeSummary change={change} />}</Card>
            {children}
          </>
        );
      }}
    </RecordScreen>
  );
}

function useChangeId(): string {
  return useLocalSearchParams<{ change: string }>().change;
}
