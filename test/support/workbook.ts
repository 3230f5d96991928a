import { Workbook } from "exceljs";

/** Reads an .xlsx file with a library other than the one that wrote it. */
export async function readWorkbook(bytes) {
  const workbook = await new Workbook().xlsx.load(Buffer.from(bytes));
  const sheet = (name) => workbook.getWorksheet(name);

  /** The rows under the header, each keyed by its columns' titles. */
  function rowsOf(name) {
    const [titles, ...rows] = sheet(name).getSheetValues().filter(Boolean);
    return rows.map((row) =>
      Object.fromEntries(titles.flatMap((title, index) => [[title, row[index]]])),
    );
  }

  return { sheets: workbook.worksheets, sheet, rowsOf };
}
