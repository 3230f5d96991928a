import DateTimePicker from "@react-native-community/datetimepicker";
import type { Language } from "@staff-clock/core/language";
import { addMs, DAY_MS, dropSeconds } from "@staff-clock/core/time";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useColorScheme } from "react-native";
import { languageOf } from "../../i18n/i18n.ts";
import { Button } from "../../ui/button.tsx";
import { Row } from "../../ui/layout.tsx";
import { Sheet } from "../../ui/sheet.tsx";
import { Text } from "../../ui/text.tsx";
import type { TimePickerProps } from "../device.ts";

// On iOS the locale is the library's only way to ask for a calendar or for 24 hours.
const LOCALES: Record<Language, string> = {
  en: "en_GB@calendar=gregorian;hours=h23",
  he: "he_IL@calendar=gregorian;hours=h23",
};

type Limits = Pick<TimePickerProps, "min" | "max">;

/** The iPhone's wheel has no frame or buttons of its own. */
export function TimeWheel(props: TimePickerProps): ReactElement {
  const { mode, label, value, onPick, onCancel } = props;
  const { t, i18n } = useTranslation();
  const isDark = useColorScheme() === "dark";
  const [turnedTo, setTurnedTo] = useState(value);
  const limits = limitsOfWheel(props);
  // The wheel moves itself inside its limits, and does not report that.
  const shown = keepWithin(turnedTo, limits);

  function pickShown(): void {
    onPick(mode === "date" ? moveToDay(value, shown) : dropSeconds(moveToDay(shown, value)));
  }

  return (
    <Sheet onClose={onCancel}>
      <Text variant="heading" role="heading" centered>
        {label}
      </Text>
      <DateTimePicker
        style={styles.wheel}
        accessibilityLabel={label}
        display="spinner"
        mode={mode}
        value={shown}
        minimumDate={limits.min}
        maximumDate={limits.max}
        timeZoneName="UTC"
        locale={LOCALES[languageOf(i18n)]}
        themeVariant={isDark ? "dark" : "light"}
        onValueChange={(_event, date) => setTurnedTo(date)}
      />
      <Row>
        <Button grow look="secondary" label={t("common.cancel")} onPress={onCancel} />
        <Button grow label={t("common.done")} onPress={pickShown} />
      </Row>
    </Sheet>
  );
}

/** iOS limits the whole instant, which would change the date or time that the wheel hides. */
function limitsOfWheel({ mode, value, min, max }: TimePickerProps): Limits {
  function fit(limit: Date): Date | undefined {
    if (mode === "date") return moveToDay(value, limit);
    return dayNumber(limit) === dayNumber(value) ? limit : undefined;
  }
  return { min: min && fit(min), max: max && fit(max) };
}

function keepWithin(value: Date, { min, max }: Limits): Date {
  if (min && value < min) return min;
  if (max && value > max) return max;
  return value;
}

function moveToDay(value: Date, day: Date): Date {
  return addMs(value, (dayNumber(day) - dayNumber(value)) * DAY_MS);
}

function dayNumber(value: Date): number {
  return Math.floor(value.getTime() / DAY_MS);
}

const styles = StyleSheet.create({ wheel: { alignSelf: "center" } });
