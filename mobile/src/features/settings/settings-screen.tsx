import { PRIVACY_PATH } from "@staff-clock/core/api/account";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { languageOf } from "../../i18n/i18n.ts";
import { useServices } from "../../services-context.ts";
import { IconBadge } from "../../ui/icon.tsx";
import { Card } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { Section } from "../../ui/section.tsx";
import { Text } from "../../ui/text.tsx";
import { useAccount, useChosenMembership } from "../workplace/membership.ts";
import { LanguageChoice } from "./language-choice.tsx";
import { SignOutButton } from "./sign-out-button.tsx";
import { OtherWorkplaces, WorkplaceSettings } from "./workplace-settings.tsx";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const membership = useChosenMembership();
  return (
    <Screen title={t("settings.title")}>
      <Scroll>
        {membership && <WorkplaceSettings membership={membership} />}
        <Card>
          <LanguageChoice />
        </Card>
        {membership && <OtherWorkplaces membership={membership} />}
        <AccountSettings />
      </Scroll>
    </Screen>
  );
}

function AccountSettings(): ReactNode {
  const { t, i18n } = useTranslation();
  const router = useRouter();
  const email = useAccount().data?.email ?? "";
  const privacyUrl = `${useServices().device.network.serverUrl}${PRIVACY_PATH}?lang=${languageOf(i18n)}`;
  return (
    <Section title={t("settings.account")}>
      <Card>
        <Text>{t("settings.signedInAs", { email })}</Text>
        <SignOutButton />
      </Card>
      <ListRow
        leading={<IconBadge name="shield-checkmark-outline" />}
        title={t("settings.privacy")}
        onPress={() => void Linking.openURL(privacyUrl)}
      />
      <ListRow
        leading={<IconBadge name="trash-outline" tone="harm" />}
        title={t("deletion.title")}
        onPress={() => router.navigate("/delete-account")}
      />
    </Section>
  );
}
