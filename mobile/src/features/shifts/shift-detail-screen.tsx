import { shiftsApi, type ClockEvent } from "@staff-clock/core/api/shifts";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { Column } from "../../ui/layout.tsx";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { QueryState } from "../../ui/states.tsx";
import { Text } from "../../ui/text.tsx";
import { TimelineStep } from "../../ui/timeline.tsx";
import { useFormat } from "../workplace/membership.ts";
import { TimesCard } from "./times-card.tsx";

export function ShiftDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(shiftsApi.get, { id });
  const shift = query.data;
  return (
    <Screen title={t("shifts.detail")} subtitle={shift?.displayName}>
      <Scroll refreshable>
        <QueryState query={query} />
        {shift && <TimesCard shift={shift} />}
        <Column>
          {shift?.events.map((event) => (
            <ScanStep key={event.id} event={event} />
          ))}
        </Column>
      </Scroll>
    </Screen>
  );
}

function ScanStep({ event }: { event: ClockEvent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const synced = t("log.syncedAt", { when: format.dayAndTime(event.serverTime) });
  return (
    <TimelineStep
      icon="radio-outline"
      title={t(`log.scanned.${event.kind}`, { tag: event.tagLabel })}
      when={format.dayAndTime(event.scannedAt)}
    >
      {event.late && <Text variant="caption">{synced}</Text>}
    </TimelineStep>
  );
}
