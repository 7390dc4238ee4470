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

const LATIN_TEXT = /^[\p{Script=Latin} ]+$/u;
const MAX_DISTINCT_ATTRIBUTE_SHARE = 0.7;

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

function isNameColumn(cells: string[]): boolean {
  return cells.filter(isTypicalName).length > cells.length / 2;
}

/** Tests for a column of repeated values, such as home towns, or of romanized names. */
function isAttributeColumn(cells: string[]): boolean {
  if (cells.length < 2 || isNameColumn([...new Set(cells)])) return false;
  return (
    new Set(cells).size < cells.length * MAX_DISTINCT_ATTRIBUTE_SHARE ||
    cells.every((cell) => LATIN_TEXT.test(cell))
  );
}

/** In a spreadsheet without a header row, empties the attribute cells that would be read as names. */
export function removeAttributeCells(lines: string[]): string[] {
  const rows = lines.map((line) => line.split('\t').map((text) => ({ text, name: extractName(text) })));
  const tableRows = rows.filter((row) => row.length > 1);
  const columns = (tableRows[0] ?? []).map((_, index) => tableRows.flatMap((row) => row[index]?.name ?? []));
  if (!columns.some(isNameColumn)) return lines;

  const isAttributeByColumn = columns.map(isAttributeColumn);
  return rows.map((row) =>
    row
      .map(({ text, name }, index) =>
        row.length > 1 && name !== null && isAttributeByColumn[index] ? '' : text,
      )
      .join('\t'),
  );
}
