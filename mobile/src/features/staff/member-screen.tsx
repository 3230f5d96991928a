import { membersApi } from "@staff-clock/core/api/members";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useRead } from "../../api/use-api.ts";
import { Screen } from "../../ui/screen.tsx";
import { MemberMonth } from "../shifts/member-month.tsx";
import { useMembership } from "../workplace/membership.ts";
import { InviteCard } from "./invite-card.tsx";

export function MemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { workplace } = useMembership();
  const staff = useRead(membersApi.list, { id: workplace.id });
  const { displayName = "", invite } = staff.data?.find((member) => member.id === id) ?? {};
  return (
    <Screen title={displayName} subtitle={workplace.name}>
      <MemberMonth
        memberId={id}
        header={invite && <InviteCard name={displayName} invite={invite} />}
      />
    </Screen>
  );
}
