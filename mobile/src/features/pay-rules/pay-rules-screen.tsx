import {
  payRulesApi,
  payRulesSchema,
  WEEKLY_REST_MS,
  type PayRules,
} from "@staff-clock/core/api/pay-rules";
import { timeOf } from "@staff-clock/core/calendar";
import { addMs } from "@staff-clock/core/time";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { useServices } from "../../services-context.ts";
import { Banner } from "../../ui/banner.tsx";
import { Choice } from "../../ui/choice.tsx";
import { Card } from "../../ui/layout.tsx";
import { PickerButton } from "../../ui/picker-button.tsx";
import { Text } from "../../ui/text.tsx";
import { useShownMonth } from "../report/month-switcher.tsx";
import { useFormat, useMembership } from "../workplace/membership.ts";
import { FromMonthScreen } from "./from-month-screen.tsx";

const USUAL_FIXED_START = "16:00";
const ANY_FRIDAY = "2027-01-01";

interface Props {
  rules: PayRules;
  change: (changes: Partial<PayRules>) => void;
}

export function PayRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, name } = useMembership().workplace;
  const month = useShownMonth();
  return (
    <FromMonthScreen
      title={t("payRules.title")}
      subtitle={name}
      query={useRead(payRulesApi.get, { id, month })}
      save={(api, changes) =>
        api.call(payRulesApi.change, { params: { id }, body: { ...changes, fromMonth: month } })
      }
    >
      {(rules, change) => (
        <>
          <WorkWeek rules={rules} change={change} />
          <RestStart rules={rules} change={change} />
        </>
      )}
    </FromMonthScreen>
  );
}

function WorkWeek({ rules, change }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const weeks = ([6, 5] as const).map((days) => ({
    value: days,
    label: t("payRules.daysAWeek", { days }),
  }));
  const weekdays = [...payRulesSchema.shape.shortDay.values].map((value) => ({
    value,
    label: format.weekday(value),
  }));
  return (
    <Card>
      <Choice
        label={t("payRules.week")}
        options={weeks}
        value={rules.daysPerWeek}
        onChange={(daysPerWeek) => change({ daysPerWeek })}
      />
      <Text variant="caption">{t(`payRules.norm${rules.daysPerWeek}`)}</Text>
      {rules.daysPerWeek === 5 && (
        <Choice
          label={t("payRules.shortDay")}
          options={weekdays}
          value={rules.shortDay}
          onChange={(shortDay) => change({ shortDay })}
        />
      )}
    </Card>
  );
}

function RestStart({ rules: { restStartsAt }, change }: Props): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t("payRules.atEntry") },
    { value: restStartsAt ?? USUAL_FIXED_START, label: t("payRules.atFixedTime") },
  ];
  const setStart = (time: string | null): void => change({ restStartsAt: time });
  return (
    <Card>
      <Choice
        label={t("payRules.restStarts")}
        options={options}
        value={restStartsAt}
        onChange={setStart}
      />
      {restStartsAt ? <FridayTime time={restStartsAt} onChange={setStart} /> : null}
      <Text variant="caption">{t("payRules.restMeans")}</Text>
    </Card>
  );
}

function FridayTime({
  time,
  onChange,
}: {
  time: string;
  onChange: (time: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { weekday } = useFormat();
  const label = t("payRules.fridayTime");
  const start = new Date(`${ANY_FRIDAY}T${time}Z`);
  const end = addMs(start, WEEKLY_REST_MS);
  const until = `${weekday(end.getUTCDay())} ${timeOf(end, "UTC")}`;
  const { TimePicker } = useServices().device;
  const [isPicking, setPicking] = useState(false);

  function pick(wall: Date): void {
    setPicking(false);
    onChange(timeOf(wall, "UTC"));
  }

  return (
    <>
      <PickerButton
        icon="time-outline"
        label={label}
        value={time}
        onPress={() => setPicking(true)}
      />
      <Banner
        tone="attention"
        title={t("payRules.restUntil", { until })}
        detail={t("payRules.outsideRest")}
      />
      {isPicking && (
        <TimePicker
          mode="time"
          label={label}
          value={start}
          onPick={pick}
          onCancel={() => setPicking(false)}
        />
      )}
    </>
  );
}
