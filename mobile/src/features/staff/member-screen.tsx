import { membersApi, type Member } from "@staff-clock/core/api/members";
import { shiftsApi } from "@staff-clock/core/api/shifts";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { Banner, LinkBanner } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Row } from "../../ui/layout.tsx";
import { Screen } from "../../ui/screen.tsx";
import { useShownMonth } from "../report/month-switcher.tsx";
import { MemberMonth } from "../shifts/member-month.tsx";
import { useMembership } from "../workplace/membership.ts";

export function MemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { displayName = "", status } = useRead(membersApi.get, { id }).data ?? {};
  const { t } = useTranslation();
  const router = useRouter();
  const manage = (
    <Button
      look="quiet"
      label={t("people.manage")}
      onPress={() => router.navigate(`/members/${id}/manage`)}
    />
  );
  return (
    <Screen
      title={displayName}
      action={manage}
      footer={<RecordButtons memberId={id} status={status} />}
    >
      <MemberMonth memberId={id} header={<StatusBanner memberId={id} status={status} />} />
    </Screen>
  );
}

interface Props {
  memberId: string;
  status: Member["status"] | undefined;
}

function StatusBanner({ memberId, status }: Props): ReactNode {
  const { t } = useTranslation();
  if (status === "removed") {
    return <Banner tone="neutral" icon="archive" title={t("people.removed")} />;
  }
  if (status !== "invited") return null;

  const href = `/members/${memberId}/manage`;
  return <LinkBanner tone="neutral" icon="key" title={t("people.notJoined")} href={href} />;
}

function RecordButtons({ memberId, status }: Props): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openShifts = useRead(shiftsApi.listOpen, { id: useMembership().workplace.id });
  const openShift = openShifts.data?.find((shift) => shift.memberId === memberId);
  const month = useShownMonth();
  const addShift = `/members/${memberId}/add-shift`;
  const clocking = openShift
    ? { label: t("corrections.close"), href: `/shifts/${openShift.id}/edit?close=yes` }
    : { label: t("corrections.clockIn"), href: `${addShift}?open=yes` };
  return (
    <Row gap="s">
      {(openShift || status !== "removed") && (
        <Button grow label={clocking.label} onPress={() => router.navigate(clocking.href)} />
      )}
      <Button
        grow
        look="secondary"
        label={t("corrections.add")}
        onPress={() => router.navigate(`${addShift}?month=${month}`)}
      />
    </Row>
  );
}
