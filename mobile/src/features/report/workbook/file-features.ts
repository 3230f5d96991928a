// What the library has no option for, added through its own hook.
import type { Feature, FileContent } from "write-excel-file/universal-single-thread";

/** Without it, LibreOffice reads Hebrew cells left to right and misplaces their punctuation. */
export const RIGHT_TO_LEFT_CELLS: Feature<FileContent | string> = {
  files: {
    transform: {
      "xl/styles.xml": {
        transform: (xml) => xml.replaceAll("<alignment ", '<alignment readingOrder="2" '),
      },
    },
  },
};

/** Or a printed sheet's last rates land on a page with no names. */
export const ONE_PAGE_WIDE: Feature<FileContent | string> = {
  files: { transform: { "xl/worksheets/sheet{id}.xml": { transform: fitToPageWidth } } },
};

function fitToPageWidth(xml: string): string {
  return xml
    .replace("<dimension ", '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><dimension ')
    .replace("<pageSetup ", '<pageSetup fitToHeight="0" ');
}
