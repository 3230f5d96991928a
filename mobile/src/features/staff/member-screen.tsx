import { membersApi } from "@staff-clock/core/api/members";
import { shiftsApi } from "@staff-clock/core/api/shifts";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { LinkBanner } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Row } from "../../ui/layout.tsx";
import { Screen } from "../../ui/screen.tsx";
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
    <Screen title={displayName} action={manage} footer={<RecordButtons memberId={id} />}>
      <MemberMonth
        memberId={id}
        header={
          status === "invited" && (
            <LinkBanner
              tone="neutral"
              icon="key"
              title={t("people.notJoined")}
              href={`/members/${id}/manage`}
            />
          )
        }
      />
    </Screen>
  );
}

function RecordButtons({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openShifts = useRead(shiftsApi.listOpen, { id: useMembership().workplace.id });
  const openShift = openShifts.data?.find((shift) => shift.memberId === memberId);
  const addShift = `/members/${memberId}/add-shift`;
  const clocking = openShift
    ? { label: t("corrections.close"), href: `/shifts/${openShift.id}/edit?close=yes` }
    : { label: t("corrections.clockIn"), href: `${addShift}?open=yes` };
  return (
    <Row gap="s">
      <Button grow label={clocking.label} onPress={() => router.navigate(clocking.href)} />
      <Button
        grow
        look="secondary"
        label={t("corrections.add")}
        onPress={() => router.navigate(addShift)}
      />
    </Row>
  );
}
