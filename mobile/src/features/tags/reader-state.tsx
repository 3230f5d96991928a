import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../services-context.ts";
import { Announcement } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Sheet } from "../../ui/sheet.tsx";
import { EmptyState } from "../../ui/states.tsx";
import type { TagReader } from "./use-tag-reader.ts";

/** The prompt during a read, where the system shows none, or why the last read failed. */
export function ReaderState({ reader: { state, cancel } }: { reader: TagReader }): ReactNode {
  const { t } = useTranslation();
  const { hasSystemSheet, openSettings } = useServices().device.nfc;

  switch (state) {
    case "idle":
      return null;
    case "reading":
      return hasSystemSheet ? null : <Prompt onCancel={cancel} />;
    case "unreadable":
      return <Announcement tone="attention" title={t("nfc.unreadable")} />;
    case "missing":
      return <Announcement tone="attention" title={t("nfc.unavailable")} />;
    case "off": {
      const action = openSettings && { label: t("nfc.turnOn"), onPress: openSettings };
      return <Announcement tone="attention" title={t("nfc.unavailable")} action={action} />;
    }
  }
}

function Prompt({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onCancel}>
      <EmptyState icon="radio-outline" title={t("nfc.ready")} hint={t("nfc.prompt")} />
      <Button look="secondary" label={t("common.cancel")} onPress={onCancel} />
    </Sheet>
  );
}
