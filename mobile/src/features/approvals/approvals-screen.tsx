import { approvalsApi } from "@staff-clock/core/api/approvals";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { Problem } from "../../ui/banner.tsx";
import { List } from "../../ui/list.tsx";
import { Screen } from "../../ui/screen.tsx";
import { EmptyState } from "../../ui/states.tsx";
import { useMembership } from "../workplace/membership.ts";
import { DisputeCard, RequestCard, UnfinishedShiftCard } from "./approval-cards.tsx";
import { itemsOf, type ApprovalItem } from "./approval-items.ts";

export function ApprovalsScreen(): ReactNode {
  const { t } = useTranslation();
  const { workplace } = useMembership();
  const approvals = useRead(approvalsApi.get, { id: workplace.id });
  const [problem, setProblem] = useState<Error | null>(null);

  function renderItem(item: ApprovalItem): ReactNode {
    if ("request" in item) return <RequestCard request={item.request} onSettled={setProblem} />;
    if ("dispute" in item) return <DisputeCard dispute={item.dispute} />;
    return <UnfinishedShiftCard shift={item.shift} />;
  }

  const footer = problem && <Problem error={problem} onDismiss={() => setProblem(null)} />;
  return (
    <Screen title={t("approvals.title")} subtitle={workplace.name} place="tab" footer={footer}>
      <List
        query={approvals}
        items={approvals.data && itemsOf(approvals.data)}
        keyOf={(item) => item.id}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t("approvals.empty")}
            hint={t("approvals.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
