import type { Difference, MemberTotals, Warning } from "@staff-clock/core/api/reports";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../ui/avatar.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Pill } from "../../ui/pill.tsx";
import { Text } from "../../ui/text.tsx";
import { useFormat } from "../workplace/membership.ts";
import { describeDifference } from "./describe-difference.ts";
import { useShownMonth } from "./month-switcher.tsx";

export function WarningRow({ warning }: { warning: Warning }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  return (
    <ListRow
      title={warning.displayName}
      detail={format.dayAndTime(warning.at)}
      pills={<Pill tone="attention" label={t(`report.warning.${warning.kind}`)} />}
      onPress={() => router.navigate(screenThatFixes(warning))}
    />
  );
}

function screenThatFixes({ kind, shiftId }: Warning): string {
  if (!shiftId) return "/approvals";
  const lacksEnd = kind === "open_shift" || kind === "needs_exit_time";
  return lacksEnd ? `/shifts/${shiftId}/edit?close=yes` : `/shifts/${shiftId}`;
}

export function DifferenceRow({ difference }: { difference: Difference }): ReactNode {
  const { t } = useTranslation();
  const openMonth = useMonthOpener(difference.memberId);
  return (
    <ListRow
      title={difference.displayName}
      detail={describeDifference(t, difference)}
      onPress={openMonth}
    />
  );
}

export function MemberRow({ member }: { member: MemberTotals }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const openMonth = useMonthOpener(member.memberId);
  const count = member.noticeCount;
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      detail={t("report.days", { count: member.daysWorked })}
      pills={count > 0 && <Pill tone="attention" label={t("report.notices", { count })} />}
      trailing={<Text variant="strong">{format.hours(member.minutes)}</Text>}
      onPress={openMonth}
    />
  );
}

function useMonthOpener(memberId: string): () => void {
  const router = useRouter();
  const month = useShownMonth();
  return () => router.navigate(`/members/${memberId}?month=${month}`);
}
