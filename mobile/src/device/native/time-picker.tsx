import type { ReactElement } from "react";
import { Platform } from "react-native";
import type { TimePickerProps } from "../device.ts";
import { TimeDialog } from "./time-dialog.ts";
import { TimeWheel } from "./time-wheel.tsx";

const Picker = Platform.OS === "android" ? TimeDialog : TimeWheel;

export function TimePicker({ min, max, ...props }: TimePickerProps): ReactElement {
  // The library throws on limits that no value can meet.
  const limits = min && max && min > max ? {} : { min, max };
  return <Picker {...props} {...limits} />;
}
