import { monthSchema } from "@staff-clock/core/api/endpoint";
import { addMonths } from "@staff-clock/core/calendar";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "../../ui/button.tsx";
import { Column, Row } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { SPACE } from "../../ui/theme.ts";
import { useFormat, useThisMonth } from "../workplace/membership.ts";

/** The month is a parameter of the route, so that a link can name it. */
export function useShownMonth(): string {
  const { month } = useLocalSearchParams<{ month?: string }>();
  const thisMonth = useThisMonth();
  return monthSchema.safeParse(month).data ?? thisMonth;
}

export function MonthSwitcher({ monthsAhead = 0 }: { monthsAhead?: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const month = useShownMonth();
  const thisMonth = useThisMonth();
  const step = (months: number): void => router.setParams({ month: addMonths(month, months) });
  return (
    <Row style={styles.switcher}>
      <IconButton
        icon="chevron-back"
        label={t("calendar.previousMonth")}
        onPress={() => step(-1)}
      />
      <Column fill>
        <Text variant="heading" centered aria-live="polite">
          {format.month(month)}
        </Text>
      </Column>
      <IconButton
        icon="chevron-forward"
        label={t("calendar.nextMonth")}
        disabled={month >= addMonths(thisMonth, monthsAhead)}
        onPress={() => step(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: SPACE.xs },
});
