import type { Membership } from "@staff-clock/core/api/account";
import { useRouter } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../services-context.ts";
import { Avatar } from "../../ui/avatar.tsx";
import { IconBadge } from "../../ui/icon.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Section } from "../../ui/section.tsx";
import { Text } from "../../ui/text.tsx";
import { ConsentSetting } from "../location/consent-setting.tsx";
import { CreateOrJoin } from "../workplace/create-or-join-screen.tsx";
import { isManager, useAccount } from "../workplace/membership.ts";

interface Props {
  membership: Membership;
}

export function WorkplaceSettings({ membership }: Props): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { name, radiusM: metres } = membership.workplace;
  return (
    <Section title={name}>
      <Text variant="caption">{`${standing(t, membership)} · ${t("settings.radius", { metres })}`}</Text>
      {isManager(membership) && (
        <>
          <ListRow
            leading={<IconBadge name="radio-outline" />}
            title={t("tags.title")}
            detail={t("settings.tagsHint")}
            onPress={() => router.navigate("/tags")}
          />
          <ListRow
            leading={<IconBadge name="calculator-outline" />}
            title={t("payRules.title")}
            detail={t("payRules.hint")}
            onPress={() => router.navigate("/pay-rules")}
          />
        </>
      )}
      {membership.status === "active" && <ConsentSetting memberId={membership.id} />}
    </Section>
  );
}

export function OtherWorkplaces({ membership }: Props): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { chosenWorkplace } = useServices();
  const others = useAccount().data?.memberships.filter(({ id }) => id !== membership.id) ?? [];

  function switchTo({ workplace }: Membership): void {
    void chosenWorkplace.save(workplace.id);
    router.dismissTo("/");
  }

  return (
    <Section title={t("settings.otherWorkplaces")}>
      {others.map((other) => (
        <ListRow
          key={other.id}
          leading={<Avatar name={other.workplace.name} />}
          title={other.workplace.name}
          detail={standing(t, other)}
          onPress={() => switchTo(other)}
        />
      ))}
      <CreateOrJoin />
    </Section>
  );
}

function standing(t: TFunction, { status, role }: Membership): string {
  return status === "removed" ? t("staff.status.removed") : t(`staff.role.${role}`);
}
