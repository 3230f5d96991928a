import { reportsApi, type ReportMember } from "@staff-clock/core/api/reports";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { Avatar } from "../../ui/avatar.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { List } from "../../ui/list.tsx";
import { Screen } from "../../ui/screen.tsx";
import { EmptyState } from "../../ui/states.tsx";
import { Text } from "../../ui/text.tsx";
import { useFormat, useMembership } from "../workplace/membership.ts";
import { ExportButton } from "./export-button.tsx";
import { MonthSwitcher, useShownMonth } from "./month-switcher.tsx";
import { ReportSummary } from "./report-summary.tsx";

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { workplace } = useMembership();
  const params = { id: workplace.id, month: useShownMonth() };
  const report = useRead(reportsApi.get, params);
  const footer = <ExportButton fetchReport={(api) => api.call(reportsApi.get, { params })} />;
  return (
    <Screen title={t("report.title")} subtitle={workplace.name} place="tab" footer={footer}>
      <MonthSwitcher />
      <List
        query={report}
        items={report.data?.members}
        keyOf={(member) => member.memberId}
        renderItem={(member) => <MemberRow member={member} />}
        header={report.data && <ReportSummary report={report.data} />}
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

function MemberRow({ member }: { member: ReportMember }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const month = useShownMonth();
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      detail={t("report.days", { count: member.daysWorked })}
      trailing={<Text variant="strong">{format.hours(member.minutes)}</Text>}
      onPress={() => router.navigate(`/members/${member.memberId}?month=${month}`)}
    />
  );
}
