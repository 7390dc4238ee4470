import { extractName, isTypicalName } from './nameListFields';

const LATIN_TEXT = /^[\p{Script=Latin} ]+$/u;
const MAX_DISTINCT_ATTRIBUTE_SHARE = 0.7;
const MIN_SHARED_SURNAME_COUNT = 3;
const MIN_SHARED_SURNAME_SHARE = 0.4;

/** The name in each row of a column, or null where the cell holds none. */
type Column = (string | null)[];

function isNameColumn(column: Column): boolean {
  const names = [...new Set(column)].filter((name) => name !== null);
  return names.filter(isTypicalName).length > names.length / 2;
}

/** Tests for a column of repeated values, such as home towns, or of romanized names. */
function isAttributeColumn(column: Column): boolean {
  const values = column.filter((value) => value !== null);
  if (values.length < 2 || isNameColumn(column)) return false;
  const isRepetitive = new Set(values).size < values.length * MAX_DISTINCT_ATTRIBUTE_SHARE;
  return isRepetitive || values.every((value) => LATIN_TEXT.test(value));
}

/** A parent often shares a surname with the student in the same row. Neighbors in a seating grid rarely do. */
function isParentColumn(column: Column, studentColumn: Column): boolean {
  const sharedCount = column.filter(
    (name, rowIndex) => name !== null && name[0] === studentColumn[rowIndex]?.[0],
  ).length;
  return sharedCount >= Math.max(MIN_SHARED_SURNAME_COUNT, column.length * MIN_SHARED_SURNAME_SHARE);
}

/** In tab-separated `lines` without a header row, empties the cells that would be mistaken for students. */
export function removeNonStudentCells(lines: string[]): string[] {
  const rows = lines.map((line) => line.split('\t').map((text) => ({ text, name: extractName(text) })));
  const tableRows = rows.filter((row) => row.length > 1);
  const columns = (tableRows[0] ?? []).map((_, index) => tableRows.map((row) => row[index]?.name ?? null));
  const studentColumn = columns.find(isNameColumn);
  if (!studentColumn) return lines;

  const isRemovedByColumn = columns.map(
    (column) =>
      column !== studentColumn && (isAttributeColumn(column) || isParentColumn(column, studentColumn)),
  );
  return rows.map((row) =>
    row
      .map(({ text, name }, index) =>
        row.length > 1 && name !== null && isRemovedByColumn[index] ? '' : text,
      )
      .join('\t'),
  );
}
