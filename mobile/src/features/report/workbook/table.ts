import type { CellObject } from "write-excel-file/universal-single-thread";
import { bold, textCell } from "./cells.ts";

const HEADER_GROUND = "#DCEBDF";

/** One sheet of the workbook. Its first row is its header. */
export interface Table {
  name: string;
  rows: CellObject[][];
}

export function headerRow(titles: string[]): CellObject[] {
  return titles.map((title) => ({ ...bold(textCell(title)), backgroundColor: HEADER_GROUND }));
}
