import { timesIfApproved, type CorrectionRequest } from "@staff-clock/core/api/requests";
import { minutesBetween } from "@staff-clock/core/time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../ui/layout.tsx";
import { Pill } from "../../ui/pill.tsx";
import { Text } from "../../ui/text.tsx";
import { useFormat } from "../workplace/membership.ts";
import { BeforeAfter } from "./before-after.tsx";

const STATE_TONES = {
  pending: "attention",
  approved: "accent",
  rejected: "harm",
  superseded: "neutral",
  withdrawn: "neutral",
} as const;

interface Props {
  request: CorrectionRequest;
}

/** What was asked for, and why. */
export function RequestSummary({ request }: Props): ReactNode {
  const { t } = useTranslation();
  const heldReasons = [request.startScan, request.endScan].flatMap(
    (scan) => scan?.heldReason ?? [],
  );
  return (
    <>
      {request.state === "pending" ? (
        <IfApproved request={request} />
      ) : (
        <AsAsked request={request} />
      )}
      {[...new Set(heldReasons)].map((reason) => (
        <Text key={reason}>{t(`held.${reason}`)}</Text>
      ))}
      {request.reason ? <Text>{t("log.quote", { words: request.reason })}</Text> : null}
    </>
  );
}

export function RequestState({ request: { state } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Pill tone={STATE_TONES[state]} label={t(`requests.state.${state}`)} />
    </Row>
  );
}

function IfApproved({ request }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { shiftStart, shiftEnd } = request;
  const { startAt, endAt } = timesIfApproved(request);
  const movesDate = shiftStart && startAt && format.day(shiftStart) !== format.day(startAt);
  const before = shiftStart && (movesDate ? format.shift : format.range)(shiftStart, shiftEnd);
  const after = movesDate ? format.shift(startAt, endAt) : format.range(startAt, endAt);
  const length = startAt && endAt && format.length(minutesBetween(startAt, endAt));
  return (
    <>
      <BeforeAfter before={before} after={after} />
      {length ? <Text variant="caption">{t("times.length", { length })}</Text> : null}
    </>
  );
}

/** The shift may have changed since, so a settled request shows only its own times. */
function AsAsked({ request: { proposedStart, proposedEnd } }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {proposedStart && (
        <Text>{t("requests.start", { when: format.dayAndTime(proposedStart) })}</Text>
      )}
      {proposedEnd && <Text>{t("requests.end", { when: format.dayAndTime(proposedEnd) })}</Text>}
    </>
  );
}
