import { fitModelForm, type FormFit } from './fitModelForm';
import { createTile, cropGlyph, cropRegion } from './glyphImage';
import { isThinGlyph, type Glyph } from './glyphs';
import { loadModelForm } from './modelForm';
import type { Page } from './page';
import { TILE_SIZE, type Recognition, type Recognizer } from './recognizer';
import { getHeight, getWidth } from './rectangle';
import { extractSkeleton } from './skeleton';

export interface ReadingContext {
  recognizer: Recognizer;
  page: Page;
  /** Clockwise degrees that make the writing upright. */
  rotation: number;
  targets: readonly string[];
}

/** A glyph taken as one particular character. */
export interface Sample {
  glyph: Glyph;
  char: string;
  /** The recognizer's probability of `char`. */
  confidence: number;
  /** Null when the character has no stroke data. */
  fit: FormFit | null;
}

/** The characters that one glyph may be. */
export interface Reading {
  glyph: Glyph;
  /** Likeliest first. */
  candidates: Sample[];
  isPinyin: boolean;
}

export const HIGH_CONFIDENCE = 0.85;
/** Below these probabilities, a character is not worth comparing with its model form. */
const MIN_PROBABILITY = { target: 0.002, other: 0.08 };
/** A glyph with less probability of any target is not read a second time. */
const MIN_REREAD_PROBABILITY = 0.00001;
const THIN_GLYPH_CONFIDENCE = 0.9;
const CERTAIN_PROBABILITY = 0.95;
/** Pinyin comes in many syllables. A lone glyph that reads as letters is more likely 阳 than "BB". */
const PINYIN = { minLetterCount: 1.2, minSyllableCount: 4 };
/** The long side of the crop within a tile, in pixels. A region has a margin of its own. */
const INK_SIZE = { glyph: 38, region: 42 };

export function recognizeGlyphs(
  { recognizer, page, rotation }: ReadingContext,
  glyphs: readonly Glyph[],
): Promise<Recognition[]> {
  return recognizer.readTiles(
    glyphs.map((glyph) => createTile(cropGlyph(glyph, page.ink, rotation), TILE_SIZE, INK_SIZE.glyph)),
  );
}

/** The uncleaned region keeps a faint stroke, or one that was taken for a rule. */
function recognizeRegions({ recognizer, page, rotation }: ReadingContext, glyphs: readonly Glyph[]) {
  return recognizer.readTiles(
    glyphs.map((glyph) => createTile(cropRegion(glyph, page.density, rotation), TILE_SIZE, INK_SIZE.region)),
  );
}

function averageProbabilities(recognitions: readonly Recognition[]): Map<string, number> {
  const averages = new Map<string, number>();
  for (const [char, probability] of recognitions.flatMap(({ probabilities }) => [...probabilities])) {
    averages.set(char, (averages.get(char) ?? 0) + probability / recognitions.length);
  }
  return averages;
}

/** Compares `glyph` with the model form of each character in `probabilities`. */
export function createSamples(
  { page, rotation }: ReadingContext,
  glyph: Glyph,
  probabilities: [string, number][],
): Sample[] {
  if (probabilities.length === 0) return [];
  const skeleton = extractSkeleton(cropRegion(glyph, page.ink, rotation));
  if (skeleton.length === 0) return [];
  return probabilities.map(([char, confidence]) => {
    const form = loadModelForm(char);
    return { glyph, char, confidence, fit: form && fitModelForm(form, skeleton) };
  });
}

function createReading(context: ReadingContext, glyph: Glyph, recognitions: Recognition[]): Reading {
  const probabilities = [...averageProbabilities(recognitions)]
    .filter(
      ([char, probability]) =>
        probability >= MIN_PROBABILITY[context.targets.includes(char) ? 'target' : 'other'],
    )
    .sort((a, b) => b[1] - a[1]);
  return { glyph, candidates: createSamples(context, glyph, probabilities), isPinyin: false };
}

/** The recognizer reads a line of any direction as 一, so a thin glyph is judged by its direction alone. */
function readThinGlyph(context: ReadingContext, glyph: Glyph): Reading {
  const isWide = getWidth(glyph.bounds) > getHeight(glyph.bounds);
  const isLevel = isWide === (context.rotation % 180 === 0);
  const candidates = isLevel ? createSamples(context, glyph, [['一', THIN_GLYPH_CONFIDENCE]]) : [];
  return { glyph, candidates, isPinyin: false };
}

function hasCharacter({ probabilities }: Recognition, characters: readonly string[], minProbability: number) {
  return characters.some((char) => (probabilities.get(char) ?? 0) >= minProbability);
}

/** Reads each glyph's own ink. A doubtful result is averaged with a second reading, of the uncleaned region. */
export async function readGlyphs(context: ReadingContext, glyphs: readonly Glyph[]): Promise<Reading[]> {
  const solidGlyphs = glyphs.filter((glyph) => !isThinGlyph(glyph));
  const firstResults = await recognizeGlyphs(context, solidGlyphs);
  const entries = solidGlyphs.map((glyph, index) => ({
    glyph,
    recognitions: firstResults.slice(index, index + 1),
  }));

  const latinEntries = entries.filter(({ recognitions }) =>
    recognitions.every(
      (result) =>
        result.letterCount >= PINYIN.minLetterCount &&
        !hasCharacter(result, context.targets, MIN_PROBABILITY.target),
    ),
  );
  const pinyinEntries = latinEntries.length >= PINYIN.minSyllableCount ? latinEntries : [];
  const hanEntries = entries.filter((entry) => !pinyinEntries.includes(entry));

  const certainTargets = context.targets.filter((target) =>
    firstResults.some((result) => hasCharacter(result, [target], CERTAIN_PROBABILITY)),
  );
  const doubtfulEntries = hanEntries.filter(({ recognitions }) =>
    recognitions.every(
      (result) =>
        hasCharacter(result, context.targets, MIN_REREAD_PROBABILITY) &&
        !hasCharacter(result, certainTargets, 0.5),
    ),
  );
  const secondResults = await recognizeRegions(
    context,
    doubtfulEntries.map(({ glyph }) => glyph),
  );
  secondResults.forEach((recognition, index) => doubtfulEntries[index]?.recognitions.push(recognition));

  return [
    ...hanEntries.map(({ glyph, recognitions }) => createReading(context, glyph, recognitions)),
    ...pinyinEntries.map(({ glyph }) => ({ glyph, candidates: [], isPinyin: true })),
    ...glyphs.filter(isThinGlyph).map((glyph) => readThinGlyph(context, glyph)),
  ];
}
