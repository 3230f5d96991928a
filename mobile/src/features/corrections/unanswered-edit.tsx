import type { Change } from "@staff-clock/core/api/changes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LinkBanner } from "../../ui/banner.tsx";
import { Card, Column } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { useFormat } from "../workplace/membership.ts";
import { AnswerButtons } from "./answer-buttons.tsx";
import { ChangeSummary } from "./change-summary.tsx";

interface Props {
  change: Change;
  /** A later change has moved the shift's times again. */
  isOvertaken: boolean;
}

export function UnansweredEdit({ change, isOvertaken }: Props): ReactNode {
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
        {isOvertaken && <Text variant="caption">{t("log.overtaken")}</Text>}
      </Column>
      <AnswerButtons change={change} />
    </Card>
  );
}

export function UnansweredEditsLink({ edits }: { edits: Change[] }): ReactNode {
  const { t } = useTranslation();
  const [first] = edits;
  if (!first) return null;

  const title = t("inbox.edits", { count: edits.length });
  return (
    <LinkBanner tone="attention" icon="create" title={title} href={`/shifts/${first.shiftId}`} />
  );
}
