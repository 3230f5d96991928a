import type { Membership } from "@staff-clock/core/api/account";
import { membersApi } from "@staff-clock/core/api/members";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { useServices } from "../../services-context.ts";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/layout.tsx";
import { QueryState } from "../../ui/states.tsx";
import { Text } from "../../ui/text.tsx";
import { MemberAction } from "../staff/member-actions.tsx";
import { isManager } from "../workplace/membership.ts";

/** What a workplace's last manager must do, or should, before their account goes. */
export function HandOver({ me }: { me: Membership }): ReactNode {
  const { t } = useTranslation();
  const staff = useRead(membersApi.list, { id: me.workplace.id });
  if (!staff.data) return <QueryState query={staff} />;

  const others = staff.data.filter(({ id, status }) => id !== me.id && status === "active");
  if (others.some(isManager)) return null;
  if (others.length === 0) return <LastExport me={me} />;
  return (
    <Card>
      <Text variant="strong" color="attention">
        {t("deletion.handOver", { workplace: me.workplace.name })}
      </Text>
      {others.map((member) => (
        <MemberAction key={member.id} action="promote" member={member} label={member.displayName} />
      ))}
    </Card>
  );
}

function LastExport({ me: { workplace } }: { me: Membership }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { chosenWorkplace } = useServices();

  function openReport(): void {
    void chosenWorkplace.save(workplace.id);
    router.dismissTo("/report");
  }

  return (
    <Card>
      <Text variant="strong" color="attention">
        {t("deletion.closes", { workplace: workplace.name })}
      </Text>
      <Button
        look="secondary"
        icon="share-outline"
        label={t("deletion.exportFirst")}
        onPress={openReport}
      />
    </Card>
  );
}
