import sharp from 'sharp';

import { readStrokeOutline } from '../../functions/src/scoring/handwriting/strokeData';
import type { BoundingBox } from '../../src/domain/entities';
import { jitterStrokes, type Polyline } from './jitterStrokes';
import { createSeededRandom } from './random';

export interface PageOptions {
  /** One cell per code point, in rows from the top left. A space leaves its cell empty. */
  characters: string;
  /** 0 traces the model form, 0.35 is very neat and 1 is untidy. */
  jitter?: number;
  seed?: number;
  paper?: 'grid' | 'lined' | 'plain';
  inkColor?: string;
  ruleColor?: string;
  /** Opacity, from 0 to 1, of a shadow over the lower left corner. */
  shadow?: number;
  /** Defaults to the fewest columns that hold `characters`, and at least 6. */
  columnCount?: number;
  /** A character's em square as a fraction of its cell. From about 1.2, neighbours touch. */
  emSize?: number;
}

export interface DrawnPage {
  jpeg: Buffer;
  width: number;
  height: number;
  /** One per character of `characters`, spaces aside. */
  boxes: BoundingBox[];
}

interface Grid {
  columnCount: number;
  rowCount: number;
  cellSize: number;
}

const WIDTH = 900;
const HEIGHT = 1200;
const MARGIN = 66;
const MIN_COLUMN_COUNT = 6;
/** A fraction of the cell size. */
const PEN_WIDTH = 0.032;

function createGrid(columnCount: number): Grid {
  const cellSize = (WIDTH - 2 * MARGIN) / columnCount;
  return { columnCount, rowCount: Math.floor((HEIGHT - 2 * MARGIN) / cellSize), cellSize };
}

function fitGrid(cellCount: number): Grid {
  let grid = createGrid(MIN_COLUMN_COUNT);
  while (grid.columnCount * grid.rowCount < cellCount) grid = createGrid(grid.columnCount + 1);
  return grid;
}

function drawRules({ columnCount, rowCount, cellSize }: Grid, paper: PageOptions['paper']): string {
  const drawRows = (count: number, offset: number) =>
    Array.from(
      { length: count },
      (_, row) => `M${MARGIN} ${MARGIN + (row + offset) * cellSize}h${columnCount * cellSize}`,
    ).join('');
  const drawColumns = (count: number, offset: number) =>
    Array.from(
      { length: count },
      (_, column) => `M${MARGIN + (column + offset) * cellSize} ${MARGIN}v${rowCount * cellSize}`,
    ).join('');

  if (paper === 'plain') return '';
  if (paper === 'lined') return `<path d="${drawRows(rowCount + 1, 0)}" stroke-width="1.5"/>`;
  return `<path d="${drawRows(rowCount + 1, 0)}${drawColumns(columnCount + 1, 0)}" stroke-width="1.8"/>
    <path d="${drawRows(rowCount, 0.5)}${drawColumns(columnCount, 0.5)}" stroke-dasharray="6 5" stroke-opacity="0.6"/>`;
}

function transformStrokes(
  strokes: Polyline[],
  cellIndex: number,
  { columnCount, cellSize }: Grid,
  emSize: number,
): Polyline[] {
  const centerX = MARGIN + ((cellIndex % columnCount) + 0.5) * cellSize;
  const centerY = MARGIN + (Math.floor(cellIndex / columnCount) + 0.5) * cellSize;
  const scale = cellSize * emSize;
  return strokes.map((stroke) => stroke.map(([x, y]) => [centerX + x * scale, centerY + y * scale]));
}

function getBoundingBox(strokes: Polyline[]): BoundingBox {
  const xValues = strokes.flat().map(([x]) => x / WIDTH);
  const yValues = strokes.flat().map(([, y]) => y / HEIGHT);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Draws a photographed copybook page. The same options always give the same page. */
export async function drawPage({
  characters,
  jitter = 0.35,
  seed = 1,
  paper = 'grid',
  inkColor = '#34343a',
  ruleColor = '#5aa47c',
  shadow = 0.16,
  columnCount,
  emSize = 0.76,
}: PageOptions): Promise<DrawnPage> {
  const cells = [...characters];
  const grid = columnCount ? createGrid(columnCount) : fitGrid(cells.length);
  const random = createSeededRandom(seed);
  const glyphs = cells.flatMap((char, cellIndex) => {
    if (char === ' ') return [];
    const outline = readStrokeOutline(char);
    if (!outline) throw new Error(`characters contains "${char}", which has no stroke data`);
    return [transformStrokes(jitterStrokes(outline, jitter, random), cellIndex, grid, emSize)];
  });
  const polylines = glyphs.flat().map((stroke) => {
    const pressure = 0.82 + 0.18 * random();
    const width = grid.cellSize * PEN_WIDTH * pressure;
    return `<polyline points="${stroke.join(' ')}" stroke-width="${width}" stroke-opacity="${pressure}"/>`;
  });

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="light" x1="0.8" y1="0.2" x2="0" y2="1">
      <stop stop-color="hsl(46, 36%, 94%)"/>
      <stop offset="1" stop-color="hsl(40, 12%, ${94 * (1 - shadow)}%)"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#light)"/>
    <g fill="none" stroke="${ruleColor}">${drawRules(grid, paper)}</g>
    <g fill="none" stroke="${inkColor}" stroke-linecap="round" stroke-linejoin="round">${polylines.join('')}</g>
  </svg>`;
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 78 }).toBuffer();
  return { jpeg, width: WIDTH, height: HEIGHT, boxes: glyphs.map(getBoundingBox) };
}
