import type { Change } from "@staff-clock/core/api/changes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { useFormat } from "../workplace/membership.ts";
import { AnswerButtons } from "./answer-buttons.tsx";
import { ChangeSummary } from "./change-summary.tsx";

export function UnansweredEdit({ change }: { change: Change }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card gap="s">
      <Column gap="xs">
        <Text variant="strong" color="attention">
          {t(`log.action.${change.action}`, { name: change.actorName })}
        </Text>
        <Text variant="caption">{format.day(change.shiftStart)}</Text>
        <ChangeSummary change={change} />
      </Column>
      <AnswerButtons change={change} />
    </Card>
  );
}
