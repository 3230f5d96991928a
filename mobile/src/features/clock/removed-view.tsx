import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/banner.tsx";
import { Scroll } from "../../ui/screen.tsx";
import { OtherWorkplaces } from "../settings/workplace-settings.tsx";
import { useMembership } from "../workplace/membership.ts";
import { InboxNotices } from "./inbox-notices.tsx";
import { OutboxNotices } from "./outbox-notices.tsx";

/** Someone who has left the staff still answers edits, and hears of their last scans. */
export function RemovedView(): ReactNode {
  const { t } = useTranslation();
  const me = useMembership();
  return (
    <Scroll refreshable>
      <Banner
        tone="neutral"
        icon="archive"
        title={t("refusals.member_removed")}
        detail={t("people.stillYours")}
      />
      <OutboxNotices isScanning={false} />
      <InboxNotices />
      <OtherWorkplaces membership={me} />
    </Scroll>
  );
}
