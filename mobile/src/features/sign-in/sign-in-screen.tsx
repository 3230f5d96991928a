import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconBadge } from "../../ui/icon.tsx";
import { Column, Row } from "../../ui/layout.tsx";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { Text } from "../../ui/text.tsx";
import { LanguageChoice } from "../settings/language-choice.tsx";
import { CodeForm } from "./code-form.tsx";
import { EmailForm } from "./email-form.tsx";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ email, isCodeSent }, setStep] = useState({ email: "", isCodeSent: false });
  return (
    <Screen title={t("appName")} place="alone">
      <Scroll>
        <Row>
          <IconBadge name="radio-outline" size={64} />
          <Text color="neutral">{t("signIn.promise")}</Text>
        </Row>
        {isCodeSent ? (
          <CodeForm email={email} onChangeAddress={() => setStep({ email, isCodeSent: false })} />
        ) : (
          <EmailForm email={email} onSent={(to) => setStep({ email: to, isCodeSent: true })} />
        )}
        <Column fill />
        <LanguageChoice />
      </Scroll>
    </Screen>
  );
}
