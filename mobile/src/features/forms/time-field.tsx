import { dateOf, instantsShowing, wallClock } from "@staff-clock/core/calendar";
import { dropSeconds } from "@staff-clock/core/time";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../services-context.ts";
import { Row } from "../../ui/layout.tsx";
import { PickerButton } from "../../ui/picker-button.tsx";
import { Field } from "../../ui/text-field.tsx";
import { useFormat, useMembership } from "../workplace/membership.ts";
import { meaningsOfTime, type Bounds } from "./picked-time.ts";
import { WhichOfTwo } from "./which-of-two.tsx";

type Mode = "date" | "time";

interface Props {
  label: string;
  value: Date | null;
  /** Where the picker opens while there is no value. It is never sent unless it is picked. */
  suggestion: Date;
  bounds: Bounds;
  error: string | undefined;
  onChange: (value: Date | null) => void;
}

export function TimeField({ label, value, suggestion, bounds, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { TimePicker } = useServices().device;
  const zone = useMembership().workplace.timezone;
  const [mode, setMode] = useState<Mode | null>(null);
  const [dateOnly, setDateOnly] = useState<Date | null>(null);
  const [wasSkipped, setWasSkipped] = useState(false);
  const shown = value ?? dateOnly ?? suggestion;

  function pick(picked: Mode, wall: Date): void {
    const [first = null] =
      picked === "time"
        ? meaningsOfTime(wall, zone, bounds, suggestion)
        : instantsShowing(wall, zone);
    setMode(null);
    setWasSkipped(!first);
    // A date alone is no time, so the field stays empty until one is picked.
    if (picked === "date" && !value) setDateOnly(first);
    else onChange(first);
  }

  return (
    <Field label={label} error={wasSkipped ? t("times.skipped") : error}>
      <Row gap="s" wrap>
        <PickerButton
          icon="calendar-outline"
          label={t("times.date", { label })}
          value={format.day(shown)}
          onPress={() => setMode("date")}
        />
        <PickerButton
          icon="time-outline"
          label={t("times.time", { label })}
          value={value ? format.time(value) : t("times.choose")}
          onPress={() => setMode("time")}
        />
      </Row>
      {value && <WhichOfTwo value={value} onChange={onChange} />}
      {mode && (
        <TimePicker
          {...pickerBounds(mode, bounds, zone)}
          mode={mode}
          label={label}
          value={wallClock(shown, zone)}
          onPick={(wall) => pick(mode, dropSeconds(wall))}
          onCancel={() => setMode(null)}
        />
      )}
    </Field>
  );
}

function pickerBounds(mode: Mode, { min, max }: Bounds, zone: string): Partial<Bounds> {
  // Across midnight, a time of day that is out of bounds on one date is inside on the other.
  const isOneDate = min && dateOf(min, zone) === dateOf(max, zone);
  if (mode === "time" && !isOneDate) return {};
  return { min: min && wallClock(min, zone), max: wallClock(max, zone) };
}
