import { approvalsApi } from "@staff-clock/core/api/approvals";
import type { Change } from "@staff-clock/core/api/changes";
import type { ShiftDetail } from "@staff-clock/core/api/shifts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KEPT_OFFLINE } from "../../api/record-cache.ts";
import { useRead } from "../../api/use-api.ts";
import { Banner } from "../../ui/banner.tsx";
import { UnansweredEdit, UnansweredEditsLink } from "../corrections/unanswered-edit.tsx";

/** What awaits the person whose shift it is. Once that is answered, it leads on to their next. */
export function NewsForOwner({ shift }: { shift: ShiftDetail }): ReactNode {
  const inbox = useRead(approvalsApi.getInbox, { id: shift.memberId }, KEPT_OFFLINE).data;
  const elsewhere = inbox?.unansweredEdits.filter(({ shiftId }) => shiftId !== shift.id) ?? [];
  const unanswered = shift.changes.filter((change) => change.awaitsAnswer).reverse();
  const lastToMoveTimes = shift.changes.findLast(({ start, end }) => start ?? end);
  const latest = shift.changes.at(-1);
  return (
    <>
      {latest?.action === "replied" && <Reply reply={latest} />}
      {unanswered.map((change) => (
        <UnansweredEdit
          key={change.id}
          change={change}
          isOvertaken={change !== latest && change !== lastToMoveTimes}
        />
      ))}
      {unanswered.length === 0 && <UnansweredEditsLink edits={elsewhere} />}
    </>
  );
}

function Reply({ reply: { actorName, reason } }: { reply: Change }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon="chatbubble"
      title={t("log.action.replied", { name: actorName })}
      detail={t("log.quote", { words: reason })}
    />
  );
}
