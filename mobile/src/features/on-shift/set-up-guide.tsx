import { workplacesApi } from "@staff-clock/core/api/workplaces";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { IconBadge } from "../../ui/icon.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Section } from "../../ui/section.tsx";
import { useMembership } from "../workplace/membership.ts";

const STEPS = [
  { step: "tag", icon: "radio-outline", href: "/tags" },
  { step: "invite", icon: "person-add-outline", href: "/invite" },
  { step: "scan", icon: "time-outline", href: "/clock" },
] as const;

/** Leads a new manager to the first scan, and then goes away. */
export function SetUpGuide(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: done } = useRead(workplacesApi.getSetUp, { id: useMembership().workplace.id });
  if (!done || STEPS.every(({ step }) => done[step])) return null;

  return (
    <Section title={t("setUp.title")}>
      {STEPS.map(({ step, icon, href }) => (
        <ListRow
          key={step}
          leading={
            done[step] ? <IconBadge name="checkmark" /> : <IconBadge name={icon} tone="attention" />
          }
          title={t(`setUp.${step}`)}
          detail={done[step] ? t("setUp.done") : t(`setUp.${step}Hint`)}
          onPress={done[step] ? undefined : () => router.navigate(href)}
        />
      ))}
    </Section>
  );
}
