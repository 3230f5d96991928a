import type { Report, Warning } from "@staff-clock/core/api/reports";
import { formatHours } from "@staff-clock/core/time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/banner.tsx";
import { Figure } from "../../ui/figure.tsx";
import { Card, Row } from "../../ui/layout.tsx";
import { useFormat, useThisMonth } from "../workplace/membership.ts";
import { RateTotals } from "./rate-totals.tsx";

const ON_COUNTED_SHIFTS: Warning["kind"][] = ["pending_correction", "open_dispute"];

interface Props {
  report: Report;
}

export function Readiness({ report: { month, warnings, changesSinceExport } }: Props): ReactNode {
  const { t } = useTranslation();
  const isOver = month < useThisMonth();
  if (warnings.length > 0) {
    const title = t("report.warnings", { count: warnings.length });
    const isAllCounted = warnings.every(({ kind }) => ON_COUNTED_SHIFTS.includes(kind));
    const detail = isAllCounted ? undefined : t("report.notCounted");
    return <Banner tone="attention" icon="warning" title={title} detail={detail} />;
  }
  // The next banner asks for a new file, and "ready" would seem to contradict it.
  if (changesSinceExport.length > 0) return null;
  if (isOver) return <Banner tone="accent" icon="checkmark-circle" title={t("report.ready")} />;
  return <Banner tone="neutral" icon="time" title={t("report.notOver")} />;
}

export function ExportState({ report: { lastExport, changesSinceExport } }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!lastExport) return null;

  const { number, authorName: name } = lastExport;
  const detail = t("report.exported", {
    number,
    name,
    when: format.dayAndTime(lastExport.createdAt),
  });
  if (changesSinceExport.length === 0) {
    return (
      <Banner tone="neutral" icon="document-text" title={t("report.unchanged")} detail={detail} />
    );
  }
  return (
    <Banner tone="attention" icon="document-text" title={t("report.changed")} detail={detail} />
  );
}

export function MonthTotals({ report }: Props): ReactNode {
  const { t } = useTranslation();
  const peopleWhoWorked = report.members.filter((member) => member.minutes > 0).length;
  return (
    <Card>
      <Row>
        <Figure label={t("report.totalHours")} value={formatHours(report.minutes)} />
        <Figure label={t("report.people")} value={peopleWhoWorked} />
      </Row>
      <RateTotals minutesByRate={report.minutesByRate} />
    </Card>
  );
}
