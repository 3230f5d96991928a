import { membersApi, type StaffMember } from "@staff-clock/core/api/members";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../services-context.ts";
import { Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Screen, Scroll, useGoBack } from "../../ui/screen.tsx";
import { TextField } from "../../ui/text-field.tsx";
import { Text } from "../../ui/text.tsx";
import { useForm } from "../../ui/use-form.ts";
import { useMembership } from "../workplace/membership.ts";
import { InviteCard } from "./invite-card.tsx";

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [invited, setInvited] = useState<StaffMember | null>(null);
  return (
    <Screen title={t("staff.invite")}>
      {invited?.invite ? (
        <Scroll>
          <InviteCard name={invited.displayName} invite={invited.invite} />
          <Button
            look="secondary"
            label={t("staff.inviteAnother")}
            onPress={() => setInvited(null)}
          />
          <Button look="quiet" label={t("common.done")} onPress={goBack} />
        </Scroll>
      ) : (
        <NameForm onInvited={setInvited} />
      )}
    </Screen>
  );
}

function NameForm({ onInvited }: { onInvited: (member: StaffMember) => void }): ReactNode {
  const { t } = useTranslation();
  const params = { id: useMembership().workplace.id };
  const [id] = useState(useServices().device.randomId);
  const form = useForm({
    schema: membersApi.invite.schema.body,
    start: { displayName: "" },
    send: (api, body) => api.call(membersApi.invite, { params, body: { ...body, id } }),
    onDone: onInvited,
    guarded: true,
  });
  return (
    <Scroll>
      <TextField
        control={form.control}
        name="displayName"
        label={t("staff.name")}
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Text variant="caption">{t("staff.nameHint")}</Text>
      <Problem error={form.problem} />
      <Button label={t("staff.createCode")} busy={form.busy} onPress={form.submit} />
      <Text variant="caption">{t("staff.noPhone")}</Text>
    </Scroll>
  );
}
