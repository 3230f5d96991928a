import { approvalsApi } from "@staff-clock/core/api/approvals";
import { dateToShow, type CorrectionRequest } from "@staff-clock/core/api/requests";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KEPT_OFFLINE } from "../../api/record-cache.ts";
import { useRead } from "../../api/use-api.ts";
import { LinkBanner } from "../../ui/banner.tsx";
import { UnansweredEditsLink } from "../corrections/unanswered-edit.tsx";
import { useFormat, useMembership } from "../workplace/membership.ts";

/** What awaits the employee. One line of each kind, so that the button stays in reach. */
export function InboxNotices(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: inbox } = useRead(approvalsApi.getInbox, { id: useMembership().id }, KEPT_OFFLINE);
  if (!inbox) return null;

  const [shift] = inbox.shiftsNeedingExit;
  const reply = inbox.replies.at(-1);
  return (
    <>
      <UnansweredEditsLink edits={inbox.unansweredEdits} />
      {shift && (
        <LinkBanner
          tone="attention"
          icon="time"
          title={t("inbox.needsExit", { day: format.day(shift.startAt) })}
          href={`/shifts/${shift.id}/forgotten-exit`}
        />
      )}
      {reply && (
        <LinkBanner
          tone="neutral"
          icon="chatbubble"
          title={t("inbox.replied")}
          href={`/shifts/${reply.shiftId}`}
        />
      )}
      <RequestsNotice requests={inbox.requests} />
    </>
  );
}

function RequestsNotice({ requests }: { requests: CorrectionRequest[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const count = requests.filter(({ state }) => state === "pending").length;
  const rejected = requests.find(({ state }) => state === "rejected");
  const link = { tone: "neutral", href: "/my-requests" } as const;
  return (
    <>
      {rejected && (
        <LinkBanner
          {...link}
          icon="close-circle"
          title={t("inbox.rejected", { day: format.day(dateToShow(rejected)) })}
        />
      )}
      {count > 0 && (
        <LinkBanner {...link} icon="paper-plane" title={t("inbox.pending", { count })} />
      )}
    </>
  );
}
