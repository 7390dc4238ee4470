import type { HandwritingEvidence, HandwritingSubScores } from '../../src/domain/entities';
import { drawPage, type DrawnPage, type PageOptions } from '../pages/drawPage';
import type { MediaFile } from './attempts';

export interface HandwritingSampleOptions {
  targetChars: string;
  getSubScores: (index: number) => HandwritingSubScores;
  /** Targets left off the page. */
  missingIndexes?: number[];
  jitter?: number;
  seed?: number;
}

const pagesByOptions = new Map<string, Promise<DrawnPage>>();

function getCachedPage(options: PageOptions): Promise<DrawnPage> {
  const cacheKey = JSON.stringify(options);
  const page = pagesByOptions.get(cacheKey) ?? drawPage(options);
  pagesByOptions.set(cacheKey, page);
  return page;
}

/** Draws a page and returns it with planted evidence that points at its characters. */
export async function createHandwritingSample(
  options: HandwritingSampleOptions,
): Promise<{ file: MediaFile; evidence: HandwritingEvidence }> {
  const { targetChars, getSubScores, missingIndexes = [], jitter, seed } = options;
  const cells = [...targetChars].map((char, index) => (missingIndexes.includes(index) ? ' ' : char));
  const writtenIndexes = [...cells.keys()].filter((index) => !missingIndexes.includes(index));
  const { jpeg, width, height, boxes } = await getCachedPage({ characters: cells.join(''), jitter, seed });
  const matches = writtenIndexes.flatMap((index, boxIndex) => {
    const box = boxes[boxIndex];
    return box ? [{ index, photoIndex: 0, box, ...getSubScores(index) }] : [];
  });
  return {
    file: { bytes: jpeg, contentType: 'image/jpeg' },
    evidence: { type: 'handwriting', photos: [{ width, height, rotation: 0 }], matches, looksPrinted: false },
  };
}
