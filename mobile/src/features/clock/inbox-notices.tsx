import { approvalsApi } from "@staff-clock/core/api/approvals";
import { dateToShow, type CorrectionRequest } from "@staff-clock/core/api/requests";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KEPT_OFFLINE } from "../../api/record-cache.ts";
import { useRead } from "../../api/use-api.ts";
import { LinkBanner } from "../../ui/banner.tsx";
import { useFormat, useMembership } from "../workplace/membership.ts";

/** What awaits the employee. One line of each kind, so that the button stays in reach. */
export function InboxNotices(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: inbox } = useRead(approvalsApi.getInbox, { id: useMembership().id }, KEPT_OFFLINE);
  if (!inbox) return null;

  const [edit] = inbox.unansweredEdits;
  const [shift] = inbox.shiftsNeedingExit;
  return (
    <>
      {edit && (
        <LinkBanner
          tone="attention"
          icon="create"
          title={t("inbox.edits", { count: inbox.unansweredEdits.length })}
          href={`/shifts/${edit.shiftId}`}
        />
      )}
      {shift && (
        <LinkBanner
          tone="attention"
          icon="time"
          title={t("inbox.needsExit", { day: format.day(shift.startAt) })}
          href={`/shifts/${shift.id}/forgotten-exit`}
        />
      )}
      <RequestsNotice requests={inbox.requests} />
    </>
  );
}

function RequestsNotice({ requests }: { requests: CorrectionRequest[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const latest = requests.at(-1);
  if (!latest) return null;

  const count = requests.filter(({ state }) => state === "pending").length;
  const title =
    latest.state === "rejected"
      ? t("inbox.rejected", { day: format.day(dateToShow(latest)) })
      : t("inbox.pending", { count });
  return <LinkBanner tone="neutral" icon="paper-plane" title={title} href="/my-requests" />;
}
