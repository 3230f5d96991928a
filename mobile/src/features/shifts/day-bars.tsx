import type { MemberMonth, ReportDay } from "@staff-clock/core/api/reports";
import { weekdayOf } from "@staff-clock/core/calendar";
import { minutesAtAllRates, RATES } from "@staff-clock/core/rates";
import { MINUTES_PER_HOUR } from "@staff-clock/core/time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column, Row } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { useColors } from "../../ui/theme.ts";

const CHART_HEIGHT = 72;
const USUAL_DAY_MINUTES = 8 * MINUTES_PER_HOUR;

/** Hidden from screen readers: the list below it says the same. */
export function DayBars({ month: { days, restDay } }: { month: MemberMonth }): ReactNode {
  const { t } = useTranslation();
  const longest = Math.max(
    USUAL_DAY_MINUTES,
    ...days.map((day) => minutesAtAllRates(day.minutesByRate)),
  );
  return (
    <Column aria-hidden gap="xs">
      <View style={styles.chart}>
        {days.map((day) => (
          <DayBar
            key={day.date}
            day={day}
            isRest={day.holiday !== null || weekdayOf(day.date) === restDay}
            pointsAMinute={CHART_HEIGHT / longest}
          />
        ))}
      </View>
      <Row style={styles.axis}>
        <Text variant="caption">1</Text>
        <Text variant="caption">{`• ${t("report.restMark")}`}</Text>
        <Text variant="caption">{days.length}</Text>
      </Row>
    </Column>
  );
}

interface BarProps {
  day: ReportDay;
  isRest: boolean;
  pointsAMinute: number;
}

function DayBar({ day, isRest, pointsAMinute }: BarProps): ReactNode {
  const colors = useColors();
  const rates = RATES.filter((rate) => day.minutesByRate[rate] > 0);
  return (
    <View style={styles.day}>
      <View style={[styles.bar, { backgroundColor: colors.line }]}>
        {rates.map((rate) => (
          <View
            key={rate}
            style={{
              height: day.minutesByRate[rate] * pointsAMinute,
              backgroundColor: colors[rate],
            }}
          />
        ))}
      </View>
      <View style={[styles.mark, isRest && { backgroundColor: colors.neutral }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end", gap: 2 },
  day: { flex: 1, gap: 3 },
  bar: { flexDirection: "column-reverse", minHeight: 2, borderRadius: 2, overflow: "hidden" },
  mark: { alignSelf: "center", width: 5, height: 5, borderRadius: 3 },
  axis: { justifyContent: "space-between" },
});
