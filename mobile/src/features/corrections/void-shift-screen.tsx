import { shiftsApi } from "@staff-clock/core/api/shifts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../ui/text.tsx";
import { commonReasons } from "../forms/common-reasons.ts";
import { ReasonForm } from "../forms/reason-form.tsx";
import { RecordScreen } from "../forms/record-screen.tsx";
import { useFormat } from "../workplace/membership.ts";

export function VoidShiftScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RecordScreen title={t("corrections.void")} read={shiftsApi.get}>
      {({ id, startAt, endAt }) => (
        <>
          <Text variant="heading">{format.shift(startAt, endAt)}</Text>
          <Text color="neutral">{t("corrections.voidMeans")}</Text>
          <ReasonForm
            label={t("reasons.label")}
            common={commonReasons(t, "void")}
            submitLabel={t("corrections.void")}
            harmful
            send={(api, reason) => api.call(shiftsApi.void, { params: { id }, body: { reason } })}
          />
        </>
      )}
    </RecordScreen>
  );
}
