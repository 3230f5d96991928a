import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconBadge } from "../../ui/icon.tsx";
import { Column, Row } from "../../ui/layout.tsx";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { Text } from "../../ui/text.tsx";
import { LanguageChoice } from "../settings/language-choice.tsx";
import { EmailForm } from "./email-form.tsx";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t("appName")} place="alone">
      <Scroll>
        <Row>
          <IconBadge name="radio-outline" size={64} />
          <Text color="neutral">{t("signIn.promise")}</Text>
        </Row>
        <EmailForm
          onSent={(email) => router.navigate({ pathname: "/enter-code", params: { email } })}
        />
        <Column fill />
        <LanguageChoice />
      </Scroll>
    </Screen>
  );
}
