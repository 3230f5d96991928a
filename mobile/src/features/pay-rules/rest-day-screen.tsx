import { membersApi } from "@staff-clock/core/api/members";
import { payRulesApi, restDaySchema } from "@staff-clock/core/api/pay-rules";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { Choice } from "../../ui/choice.tsx";
import { Card } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { useShownMonth } from "../report/month-switcher.tsx";
import { useFormat } from "../workplace/membership.ts";
import { FromMonthScreen } from "./from-month-screen.tsx";

export function RestDayScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const month = useShownMonth();
  const options = [...restDaySchema.values].map((value) => ({
    value,
    label: format.weekday(value),
  }));
  return (
    <FromMonthScreen
      title={t("payRules.restDay")}
      subtitle={useRead(membersApi.get, { id }).data?.displayName}
      query={useRead(payRulesApi.getForMember, { id, month })}
      save={(api, _, { restDay }) =>
        api.call(payRulesApi.changeForMember, {
          params: { id },
          body: { restDay, fromMonth: month },
        })
      }
    >
      {(rules, change) => (
        <Card>
          <Choice
            label={t("payRules.restDay")}
            options={options}
            value={rules.restDay}
            onChange={(restDay) => change({ restDay })}
          />
          <Text variant="caption">{t("payRules.restDayMeans")}</Text>
        </Card>
      )}
    </FromMonthScreen>
  );
}
