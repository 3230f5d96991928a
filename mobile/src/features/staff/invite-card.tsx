import type { Invite } from "@staff-clock/core/api/members";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "../../services-context.ts";
import { Announcement } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Card } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { useFormat, useMembership } from "../workplace/membership.ts";

export function InviteCard({ name, invite }: { name: string; invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices().device;
  const workplace = useMembership().workplace.name;
  const until = useFormat().dayAndTime(invite.expiresAt);
  const message = t("staff.inviteMessage", { name, workplace, code: invite.code, until });
  const share = useMutation({ mutationFn: () => sharing.shareText(message) });
  return (
    <Card>
      <Text centered>{t("staff.codeFor", { name })}</Text>
      <Text variant="display" centered selectable style={styles.code}>
        {invite.code}
      </Text>
      <Text variant="caption" centered>
        {t("staff.codeValid", { until })}
      </Text>
      {share.isError && <Announcement tone="harm" title={t("common.shareFailed")} />}
      <Button icon="share-outline" label={t("staff.shareCode")} onPress={share.mutate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4, writingDirection: "ltr" },
});
