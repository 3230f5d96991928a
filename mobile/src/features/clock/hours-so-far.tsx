import type { ClockState } from "@staff-clock/core/api/scans";
import { dateOf, monthOfDate } from "@staff-clock/core/calendar";
import { formatHours } from "@staff-clock/core/time";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "../../ui/figure.tsx";
import { Icon } from "../../ui/icon.tsx";
import { Card, Row } from "../../ui/layout.tsx";
import { Touchable } from "../../ui/touchable.tsx";
import { isManager, useMembership } from "../workplace/membership.ts";

export function HoursSoFar({ state, now }: { state: ClockState; now: Date }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const me = useMembership();
  // Offline, the totals may have been added up on an earlier day.
  const today = dateOf(now, me.workplace.timezone);
  const minutesToday = state.today === today ? state.minutesToday : 0;
  const minutesThisMonth =
    monthOfDate(state.today) === monthOfDate(today) ? state.minutesThisMonth : 0;
  return (
    <Touchable onPress={() => router.navigate(isManager(me) ? `/members/${me.id}` : "/my-shifts")}>
      <Card>
        <Row>
          <Figure label={t("clock.hoursToday")} value={formatHours(minutesToday)} />
          <Figure label={t("clock.hoursThisMonth")} value={formatHours(minutesThisMonth)} />
          <Icon name="chevron-forward" color="outline" size={16} />
        </Row>
      </Card>
    </Touchable>
  );
}
