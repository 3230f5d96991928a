import { reportsApi, type Report } from "@staff-clock/core/api/reports";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { List } from "../../ui/list.tsx";
import { Screen } from "../../ui/screen.tsx";
import { EmptyState } from "../../ui/states.tsx";
import { useMembership } from "../workplace/membership.ts";
import { ExportButton } from "./export-button.tsx";
import { MonthSwitcher, useShownMonth } from "./month-switcher.tsx";
import { DifferenceRow, MemberRow, WarningRow } from "./report-rows.tsx";
import { ExportState, MonthTotals, Readiness } from "./report-summary.tsx";

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { workplace } = useMembership();
  const params = { id: workplace.id, month: useShownMonth() };
  const report = useRead(reportsApi.get, params);
  const footer = <ExportButton fetchReport={(api) => api.call(reportsApi.export, { params })} />;
  return (
    <Screen title={t("report.title")} subtitle={workplace.name} place="tab" footer={footer}>
      <MonthSwitcher />
      <List
        query={report}
        items={report.data && rowsOf(report.data)}
        keyOf={(row) => String(row.key)}
        renderItem={(row) => row}
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t("shifts.empty")}
            hint={t("shifts.emptyHint")}
          />
        }
      />
    </Screen>
  );
}

/** All of them rows of the one list, so that it stays virtual however many warnings there are. */
function rowsOf(report: Report): ReactElement[] {
  const { warnings, lastExport, changesSinceExport, members } = report;
  if (members.length + warnings.length === 0 && !lastExport) return [];
  return [
    <Readiness key="readiness" report={report} />,
    ...warnings.map((each, index) => <WarningRow key={index} warning={each} />),
    ...(lastExport ? [<ExportState key="export" report={report} />] : []),
    ...changesSinceExport.map((each) => (
      <DifferenceRow key={`change ${each.memberId}`} difference={each} />
    )),
    <MonthTotals key="totals" report={report} />,
    ...members.map((each) => <MemberRow key={each.memberId} member={each} />),
  ];
}
