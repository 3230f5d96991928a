import { requestsApi } from "@staff-clock/core/api/requests";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { TimesForm } from "../forms/times-form.tsx";
import { REQUIRED_TIME } from "../forms/times-schema.ts";
import { useMembership } from "../workplace/membership.ts";

export function MissingShiftScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, workplace } = useMembership();
  return (
    <Screen title={t("requests.kind.missing_shift")} subtitle={workplace.name}>
      <Scroll>
        <TimesForm
          times={{ startAt: null, endAt: null }}
          end={REQUIRED_TIME}
          reasons="request"
          submitLabel={t("corrections.send")}
          send={(api, body) => api.call(requestsApi.requestMissingShift, { params: { id }, body })}
        />
      </Scroll>
    </Screen>
  );
}
