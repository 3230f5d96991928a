import type { MemberMonth } from "@staff-clock/core/api/reports";
import { MINUTES_PER_HOUR } from "@staff-clock/core/time";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column, Row } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { useColors } from "../../ui/theme.ts";

const CHART_HEIGHT = 64;
const USUAL_DAY_MINUTES = 8 * MINUTES_PER_HOUR;

/** Hidden from screen readers: the list below it says the same. */
export function DayBars({ days }: Pick<MemberMonth, "days">): ReactNode {
  const colors = useColors();
  const fullHeightMinutes = Math.max(USUAL_DAY_MINUTES, ...days.map((day) => day.minutes));
  return (
    <Column aria-hidden gap="xs">
      <View style={styles.chart}>
        {days.map(({ date, minutes }) => {
          const height = (minutes / fullHeightMinutes) * CHART_HEIGHT;
          const backgroundColor = minutes > 0 ? colors.accent : colors.line;
          return <View key={date} style={[styles.bar, { height, backgroundColor }]} />;
        })}
      </View>
      <Row style={styles.axis}>
        <Text variant="caption">1</Text>
        <Text variant="caption">{days.length}</Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, flexDirection: "row", alignItems: "flex-end", gap: 2 },
  bar: { flex: 1, minHeight: 2, borderRadius: 2 },
  axis: { justifyContent: "space-between" },
});
