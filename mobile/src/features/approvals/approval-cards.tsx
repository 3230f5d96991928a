import type { Change } from "@staff-clock/core/api/changes";
import { dateToShow, type CorrectionRequest } from "@staff-clock/core/api/requests";
import type { Shift } from "@staff-clock/core/api/shifts";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../ui/avatar.tsx";
import { Button } from "../../ui/button.tsx";
import { Icon } from "../../ui/icon.tsx";
import { Card, Column, Row } from "../../ui/layout.tsx";
import { Pill } from "../../ui/pill.tsx";
import { Text } from "../../ui/text.tsx";
import { Touchable } from "../../ui/touchable.tsx";
import { ChangeSummary } from "../corrections/change-summary.tsx";
import { kindLabel } from "../corrections/request-kind.ts";
import { RequestSummary } from "../corrections/request-summary.tsx";
import { LeftAreaPill } from "../shifts/left-area-pill.tsx";
import { useFormat } from "../workplace/membership.ts";
import { DecisionButtons } from "./decision-buttons.tsx";

export function RequestCard({
  request,
  onSettled,
}: {
  request: CorrectionRequest;
  onSettled: (error: Error | null) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="s">
      <Heading about={request} at={dateToShow(request)} kind={kindLabel(t, request)} />
      <Column gap="xs">
        <RequestSummary request={request} />
      </Column>
      <DecisionButtons request={request} onSettled={onSettled} />
    </Card>
  );
}

export function DisputeCard({ dispute }: { dispute: Change }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="s">
      <Heading about={dispute} at={dispute.shiftStart} kind={t("approvals.disputed")} />
      <Column gap="xs">
        <Text variant="caption">
          {t(`log.action.${dispute.action}`, { name: dispute.actorName })}
        </Text>
        <ChangeSummary change={dispute} />
      </Column>
      <DisputeButtons dispute={dispute} />
    </Card>
  );
}

function DisputeButtons({
  dispute: { id, shiftId, memberId, action },
}: {
  dispute: Change;
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  // A voided shift stays voided, so it is put right by adding it again.
  const mend =
    action === "voided"
      ? { label: t("corrections.add"), href: `/members/${memberId}/add-shift` }
      : { label: t("corrections.edit"), href: `/shifts/${shiftId}/edit` };
  return (
    <Row gap="s" wrap>
      <Button
        grow
        label={t("approvals.reply")}
        onPress={() => router.navigate(`/shifts/${shiftId}/reply?change=${id}`)}
      />
      <Button grow look="secondary" label={mend.label} onPress={() => router.navigate(mend.href)} />
    </Row>
  );
}

export function UnfinishedShiftCard({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  return (
    <Card gap="s">
      <Heading
        about={{ ...shift, shiftId: shift.id }}
        at={shift.startAt}
        kind={
          shift.status === "open" ? t("report.warning.open_shift") : t("shifts.status.pending_exit")
        }
      />
      <Row wrap>
        <Text variant="strong">{format.range(shift.startAt, null)}</Text>
        {shift.leftAreaAt && <LeftAreaPill at={shift.leftAreaAt} />}
      </Row>
      <Button
        label={t("approvals.setExit")}
        onPress={() => router.navigate(`/shifts/${shift.id}/edit?close=yes`)}
      />
    </Card>
  );
}

interface HeadingProps {
  about: { displayName: string; shiftId: string | null };
  at: Date;
  kind: string;
}

function Heading({ about: { displayName, shiftId }, at, kind }: HeadingProps): ReactNode {
  const format = useFormat();
  const router = useRouter();
  const heading = (
    <Row>
      <Avatar name={displayName} />
      <Column fill>
        <Text variant="strong">{displayName}</Text>
        <Row gap="s" wrap>
          <Text variant="caption">{format.day(at)}</Text>
          <Pill tone="attention" label={kind} />
        </Row>
      </Column>
      {shiftId ? <Icon name="chevron-forward" color="outline" size={16} /> : null}
    </Row>
  );
  return shiftId ? (
    <Touchable onPress={() => router.navigate(`/shifts/${shiftId}`)}>{heading}</Touchable>
  ) : (
    heading
  );
}
