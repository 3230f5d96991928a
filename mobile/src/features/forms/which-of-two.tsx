import { instantsShowing, wallClock } from "@staff-clock/core/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Choice } from "../../ui/choice.tsx";
import { useMembership } from "../workplace/membership.ts";

/** Shows only for a time in the hour that comes twice when the clocks go back. */
export function WhichOfTwo({
  value,
  onChange,
}: {
  value: Date;
  onChange: (value: Date) => void;
}): ReactNode {
  const { t } = useTranslation();
  const zone = useMembership().workplace.timezone;
  const [first, second] = instantsShowing(wallClock(value, zone), zone);
  if (!first || !second) return null;

  const options = [
    { value: first.getTime(), label: t("times.beforeChange") },
    { value: second.getTime(), label: t("times.afterChange") },
  ];
  return (
    <Choice
      label={t("times.twice")}
      options={options}
      value={value.getTime()}
      onChange={(ms) => onChange(new Date(ms))}
    />
  );
}
