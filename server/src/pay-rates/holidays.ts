import type { Holiday } from "@staff-clock/core/api/reports";
import { addDays, weekdayOf, WEEKDAYS } from "@staff-clock/core/calendar";
import { toJewishDate } from "jewish-date";

const FIXED_HOLIDAYS: Record<string, Holiday> = {
  "1 Tishri": "rosh_hashana",
  "2 Tishri": "rosh_hashana",
  "10 Tishri": "yom_kippur",
  "15 Tishri": "sukkot",
  "22 Tishri": "shemini_atzeret",
  "15 Nisan": "pesach",
  "21 Nisan": "pesach_seventh",
  "6 Sivan": "shavuot",
};

const INDEPENDENCE_DAY_OF_IYAR = 5;
/** By how many days it moves when 5 Iyar falls on each of these. */
const INDEPENDENCE_DAY_MOVES: Record<number, number> = {
  [WEEKDAYS.friday]: -1,
  [WEEKDAYS.saturday]: -2,
  [WEEKDAYS.monday]: 1,
};

export function holidayOn(date: string): Holiday | null {
  // The library reads a Date in the process's own zone.
  const { day, monthName } = toJewishDate(new Date(`${date}T12:00`));
  if (monthName !== "Iyyar") return FIXED_HOLIDAYS[`${day} ${monthName}`] ?? null;

  const fifthOfIyar = addDays(date, INDEPENDENCE_DAY_OF_IYAR - day);
  const move = INDEPENDENCE_DAY_MOVES[weekdayOf(fifthOfIyar)] ?? 0;
  return day === INDEPENDENCE_DAY_OF_IYAR + move ? "independence_day" : null;
}
