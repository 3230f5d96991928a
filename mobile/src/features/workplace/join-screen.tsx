import { membersApi } from "@staff-clock/core/api/members";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../services-context.ts";
import { Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { TextField } from "../../ui/text-field.tsx";
import { Text } from "../../ui/text.tsx";
import { useForm } from "../../ui/use-form.ts";
import { enterWorkplace } from "./membership.ts";

export function JoinScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const form = useForm({
    schema: membersApi.acceptInvite.schema.body,
    start: { code: "" },
    async send(api, body) {
      const { workplaceId } = await api.call(membersApi.acceptInvite, { body });
      await enterWorkplace(services, workplaceId);
    },
    onDone: () => router.dismissTo("/"),
  });
  return (
    <Screen title={t("workplace.join")}>
      <Scroll>
        <Text color="neutral">{t("workplace.askForCode")}</Text>
        <TextField
          control={form.control}
          name="code"
          label={t("workplace.inviteCode")}
          kind="code"
          keyboardType="ascii-capable"
          autoCapitalize="characters"
          autoFocus
          onSubmitEditing={form.submit}
        />
        <Problem error={form.problem} />
        <Button label={t("workplace.joinNow")} busy={form.busy} onPress={form.submit} />
      </Scroll>
    </Screen>
  );
}
