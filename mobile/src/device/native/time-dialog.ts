import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import type { TimePickerProps } from "../device.ts";

const NOON = 12;

/** Android's own dialog. The library's component would reset it whenever a callback changes. */
export function TimeDialog({ mode, value, min, max, onPick, onCancel }: TimePickerProps): null {
  const { t } = useTranslation();

  const readOptions = useEffectEvent((): AndroidNativeProps => ({
    ...(mode === "date" ? calendarOptions(value, min, max) : clockOptions(value)),
    positiveButton: { label: t("common.done") },
    negativeButton: { label: t("common.cancel") },
  }));
  const pick = useEffectEvent((picked: Date) => {
    onPick(mode === "date" ? moveToLocalDay(value, picked) : picked);
  });
  const cancel = useEffectEvent(onCancel);

  useEffect(() => {
    // The library reports our own closing of the dialog as a dismissal too.
    let isOpen = true;
    DateTimePickerAndroid.open({
      ...readOptions(),
      onValueChange: (_event, picked) => isOpen && pick(picked),
      onDismiss: () => isOpen && cancel(),
      onError: () => isOpen && cancel(),
    });
    return () => {
      isOpen = false;
      // Rejects when the app's window is gone, and the dialog with it.
      DateTimePickerAndroid.dismiss(mode).catch(() => {});
    };
  }, [mode]);

  return null;
}

/** Android's clock has no limits. */
function clockOptions(value: Date): AndroidNativeProps {
  return { mode: "time", value, timeZoneName: "UTC", is24Hour: true };
}

/** The calendar reads its limits in the phone's zone whatever `timeZoneName` says. */
function calendarOptions(value: Date, min?: Date, max?: Date): AndroidNativeProps {
  return {
    mode: "date",
    value: toLocalNoon(value),
    minimumDate: min && toLocalNoon(min),
    maximumDate: max && toLocalNoon(max),
  };
}

function toLocalNoon(day: Date): Date {
  return new Date(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), NOON);
}

function moveToLocalDay(value: Date, day: Date): Date {
  const moved = new Date(value);
  moved.setUTCFullYear(day.getFullYear(), day.getMonth(), day.getDate());
  return moved;
}
