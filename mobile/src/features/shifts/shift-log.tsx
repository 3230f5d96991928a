import type { Change } from "@staff-clock/core/api/changes";
import type { CorrectionRequest } from "@staff-clock/core/api/requests";
import type { ClockEvent, ShiftDetail } from "@staff-clock/core/api/shifts";
import { msBetween } from "@staff-clock/core/time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../ui/layout.tsx";
import { Pill } from "../../ui/pill.tsx";
import { Section } from "../../ui/section.tsx";
import { Text } from "../../ui/text.tsx";
import { Timeline, TimelineStep } from "../../ui/timeline.tsx";
import { ChangeSummary } from "../corrections/change-summary.tsx";
import { isFromHeldScan } from "../corrections/request-kind.ts";
import { RequestState, RequestSummary } from "../corrections/request-summary.tsx";
import { useFormat } from "../workplace/membership.ts";

const ACTION_ICONS = {
  added: "add",
  edited: "create-outline",
  closed: "log-out-outline",
  voided: "ban-outline",
  approved: "checkmark",
  rejected: "close",
  replied: "chatbubble-outline",
} as const;

export function ShiftLog({
  shift: { events, requests, changes },
}: {
  shift: ShiftDetail;
}): ReactNode {
  const { t } = useTranslation();
  const steps = [
    ...events.map((each) => ({
      at: each.scannedAt,
      step: <ScanStep key={each.id} event={each} />,
    })),
    ...requests.map((each) => ({
      at: each.createdAt,
      step: <RequestStep key={each.id} request={each} />,
    })),
    ...changes.map((each) => ({
      at: each.createdAt,
      step: <ChangeStep key={each.id} change={each} />,
    })),
  ];
  steps.sort((first, second) => msBetween(second.at, first.at));
  return (
    <Section title={t("log.title")}>
      <Timeline steps={steps.map(({ step }) => step)} />
    </Section>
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

function RequestStep({ request }: { request: CorrectionRequest }): ReactNode {
  const { t } = useTranslation();
  const when = useFormat().dayAndTime(request.createdAt);
  return (
    <TimelineStep
      icon="paper-plane-outline"
      tone="neutral"
      title={
        isFromHeldScan(request)
          ? t("requests.kind.held_scan")
          : t("log.requested", { name: request.displayName })
      }
      when={when}
    >
      <RequestSummary request={request} />
      <RequestState request={request} />
    </TimelineStep>
  );
}

function ChangeStep({ change }: { change: Change }): ReactNode {
  const { t } = useTranslation();
  const when = useFormat().dayAndTime(change.createdAt);
  const title = t(`log.action.${change.action}`, { name: change.actorName });
  return (
    <TimelineStep icon={ACTION_ICONS[change.action]} tone="neutral" title={title} when={when}>
      <ChangeSummary change={change} />
      <Row>{change.awaitsAnswer && <Pill tone="neutral" label={t("log.unanswered")} />}</Row>
    </TimelineStep>
  );
}
