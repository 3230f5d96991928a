import type { CellObject, FileContent, Sheet } from "write-excel-file/universal-single-thread";
import type { Table } from "./table.ts";

// Widths are in characters, and heights in points.
const MIN_WIDTH = 10;
const MAX_WIDTH = 70;
const WIDTH_MARGIN = 5;
const LINE_HEIGHT = 15;

interface Column {
  width: number;
  align: "left" | "right";
}

export function layOut({ name, rows }: Table, rightToLeft: boolean): Sheet<FileContent> {
  const [header = []] = rows;
  const columns = header.map((_, index) =>
    columnFor(
      rows.flatMap((row) => row[index] ?? []),
      rightToLeft,
    ),
  );
  return {
    sheet: name,
    data: rows.map((row) => columns.map((column, index) => fit(row[index], column))),
    columns,
    stickyRowsCount: 1,
    orientation: "landscape",
    rightToLeft,
  };
}

/** One side for a whole column, or Hebrew names and Latin ones would each pick their own. */
function columnFor(cells: CellObject[], rightToLeft: boolean): Column {
  const longest = cells.reduce((most, cell) => Math.max(most, textOf(cell).length), 0);
  const hasNumbers = cells.some(({ type }) => type === Number);
  return {
    width: Math.min(Math.max(longest + WIDTH_MARGIN, MIN_WIDTH), MAX_WIDTH),
    align: rightToLeft || hasNumbers ? "right" : "left",
  };
}

/** Not every spreadsheet grows a row to fit wrapped text, so a long cell states its height. */
function fit(cell: CellObject = {}, { width, align }: Column): CellObject {
  const paragraphs = textOf(cell).split("\n");
  const lines = paragraphs.reduce(
    (sum, { length }) => sum + Math.ceil(length / (width - WIDTH_MARGIN)),
    0,
  );
  const wrapping = lines > 1 && { wrap: true, height: lines * LINE_HEIGHT };
  return { ...cell, ...wrapping, align, alignVertical: "top", indent: align === "left" ? 1 : 0 };
}

/** A number or a date is about as long as its format. */
function textOf({ value, format = "" }: CellObject): string {
  return typeof value === "string" ? value : format;
}
