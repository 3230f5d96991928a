import { membersApi, type StaffMember } from "@staff-clock/core/api/members";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { Avatar } from "../../ui/avatar.tsx";
import { Button } from "../../ui/button.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { List } from "../../ui/list.tsx";
import { Pill } from "../../ui/pill.tsx";
import { Screen } from "../../ui/screen.tsx";
import { Text } from "../../ui/text.tsx";
import { useMembership } from "../workplace/membership.ts";

const STATUS_TONES = { invited: "attention", active: "accent", removed: "neutral" } as const;

export function StaffScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { workplace } = useMembership();
  const staff = useRead(membersApi.list, { id: workplace.id });
  const invite = (
    <Button
      icon="person-add"
      label={t("staff.invite")}
      onPress={() => router.navigate("/invite")}
    />
  );
  return (
    <Screen title={t("staff.title")} subtitle={workplace.name} place="tab" footer={invite}>
      <List
        query={staff}
        items={staff.data && removedLast(staff.data)}
        keyOf={(member) => member.id}
        renderItem={(member) => <StaffRow member={member} />}
        header={staff.data?.length === 1 && <Text color="neutral">{t("staff.onlyYou")}</Text>}
      />
    </Screen>
  );
}

function removedLast(staff: StaffMember[]): StaffMember[] {
  const current = staff.filter(({ status }) => status !== "removed");
  return [...current, ...staff.filter(({ status }) => status === "removed")];
}

function StaffRow({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      pills={
        <>
          <Pill tone={STATUS_TONES[member.status]} label={t(`staff.status.${member.status}`)} />
          {member.role === "manager" && <Pill tone="neutral" label={t("staff.role.manager")} />}
        </>
      }
      onPress={() => router.navigate(`/members/${member.id}`)}
    />
  );
}
