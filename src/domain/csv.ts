import Papa from 'papaparse';

/** `null` is written as an empty cell. */
export type CsvCell = string | number | null;

/** Without it, Excel on Chinese Windows decodes the file as GBK. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa's default pattern misses multi-line cells and the full-width operators that Chinese Excel evaluates. */
const FORMULA_PREFIX = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Serializes `rows` for Excel. A string that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX });
}

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%.\s\p{Cc}]+/gu;

/** At four UTF-8 bytes per code point, this stays below the 255-byte file name limit. */
const MAX_FILE_STEM_LENGTH = 60;

/** Returns `title` as a file name that is valid on Android, iOS and Windows. */
export function formatCsvFileName(title: string): string {
  const stem = [...title.replace(RESERVED_FILE_NAME_CHARACTERS, '_')].slice(0, MAX_FILE_STEM_LENGTH).join('');
  return `${stem}.csv`;
}
