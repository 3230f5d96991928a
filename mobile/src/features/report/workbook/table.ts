import { RATES, type MinutesByRate } from "@staff-clock/core/rates";
import type { TFunction } from "i18next";
import type { CellObject } from "write-excel-file/universal-single-thread";
import { bold, hoursCell, textCell } from "./cells.ts";

const HEADER_GROUND = "#DCEBDF";

/** One sheet of the workbook. Its first row is its header. */
export interface Table {
  name: string;
  rows: CellObject[][];
}

export function headerRow(titles: string[]): CellObject[] {
  return titles.map((title) => ({ ...bold(textCell(title)), backgroundColor: HEADER_GROUND }));
}

export function rateTitles(t: TFunction): string[] {
  return RATES.map((rate) => t(`rates.${rate}`));
}

export function rateCells(minutesByRate: MinutesByRate): CellObject[] {
  return RATES.map((rate) => hoursCell(minutesByRate[rate]));
}
