import path from 'node:path';

import type { ReadingEvidence } from '../../src/domain/entities';
import manifest from './manifest.json';
import type { READING_SCRIPTS, RETELLING_SCRIPTS } from './scripts';

export interface Clip {
  /** A `.wav` clip is 16 kHz mono PCM, which Chromium's fake microphone can play. */
  fileName: string;
  durationMs: number;
}

/** The evidence fields are the ground truth: what was planted, and where each character starts. */
export interface ReadingClip extends Clip, Omit<ReadingEvidence, 'type'> {
  libraryItemId: string;
  text: string;
  pinyin: string[];
}

export interface RetellingClip extends Clip {
  transcript: string;
}

export type ReadingClipId = keyof typeof READING_SCRIPTS;
export type RetellingClipId = keyof typeof RETELLING_SCRIPTS;

export const READING_CLIPS: Record<ReadingClipId, ReadingClip> = manifest.readings;
export const RETELLING_CLIPS: Record<RetellingClipId, RetellingClip> = manifest.retellings;
export const SILENT_CLIP: Clip = manifest.silence;

export function getClipPath(clip: Clip): string {
  return path.join(__dirname, 'audio', clip.fileName);
}
