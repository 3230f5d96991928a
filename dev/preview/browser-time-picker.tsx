import { dateOf, timeOf } from "@staff-clock/core/calendar";
import type { TimePickerProps } from "@staff-clock/mobile/device/device.ts";
import { Button } from "@staff-clock/mobile/ui/button.tsx";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function BrowserTimePicker({
  mode,
  label,
  value,
  onPick,
  onCancel,
}: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [parts, setParts] = useState({ date: dateOf(value, "UTC"), time: timeOf(value, "UTC") });
  const finish = (): void =>
    parts[mode] ? onPick(new Date(`${parts.date}T${parts.time}Z`)) : onCancel();
  return (
    <div className="picker">
      <input
        autoFocus
        type={mode}
        aria-label={label}
        value={parts[mode]}
        onChange={({ target }) => setParts({ ...parts, [mode]: target.value })}
      />
      <Button look="secondary" label={t("common.done")} onPress={finish} />
    </div>
  );
}
