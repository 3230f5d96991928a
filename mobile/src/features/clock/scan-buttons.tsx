import type { Intent } from "@staff-clock/core/api/scans";
import type { Shift } from "@staff-clock/core/api/shifts";
import { isDoubtful } from "@staff-clock/core/scan-table";
import { MAX_SHIFT_MS } from "@staff-clock/core/shift-times";
import { msBetween } from "@staff-clock/core/time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/button.tsx";
import { Icon } from "../../ui/icon.tsx";
import { Card } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { RADIUS, SPACE, useColors } from "../../ui/theme.ts";
import { Touchable } from "../../ui/touchable.tsx";
import { useIsUnknownTagWaiting } from "./use-clock.ts";
import type { Scanner } from "./use-scanner.ts";

const DIAMETER = 196;
// Any larger, and the words would not fit inside the circle.
const MAX_TEXT_SCALE = 1.3;

interface Props {
  openShift: Shift | null;
  now: Date;
  scanner: Scanner;
}

export function ScanButtons({ openShift, now, scanner }: Props): ReactNode {
  const { t } = useTranslation();
  const isStateUnknown = useIsUnknownTagWaiting() && !scanner.busy;
  const isForgotten = openShift !== null && isDoubtful(openShift, now);
  if (!isStateUnknown && !isForgotten) {
    return <RoundButton intent={openShift ? "out" : "in"} scanner={scanner} />;
  }

  const canStillEnd = !openShift || msBetween(openShift.startAt, now) <= MAX_SHIFT_MS;
  const shared = { icon: "radio-outline", disabled: scanner.busy } as const;
  return (
    <Card>
      <Text variant="strong" color="attention">
        {isForgotten ? t("clock.doubtful") : t("clock.choose")}
      </Text>
      {canStillEnd && (
        <Button
          {...shared}
          look="secondary"
          label={t("clock.leavingNow")}
          onPress={() => scanner.scan("out")}
        />
      )}
      <Button {...shared} label={t("clock.startingNew")} onPress={() => scanner.scan("in")} />
    </Card>
  );
}

function RoundButton({ intent, scanner }: { intent: Intent; scanner: Scanner }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const look = {
    in: { backgroundColor: colors.accent, borderColor: colors.accentSoft },
    out: { backgroundColor: colors.ink, borderColor: colors.line },
  };
  const words = { color: "card", centered: true, maxFontSizeMultiplier: MAX_TEXT_SCALE } as const;
  return (
    <Touchable
      aria-label={t("clock.holdToTag")}
      accessibilityHint={t(`clock.toClock.${intent}`)}
      disabled={scanner.busy}
      onPress={() => scanner.scan(intent)}
      style={[styles.round, look[intent]]}
    >
      <Icon name="radio-outline" color="card" size={48} />
      <Text variant="strong" {...words}>
        {t("clock.holdToTag")}
      </Text>
      <Text variant="caption" {...words}>
        {t(`clock.toClock.${intent}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    alignSelf: "center",
    alignItems: "center",
    width: DIAMETER,
    height: DIAMETER,
    padding: SPACE.s,
    borderWidth: SPACE.s,
    borderRadius: RADIUS.round,
  },
});
