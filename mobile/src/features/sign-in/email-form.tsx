import { authApi } from "@staff-clock/core/api/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { languageOf } from "../../i18n/i18n.ts";
import { Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/layout.tsx";
import { TextField } from "../../ui/text-field.tsx";
import { Text } from "../../ui/text.tsx";
import { useForm } from "../../ui/use-form.ts";

export function EmailForm({ onSent }: { onSent: (email: string) => void }): ReactNode {
  const { t, i18n } = useTranslation();
  const form = useForm({
    schema: authApi.requestCode.schema.body.pick({ email: true }),
    start: { email: "" },
    async send(api, typed) {
      await api.call(authApi.requestCode, { body: { ...typed, language: languageOf(i18n) } });
      return typed.email;
    },
    onDone: onSent,
  });
  return (
    <Card>
      <TextField
        control={form.control}
        name="email"
        label={t("signIn.email")}
        kind="address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Text variant="caption">{t("signIn.noPassword")}</Text>
      <Problem error={form.problem} />
      <Button label={t("signIn.sendCode")} busy={form.busy} onPress={form.submit} />
    </Card>
  );
}
