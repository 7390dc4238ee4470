import { tokenizeText } from './text';

const OPENING_PUNCTUATION = /^[\p{Ps}\p{Pi}]$/u;
const PUNCTUATION_OR_SPACE = /^[\p{P}\s～]$/u;
const CLAUSE_TERMINATOR = /[，。！？；：,.!?;:\s]/u;
const HALF_WIDTH_CHARACTER = /[ “”‘’]/u;
/** A longer run of letters is split, so that it always fits a row. */
const LATIN_WORD = /^\p{Script=Latin}{1,10}$/u;
const LATIN_LETTER_COLUMNS = 0.42;
const PARAGRAPH_INDENT: TextCell = { text: '', index: null, columnSpan: 2 };
const MAX_POEM_CLAUSE_LENGTH = 12;
const MAX_POEM_LINE_LENGTH = 20;

export type TextLayout = 'poem' | 'prose';

export interface TextCell {
  text: string;
  /** See `TextToken.index`. */
  index: number | null;
  columnSpan: number;
}

/** Cells that stay on one row: a character with its opening and closing punctuation. */
type Unit = TextCell[];

export interface Clause {
  text: string;
  firstIndex: number;
  lastIndex: number;
}

function countColumns(cells: readonly TextCell[]): number {
  return cells.reduce((sum, cell) => sum + cell.columnSpan, 0);
}

function listIndexes(cells: readonly TextCell[]): number[] {
  return cells.flatMap((cell) => cell.index ?? []);
}

/** Returns the cells of each non-blank line of `text`. */
function splitLines(text: string): TextCell[][] {
  let line: TextCell[] = [];
  const lines = [line];
  const compactText = text.trim().replace(/\s+/gu, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '));
  for (const { char, index } of tokenizeText(compactText)) {
    const previous = line.at(-1);
    if (char === '\n') {
      line = [];
      lines.push(line);
    } else if (previous && LATIN_WORD.test(previous.text + char)) {
      previous.text += char;
      previous.columnSpan = Math.ceil(previous.text.length * LATIN_LETTER_COLUMNS);
    } else {
      line.push({ text: char, index, columnSpan: HALF_WIDTH_CHARACTER.test(char) ? 0.5 : 1 });
    }
  }
  return lines;
}

function splitUnits(cells: readonly TextCell[]): Unit[] {
  const units: Unit[] = [];
  let followsOpening = false;
  for (const cell of cells) {
    const isOpening = OPENING_PUNCTUATION.test(cell.text);
    const isClosing = !isOpening && PUNCTUATION_OR_SPACE.test(cell.text);
    const unit = units.at(-1);
    if (unit && (followsOpening || isClosing)) unit.push(cell);
    else units.push([cell]);
    followsOpening = isOpening;
  }
  return units;
}

function splitClauses(line: readonly TextCell[]): TextCell[][] {
  const clauses: TextCell[][] = [];
  let isClauseOpen = false;
  for (const unit of splitUnits(line)) {
    if (!isClauseOpen) clauses.push([]);
    clauses.at(-1)?.push(...unit);
    isClauseOpen = !unit.some((cell) => CLAUSE_TERMINATOR.test(cell.text));
  }
  return clauses;
}

/** Fills rows greedily. Only a group that is wider than a row is split. */
function packRows(groups: readonly TextCell[][], columnCount: number): TextCell[][] {
  const rows: TextCell[][] = [];
  const fittingGroups = groups.flatMap((group) =>
    countColumns(group) > columnCount ? group.map((cell) => [cell]) : [group],
  );
  for (const group of fittingGroups) {
    const row = rows.at(-1);
    if (row && countColumns(row) + countColumns(group) <= columnCount) row.push(...group);
    else rows.push([...group]);
  }
  return rows;
}

/** Returns the clauses of `text` that contain a scored character. */
export function listClauses(text: string): Clause[] {
  return splitLines(text)
    .flatMap(splitClauses)
    .flatMap((cells) => {
      const indexes = listIndexes(cells);
      if (indexes.length === 0) return [];
      const clauseText = cells.map((cell) => cell.text).join('');
      return { text: clauseText, firstIndex: Math.min(...indexes), lastIndex: Math.max(...indexes) };
    });
}

/** A poem has short lines of short clauses, or clauses that all have one length. */
export function detectTextLayout(text: string): TextLayout {
  const lines = splitLines(text);
  const clauseLengths = lines.flatMap(splitClauses).map((clause) => listIndexes(clause).length);
  if (Math.max(...clauseLengths) > MAX_POEM_CLAUSE_LENGTH) return 'prose';
  const hasShortLines = lines.every((line) => listIndexes(line).length <= MAX_POEM_LINE_LENGTH);
  return hasShortLines || new Set(clauseLengths).size === 1 ? 'poem' : 'prose';
}

/** Breaks `text` into rows of at most `columnCount` columns. A poem breaks between clauses where it can. */
export function layOutText(text: string, layout: TextLayout, columnCount: number): TextCell[][] {
  return splitLines(text).flatMap((line) => {
    if (layout === 'prose') return packRows([[PARAGRAPH_INDENT], ...splitUnits(line)], columnCount);
    const groups = splitClauses(line).flatMap((clause) => packRows(splitUnits(clause), columnCount));
    return packRows(groups, columnCount);
  });
}
