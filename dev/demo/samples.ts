import { readFileSync } from 'node:fs';

import type { Evidence, HandwritingTask, ReadAloudTask, Task } from '../../src/domain/entities';
import { getClipPath, READING_CLIPS, RETELLING_CLIPS, type Clip, type ReadingClip } from '../clips';
import { sampleNoise, type Random } from '../pages/random';
import type { MediaFile } from '../seed/attempts';
import { createHandwritingSample } from '../seed/handwriting';
import { createRandomFor } from './students';

export interface Sample {
  file: MediaFile;
  evidence: Evidence;
}

export function readClip(clip: Clip): MediaFile {
  return {
    bytes: readFileSync(getClipPath(clip)),
    contentType: clip.fileName.endsWith('.wav') ? 'audio/wav' : 'audio/mp4',
  };
}

/** A pause counts half, because it costs fewer points than a wrong character. */
function countFaults(clip: ReadingClip): number {
  return clip.wrongIndexes.length + clip.missingIndexes.length + clip.pauses.length / 2;
}

/** Picks among the clips of a text: the higher `difficulty` is, the more faults the clip has. */
export function selectReadingClip(libraryItemId: string | null, difficulty: number): ReadingClip {
  const clips = Object.values(READING_CLIPS)
    .filter((clip) => clip.libraryItemId === libraryItemId)
    .sort((a, b) => countFaults(a) - countFaults(b));
  const clip = clips[Math.floor(difficulty ** 0.8 * clips.length)];
  if (!clip) throw new Error(`No clip for libraryItemId ${libraryItemId} at difficulty ${difficulty}`);
  return clip;
}

/** Returns how hard the character at `index` is for the whole class, from 0 to 1. A few are much harder. */
function getCharacterDifficulty(task: Task, index: number): number {
  return createRandomFor(String(index), task.title)() ** 5;
}

/** An active task's evidence matches its audio. An ended task also gets planted errors, for varied history. */
function createReadingSample(task: ReadAloudTask, difficulty: number, random: Random): Sample {
  const clip = selectReadingClip(task.libraryItemId, difficulty);
  const { durationMs, startOffsetsMs, missingIndexes, extraIndexes, pauses } = clip;
  const isPlantedError = (index: number) =>
    task.status === 'ended' &&
    random() < 0.02 + 0.55 * difficulty + 0.4 * getCharacterDifficulty(task, index);
  const wrongIndexes = [...startOffsetsMs.keys()].filter(
    (index) =>
      clip.wrongIndexes.includes(index) || (!missingIndexes.includes(index) && isPlantedError(index)),
  );
  return {
    file: readClip(clip),
    evidence: {
      type: task.type,
      durationMs,
      startOffsetsMs,
      wrongIndexes,
      missingIndexes,
      extraIndexes,
      pauses,
    },
  };
}

function createPageSample(task: HandwritingTask, difficulty: number, random: Random): Promise<Sample> {
  const pageVariant = Math.floor(Math.sqrt(difficulty) * 8);
  const sampleScore = (index: number) =>
    Math.round(
      Math.min(99, 97 - 36 * difficulty - 18 * getCharacterDifficulty(task, index) + sampleNoise(random, 5)),
    );
  return createHandwritingSample({
    targetChars: task.targetChars,
    jitter: 0.2 + pageVariant / 10,
    seed: pageVariant + 1,
    missingIndexes: difficulty > 0.75 ? [2] : [],
    getSubScores: (index) => ({
      stroke: sampleScore(index),
      structure: sampleScore(index),
      neatness: sampleScore(index),
    }),
  });
}

function createRetellingSample(difficulty: number): Sample {
  const isOffTopic = difficulty > 0.8;
  const clip = RETELLING_CLIPS[isOffTopic ? 'retelling-off-topic' : 'retelling-fair'];
  return {
    file: readClip(clip),
    evidence: {
      type: 'book_reading',
      durationMs: clip.durationMs,
      relevance: isOffTopic ? 0 : Math.round(96 - 30 * difficulty),
      heardTerms: isOffTopic ? [] : ['花果山', '水帘洞', '美猴王', '孙悟空', '七十二变', '金箍棒'],
    },
  };
}

/** Returns the media and evidence of one attempt by a student of the given `difficulty`. */
export async function createSample(task: Task, difficulty: number, random: Random): Promise<Sample> {
  if (task.type === 'read_aloud') return createReadingSample(task, difficulty, random);
  if (task.type === 'handwriting') return createPageSample(task, difficulty, random);
  return createRetellingSample(difficulty);
}
