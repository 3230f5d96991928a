import type { Membership } from "@staff-clock/core/api/account";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconBadge } from "../../ui/icon.tsx";
import { Card, Column } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { Text } from "../../ui/text.tsx";
import { ConsentSetting } from "../location/consent-setting.tsx";
import { isManager, useAccount, useChosenMembership } from "../workplace/membership.ts";
import { LanguageChoice } from "./language-choice.tsx";
import { SignOutButton } from "./sign-out-button.tsx";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const email = useAccount().data?.email ?? "";
  const membership = useChosenMembership();
  return (
    <Screen title={t("settings.title")}>
      <Scroll>
        {membership && <WorkplaceSettings membership={membership} />}
        <Card>
          <LanguageChoice />
        </Card>
        <Card>
          <Text>{t("settings.signedInAs", { email })}</Text>
          <SignOutButton />
        </Card>
      </Scroll>
    </Screen>
  );
}

function WorkplaceSettings({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { role, workplace } = membership;
  return (
    <Column gap="s">
      <ListRow
        leading={<IconBadge name="storefront-outline" />}
        title={workplace.name}
        detail={`${t(`staff.role.${role}`)} · ${t("settings.radius", { metres: workplace.radiusM })}`}
      />
      {isManager(membership) && (
        <ListRow
          leading={<IconBadge name="radio-outline" />}
          title={t("tags.title")}
          detail={t("settings.tagsHint")}
          onPress={() => router.navigate("/tags")}
        />
      )}
      {membership.status === "active" && <ConsentSetting memberId={membership.id} />}
    </Column>
  );
}
