import { accountApi } from "@staff-clock/core/api/account";
import { DELETION_WORDS, deletionWordSchema } from "@staff-clock/core/typed-input";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { languageOf } from "../../i18n/i18n.ts";
import { useServices } from "../../services-context.ts";
import type { Services } from "../../services.ts";
import { Banner, Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { TextField } from "../../ui/text-field.tsx";
import { Text } from "../../ui/text.tsx";
import { useForm } from "../../ui/use-form.ts";
import { useOutboxEntries } from "../clock/use-clock.ts";
import { isManager, useAccount } from "../workplace/membership.ts";
import { HandOver } from "./hand-over.tsx";

const schema = z.object({ word: deletionWordSchema });

export function DeleteAccountScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const managed = useAccount().data?.memberships.filter(isManager) ?? [];
  const form = useForm({ schema, start: { word: "" }, send: () => deleteAccount(services) });
  // Once the account is gone, nobody could ever send them.
  const hasWaitingScans = useOutboxEntries().some(({ kind }) => kind === "scan");
  const word = DELETION_WORDS[languageOf(i18n)];
  return (
    <Screen title={t("deletion.title")}>
      <Scroll>
        <Text>{t("deletion.erased")}</Text>
        <Text>{t("deletion.kept")}</Text>
        {managed.map((me) => (
          <HandOver key={me.id} me={me} />
        ))}
        <TextField
          control={form.control}
          name="word"
          label={t("deletion.confirm", { word })}
          autoCorrect={false}
          autoCapitalize="characters"
        />
        {hasWaitingScans && (
          <Banner tone="attention" icon="cloud-upload" title={t("deletion.scansWaiting")} />
        )}
        <Problem error={form.problem} />
        <Button
          look="harmful"
          label={t("deletion.deleteNow")}
          busy={form.busy}
          disabled={hasWaitingScans}
          onPress={form.submit}
        />
      </Scroll>
    </Screen>
  );
}

async function deleteAccount({ api, session }: Services): Promise<void> {
  await api.call(accountApi.delete);
  await session.end();
}
