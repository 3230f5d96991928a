import { dateOf } from "@staff-clock/core/calendar";
import { MINUTE_MS, minutesBetween, msBetween, SECOND_MS } from "@staff-clock/core/time";
import { Duration } from "luxon";
import type { ReactNode } from "react";
import { Text } from "../../ui/text.tsx";
import { useNow } from "../../ui/use-now.ts";
import { useFormat, useMembership } from "../workplace/membership.ts";

// Each timer is a component of its own, so that a tick redraws nothing else.

export function ElapsedSeconds({ since }: { since: Date }): ReactNode {
  const { spoken, drawn } = useElapsed(since, SECOND_MS, "h:mm:ss");
  return (
    <Text variant="display" color="accent" centered role="timer" aria-label={spoken}>
      {drawn}
    </Text>
  );
}

export function ElapsedMinutes({ since }: { since: Date }): ReactNode {
  const { spoken, drawn } = useElapsed(since, 10 * SECOND_MS, "h:mm");
  return (
    <Text variant="heading" color="accent" role="timer" aria-label={spoken}>
      {drawn}
    </Text>
  );
}

/** A start's time, with its day if that is not today. */
export function useStartLabel(startAt: Date): string {
  const format = useFormat();
  const { timezone } = useMembership().workplace;
  const isToday = dateOf(startAt, timezone) === dateOf(useNow(MINUTE_MS), timezone);
  return isToday ? format.time(startAt) : format.dayAndTime(startAt);
}

function useElapsed(
  since: Date,
  tickMs: number,
  pattern: string,
): { spoken: string; drawn: string } {
  const format = useFormat();
  const now = useNow(tickMs);
  const until = now > since ? now : since;
  return {
    spoken: format.length(minutesBetween(since, until)),
    drawn: Duration.fromMillis(msBetween(since, until), { locale: "en" }).toFormat(pattern),
  };
}
