import type { Shift, TimeSource } from "@staff-clock/core/api/shifts";
import { minutesBetween } from "@staff-clock/core/time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Figure } from "../../ui/figure.tsx";
import { Card, Column, Row } from "../../ui/layout.tsx";
import { Pill } from "../../ui/pill.tsx";
import { Text } from "../../ui/text.tsx";
import { useFormat } from "../workplace/membership.ts";
import { ElapsedMinutes } from "./elapsed.tsx";
import { LeftAreaPill } from "./left-area-pill.tsx";
import { StatusPill } from "./status-pill.tsx";

export function TimesCard({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { startAt, endAt } = shift;
  return (
    <Card>
      <Row style={styles.top}>
        <StatusPill shift={shift} />
        {endAt && <Text variant="heading">{format.length(minutesBetween(startAt, endAt))}</Text>}
        {shift.status === "open" && <ElapsedMinutes since={startAt} />}
      </Row>
      <Row style={styles.times}>
        <Time
          label={t("shifts.start")}
          at={startAt}
          source={shift.startSource}
          late={shift.startSyncedLate}
        />
        <Time
          label={t("shifts.end")}
          at={endAt}
          source={shift.endSource}
          late={shift.endSyncedLate}
        />
      </Row>
      {shift.leftAreaAt && (
        <Row>
          <LeftAreaPill at={shift.leftAreaAt} />
        </Row>
      )}
    </Card>
  );
}

interface TimeProps {
  label: string;
  at: Date | null;
  source: TimeSource | null;
  late: boolean;
}

function Time({ label, at, source, late }: TimeProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column fill gap="xs">
      <Row>
        <Figure label={label} value={at ? format.time(at) : "–"} />
      </Row>
      {at && (
        <Text variant="caption" color="ink">
          {format.day(at)}
        </Text>
      )}
      {source && <Text variant="caption">{t(`shifts.source.${source}`)}</Text>}
      <Row>{late && <Pill tone="attention" label={t("shifts.syncedLate")} />}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: "space-between" },
  times: { alignItems: "flex-start" },
});
