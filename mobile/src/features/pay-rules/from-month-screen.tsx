import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Api } from "../../api/api.ts";
import { useWrite } from "../../api/use-api.ts";
import { Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Screen, Scroll, useGoBack } from "../../ui/screen.tsx";
import { QueryState } from "../../ui/states.tsx";
import { Text } from "../../ui/text.tsx";
import { MonthSwitcher, useShownMonth } from "../report/month-switcher.tsx";
import { useFormat } from "../workplace/membership.ts";

interface Props<Settings> {
  title: string;
  subtitle?: string;
  /** The settings in force in the shown month. */
  query: UseQueryResult<Settings>;
  save: (api: Api, changes: Partial<Settings>, settings: Settings) => Promise<unknown>;
  children: (settings: Settings, change: (changes: Partial<Settings>) => void) => ReactNode;
}

/** Settings that apply from a month that the manager picks. */
export function FromMonthScreen<Settings>({
  title,
  subtitle,
  query,
  save,
  children,
}: Props<Settings>): ReactNode {
  const { t } = useTranslation();
  const month = useFormat().month(useShownMonth());
  const onSuccess = useGoBack();
  const [changes, setChanges] = useState<Partial<Settings>>({});
  const write = useWrite((api, all: Settings) => save(api, changes, all));
  const settings = query.data && { ...query.data, ...changes };

  const footer = settings && (
    <>
      <Problem error={write.error} />
      <Button
        label={t("payRules.applyFrom", { month })}
        disabled={Object.keys(changes).length === 0}
        busy={write.isPending}
        onPress={() => write.mutate(settings, { onSuccess })}
      />
    </>
  );
  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      <MonthSwitcher monthsAhead={1} />
      <Scroll>
        <Text variant="caption">{t("payRules.earlierMonthsStay")}</Text>
        <QueryState query={query} />
        {settings && children(settings, (more) => setChanges({ ...changes, ...more }))}
      </Scroll>
    </Screen>
  );
}
