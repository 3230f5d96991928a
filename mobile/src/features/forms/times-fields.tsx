import { periodOfMonth } from "@staff-clock/core/calendar";
import { MAX_SHIFT_MS } from "@staff-clock/core/shift-times";
import {
  addMs,
  DAY_MS,
  earlierOf,
  HOUR_MS,
  MINUTE_MS,
  minutesBetween,
} from "@staff-clock/core/time";
import type { ReactNode } from "react";
import { useController, type Control, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/banner.tsx";
import { useNow } from "../../ui/use-now.ts";
import { useShownMonth } from "../report/month-switcher.tsx";
import { useFormat, useMembership } from "../workplace/membership.ts";
import { endFollowing } from "./picked-time.ts";
import { TimeField } from "./time-field.tsx";
import type { PickedTimes, TypedTimes } from "./times-schema.ts";

const USUAL_SHIFT_MS = 8 * HOUR_MS;

export interface TimesFieldsProps {
  /** Asks for this time alone. The other is settled. */
  only?: "start" | "end";
  suggestedEnd?: Date | null;
  /** Offers to take the end away, leaving the shift open. */
  mayLeaveOpen?: boolean;
}

type Props = TimesFieldsProps & { control: Control<TypedTimes, unknown, FieldValues> };

export function TimesFields({ control, only, suggestedEnd, mayLeaveOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const zone = useMembership().workplace.timezone;
  // Opened from an earlier month, an empty form starts in that month.
  const lastNoon = addMs(periodOfMonth(useShownMonth(), zone).until, -DAY_MS / 2);
  const start = useController({ control, name: "startAt", rules: { deps: "endAt" } });
  const end = useController({ control, name: "endAt" });
  const [startAt, endAt] = [start.field.value, end.field.value];

  // A time that is not drawn cannot show its own error.
  const startError = start.fieldState.error ?? (only && end.fieldState.error);
  const endError = end.fieldState.error ?? (only && start.fieldState.error);

  function changeStart(value: Date | null): void {
    if (!only && value && endAt) end.field.onChange(endFollowing(value, endAt, zone));
    start.field.onChange(value);
  }

  const afterStart = (ms: number): Date => (startAt ? earlierOf(addMs(startAt, ms), now) : now);
  const beforeEnd = (ms: number): Date => addMs(endAt ?? now, -ms);
  return (
    <>
      {only !== "end" && (
        <TimeField
          label={t("shifts.start")}
          value={startAt}
          suggestion={endAt ? beforeEnd(USUAL_SHIFT_MS) : earlierOf(lastNoon, now)}
          bounds={only ? { min: beforeEnd(MAX_SHIFT_MS), max: beforeEnd(0) } : { max: now }}
          error={startError?.message}
          onChange={changeStart}
        />
      )}
      {only !== "start" && (
        <TimeField
          label={t("shifts.end")}
          value={endAt}
          suggestion={suggestedEnd ?? afterStart(USUAL_SHIFT_MS)}
          bounds={{ min: startAt ?? undefined, max: afterStart(MAX_SHIFT_MS) }}
          error={endError?.message}
          onChange={(value) => end.field.onChange(value)}
        />
      )}
      <Length
        startAt={startAt}
        endAt={endAt}
        onLeaveOpen={mayLeaveOpen ? () => end.field.onChange(null) : null}
      />
    </>
  );
}

function Length({
  startAt,
  endAt,
  onLeaveOpen,
}: PickedTimes & { onLeaveOpen: (() => void) | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!endAt && onLeaveOpen) {
    return <Banner tone="neutral" icon="play" title={t("times.staysOpen")} />;
  }
  if (!startAt || !endAt || endAt <= startAt) return null;

  const title = t("times.length", { length: format.length(minutesBetween(startAt, endAt)) });
  const action = onLeaveOpen && { label: t("times.leaveOpen"), onPress: onLeaveOpen };
  return <Banner tone="accent" icon="hourglass-outline" title={title} action={action} />;
}
