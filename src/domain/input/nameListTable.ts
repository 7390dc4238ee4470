import Papa from 'papaparse';

import {
  extractName,
  isMetadataLine,
  isTypicalName,
  splitFields,
  type NameListEntry,
} from './nameListFields';

const DELIMITERS = ['\t', ',', ';', '|'];

const NAME_HEADER =
  /^(?:\p{L}{2}的?)?(?:姓名|名字)$|^(?:student|pupil|child|full)?names?$|^(?:学生|孩子|student|pupil)$/iu;
const ADULT_HEADER = /^(?:家长|[父母]亲|爸爸|妈妈|监护人|联系人|班主任|[老教]师)的?(?:姓名|名字)$/;

function normalizeHeader(cell: string): string {
  return cell.replace(/\(.*\)|[ "*_-]/g, '');
}

/** Tests for the header of a column of student names. */
export function isNameHeader(cell: string): boolean {
  const header = normalizeHeader(cell);
  return NAME_HEADER.test(header) && !ADULT_HEADER.test(header);
}

function isHeaderRow(row: string[]): boolean {
  return row.length > 1 && row.some((cell) => NAME_HEADER.test(normalizeHeader(cell)));
}

/** Tests only the first cell, since a student's row may name a teacher in another column. */
function isFooterRow(row: string[]): boolean {
  return isMetadataLine(row.find((cell) => cell.trim() !== '') ?? '');
}

function readNameCell(cell: string): NameListEntry {
  const name = extractName(cell);
  return { source: cell.trim(), names: name === null ? [] : [name] };
}

/** Reads each name column in turn, since a printed roster has blocks side by side. Null without a header. */
function readNameColumns(rows: string[][]): NameListEntry[] | null {
  const header = rows.find(isHeaderRow);
  if (header === undefined) return null;
  const bodyRows = rows.slice(rows.indexOf(header) + 1).filter((row) => !isFooterRow(row));
  const entries = header.flatMap((headerCell, columnIndex) =>
    isNameHeader(headerCell) ? bodyRows.map((row) => readNameCell(row[columnIndex] ?? '')) : [],
  );
  // In "姓名, 张三, 李四" the names are beside the label, so the row is not a header.
  const isTransposed =
    header.some(isTypicalName) && !entries.some((entry) => entry.names.some(isTypicalName));
  return isTransposed ? null : entries;
}

/** Returns the student name cells of a delimited or space-aligned table, or null if it has no header row. */
export function readNameTable(lines: string[]): NameListEntry[] | null {
  const text = lines.join('\n');
  const delimitedTables = DELIMITERS.map((delimiter) => Papa.parse<string[]>(text, { delimiter }).data);
  const alignedTable = lines.filter((line) => !line.includes(':')).map(splitFields);
  return [...delimitedTables, alignedTable].map(readNameColumns).find((entries) => entries !== null) ?? null;
}
