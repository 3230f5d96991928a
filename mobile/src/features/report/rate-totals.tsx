import { RATES, type MinutesByRate } from "@staff-clock/core/rates";
import { formatHours } from "@staff-clock/core/time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column, Row } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { useColors } from "../../ui/theme.ts";

/** The rates that have any hours, in the colours of the day bars. */
export function RateTotals({ minutesByRate }: { minutesByRate: MinutesByRate }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const lines = RATES.filter((rate) => minutesByRate[rate] > 0).map((rate) => ({
    rate,
    label: t(`rates.${rate}`),
    hours: formatHours(minutesByRate[rate]),
  }));
  return (
    <Column gap="xs">
      {lines.map(({ rate, label, hours }) => (
        <Row key={rate} gap="s" accessible role="group" aria-label={`${label}: ${hours}`}>
          <View style={[styles.swatch, { backgroundColor: colors[rate] }]} />
          <Column fill>
            <Text variant="caption" color="ink">
              {label}
            </Text>
          </Column>
          <Text variant="strong">{hours}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
