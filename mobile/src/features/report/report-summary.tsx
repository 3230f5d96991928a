import type { Report, Warning } from "@staff-clock/core/api/reports";
import { formatHours } from "@staff-clock/core/time";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/banner.tsx";
import { Figure } from "../../ui/figure.tsx";
import { Card, Column, Row } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Pill } from "../../ui/pill.tsx";
import { useFormat } from "../workplace/membership.ts";

export function ReportSummary({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { members, warnings } = report;
  if (members.length === 0) return null;

  const title = t("report.warnings", { count: warnings.length });
  return (
    <Column gap="s">
      {warnings.length > 0 && (
        <Banner tone="attention" icon="warning" title={title} detail={t("report.notCounted")} />
      )}
      {warnings.map((warning, index) => (
        <WarningRow key={index} warning={warning} />
      ))}
      <Card>
        <Row>
          <Figure label={t("report.totalHours")} value={formatHours(report.minutes)} />
          <Figure
            label={t("report.shifts")}
            value={members.flatMap((member) => member.shifts).length}
          />
        </Row>
      </Card>
    </Column>
  );
}

function WarningRow({ warning }: { warning: Warning }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  return (
    <ListRow
      title={warning.displayName}
      detail={format.dayAndTime(warning.at)}
      pills={<Pill tone="attention" label={t(`report.warning.${warning.kind}`)} />}
      onPress={() => router.navigate(warning.shiftId ? `/shifts/${warning.shiftId}` : "/approvals")}
    />
  );
}
