import { dateOf, wallClock } from "@staff-clock/core/calendar";
import { MINUTES_PER_HOUR } from "@staff-clock/core/time";
import type { CellObject } from "write-excel-file/universal-single-thread";

/** Formatted as text too, so that a name like =1+1 stays text even after it is edited in Excel. */
export function textCell(value: string): CellObject {
  return { value, type: String, format: "@" };
}

export function countCell(value: number): CellObject {
  return { value, type: Number, format: "0" };
}

/** Rounded only for display, so that a SUM over the rows agrees with the totals. */
export function hoursCell(minutes: number): CellObject {
  return { value: minutes / MINUTES_PER_HOUR, type: Number, format: "0.00" };
}

// A spreadsheet has no zones, and the library writes a Date's UTC fields.
export function dateCell(date: string): CellObject {
  return { value: new Date(date), type: Date, format: "dd/mm/yyyy" };
}

export function dayCell(instant: Date, zone: string): CellObject {
  return dateCell(dateOf(instant, zone));
}

/** Holds the date as well, so that End minus Start works across midnight. */
export function timeCell(instant: Date, zone: string): CellObject {
  return { value: wallClock(instant, zone), type: Date, format: "hh:mm" };
}

export function dateAndTimeCell(instant: Date, zone: string): CellObject {
  return { ...timeCell(instant, zone), format: "dd/mm/yyyy hh:mm" };
}

export function bold(cell: CellObject): CellObject {
  return { ...cell, fontWeight: "bold" };
}
