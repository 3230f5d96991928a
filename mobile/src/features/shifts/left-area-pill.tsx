import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "../../ui/pill.tsx";
import { useFormat } from "../workplace/membership.ts";

export function LeftAreaPill({ at }: { at: Date }): ReactNode {
  const { t } = useTranslation();
  const time = useFormat().time(at);
  return <Pill tone="attention" label={t("location.leftArea", { time })} />;
}
