import { authApi } from "@staff-clock/core/api/auth";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../api/use-api.ts";
import { languageOf } from "../../i18n/i18n.ts";
import { useServices } from "../../services-context.ts";
import { Announcement, Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/layout.tsx";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { TextField } from "../../ui/text-field.tsx";
import { Text } from "../../ui/text.tsx";
import { useForm } from "../../ui/use-form.ts";

export function CodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email: string }>();
  return (
    <Screen title={t("signIn.checkMail")}>
      <Scroll>
        <CodeForm email={email} />
      </Scroll>
    </Screen>
  );
}

function CodeForm({ email }: { email: string }): ReactNode {
  const { t, i18n } = useTranslation();
  const { session } = useServices();
  const language = languageOf(i18n);
  const resend = useWrite((api) => api.call(authApi.requestCode, { body: { email, language } }));
  const form = useForm({
    schema: authApi.verifyCode.schema.body,
    start: { email, code: "" },
    send: (api, body) => api.call(authApi.verifyCode, { body }).then(session.start),
  });
  return (
    <Card>
      <Text>{t("signIn.codeSent", { email })}</Text>
      <TextField
        control={form.control}
        name="code"
        label={t("signIn.code")}
        kind="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Problem error={form.problem ?? resend.error} />
      <Button label={t("signIn.signIn")} busy={form.busy} onPress={form.submit} />
      {resend.isSuccess && <Announcement tone="accent" icon="mail" title={t("signIn.resent")} />}

      <Button
        look="quiet"
        label={t("signIn.resend")}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
    </Card>
  );
}
