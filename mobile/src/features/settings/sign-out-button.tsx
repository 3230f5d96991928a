import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../services-context.ts";
import { Button } from "../../ui/button.tsx";
import { useOutboxEntries } from "../clock/use-clock.ts";

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { device, signOut } = useServices();
  const count = useOutboxEntries().filter((entry) => entry.kind === "scan").length;
  const { mutate, isPending } = useMutation({ mutationFn: askThenSignOut });

  async function askThenSignOut(): Promise<void> {
    const confirmed = await device.dialogs.confirm({
      title: t("settings.signOutTitle"),
      message: count > 0 ? t("settings.scansWaiting", { count }) : t("settings.signOutMessage"),
      confirmLabel: t("settings.signOut"),
      cancelLabel: t("common.cancel"),
      destructive: count > 0,
    });
    if (confirmed) await signOut();
  }

  return (
    <Button
      look="secondary"
      icon="log-out-outline"
      label={t("settings.signOut")}
      busy={isPending}
      onPress={mutate}
    />
  );
}
