import type { ShiftDetail } from "@staff-clock/core/api/shifts";
import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Row } from "../../ui/layout.tsx";
import { DisputeCard, RequestCard } from "../approvals/approval-cards.tsx";
import { isManager, useMembership } from "../workplace/membership.ts";
import { NewsForOwner } from "./news-for-owner.tsx";

/** What the viewer can do about this shift, with whatever awaits them first. */
export function ShiftActions({ shift }: { shift: ShiftDetail }): ReactNode {
  const me = useMembership();
  const mayRequest = me.status === "active" && shift.status !== "voided";
  return (
    <>
      {shift.memberId === me.id && <NewsForOwner shift={shift} />}
      {isManager(me) ? (
        <ManagerActions shift={shift} />
      ) : (
        mayRequest && <EmployeeActions shift={shift} />
      )}
    </>
  );
}

function ManagerActions({ shift }: { shift: ShiftDetail }): ReactNode {
  const { t } = useTranslation();
  const open = useOpener(shift);
  const [problem, setProblem] = useState<Error | null>(null);
  const pending = shift.requests.find(({ state }) => state === "pending");
  const disputes = shift.changes.filter((change) => change.awaitsReply);
  // Their cards lead to an edit that answers them, where a plain one would sweep them aside.
  const hasOwnEditButton = pending !== undefined || disputes.length > 0;
  return (
    <>
      {pending && <RequestCard request={pending} onSettled={setProblem} />}
      <Problem error={problem} />
      {disputes.map((dispute) => (
        <DisputeCard key={dispute.id} dispute={dispute} />
      ))}
      {shift.status !== "voided" && (
        <Row gap="s" wrap>
          {!shift.endAt && !shift.claimedEndAt && (
            <Button grow label={t("corrections.close")} onPress={() => open("edit?close=yes")} />
          )}
          {!hasOwnEditButton && (
            <Button
              grow
              look="secondary"
              label={t("corrections.edit")}
              onPress={() => open("edit")}
            />
          )}
          <Button grow look="harmful" label={t("corrections.void")} onPress={() => open("void")} />
        </Row>
      )}
    </>
  );
}

function EmployeeActions({ shift }: { shift: ShiftDetail }): ReactNode {
  const { t } = useTranslation();
  const open = useOpener(shift);
  const claimLabel =
    shift.status === "open" ? t("corrections.alreadyLeft") : t("approvals.setExit");
  return (
    <Row gap="s" wrap>
      {!shift.endAt && !shift.claimedEndAt && (
        <Button grow label={claimLabel} onPress={() => open("forgotten-exit")} />
      )}
      <Button
        grow
        look="secondary"
        label={t("corrections.request")}
        onPress={() => open("request")}
      />
    </Row>
  );
}

function useOpener({ id }: ShiftDetail): (screen: string) => void {
  const router = useRouter();
  return (screen) => router.navigate(`/shifts/${id}/${screen}`);
}
