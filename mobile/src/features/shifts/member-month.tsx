import {
  reportsApi,
  type MemberMonth as Month,
  type ReportDay,
} from "@staff-clock/core/api/reports";
import { dateOf } from "@staff-clock/core/calendar";
import { formatHours } from "@staff-clock/core/time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KEPT_OFFLINE } from "../../api/record-cache.ts";
import { useRead } from "../../api/use-api.ts";
import { Figure } from "../../ui/figure.tsx";
import { Card, Row } from "../../ui/layout.tsx";
import { List } from "../../ui/list.tsx";
import { EmptyState } from "../../ui/states.tsx";
import { PayRuleNotice } from "../pay-rules/pay-rule-notice.tsx";
import { ExportButton } from "../report/export-button.tsx";
import { MonthSwitcher, useShownMonth } from "../report/month-switcher.tsx";
import { RateTotals } from "../report/rate-totals.tsx";
import { useMembership } from "../workplace/membership.ts";
import { DayBars } from "./day-bars.tsx";
import { ShiftRow } from "./shift-row.tsx";

interface Props {
  memberId: string;
  header?: ReactNode;
}

/** One person's month, the same for them and for their manager. */
export function MemberMonth({ memberId, header }: Props): ReactNode {
  const { t } = useTranslation();
  const { id: myId, workplace } = useMembership();
  const keeping = memberId === myId ? KEPT_OFFLINE : undefined;
  const query = useRead(
    reportsApi.getMemberMonth,
    { id: memberId, month: useShownMonth() },
    keeping,
  );
  const dayOf = (at: Date): ReportDay | undefined =>
    query.data?.days.find(({ date }) => date === dateOf(at, workplace.timezone));
  return (
    <>
      <MonthSwitcher />
      <List
        query={query}
        items={query.data?.shifts.map((shift) => ({ shift, day: dayOf(shift.startAt) }))}
        keyOf={({ shift }) => shift.id}
        renderItem={(item) => <ShiftRow {...item} />}
        header={
          <>
            {header}
            {query.data && <Summary month={query.data} />}
          </>
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t("shifts.empty")}
            hint={t("shifts.emptyHint")}
          />
        }
      />
    </>
  );
}

function Summary({ month }: { month: Month }): ReactNode {
  const { t } = useTranslation();
  const params = { id: month.memberId, month: useShownMonth() };
  if (month.shifts.length === 0) return null;
  return (
    <Card>
      <Row>
        <Figure label={t("report.totalHours")} value={formatHours(month.minutes)} />
        <Figure label={t("report.daysWorked")} value={month.daysWorked} />
      </Row>
      <DayBars month={month} />
      <RateTotals minutesByRate={month.minutesByRate} />
      {month.payRuleChanges.map((change) => (
        <PayRuleNotice key={change.id} change={change} />
      ))}
      <ExportButton
        look="secondary"
        fetchReport={(api) => api.call(reportsApi.getMemberReport, { params })}
      />
    </Card>
  );
}
