// Regenerates `audio/` and `manifest.json`. Needs the gcin-voice and ffmpeg system packages.

import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { pinyin as toPinyin } from 'pinyin-pro';

import { deriveReadings } from '../../../functions/src/tasks/readings';
import { readLibraryContent } from '../../../scripts/library/readContent';
import { tokenizeText } from '../../../src/domain/text';
import type { Clip, ReadingClip, RetellingClip } from '../index';
import { READING_SCRIPTS, RETELLING_SCRIPTS, type ReadingScript, type RetellingScript } from '../scripts';
import { Utterance } from './voice';

const CLIPS_DIRECTORY = path.join(__dirname, '..');
/** Chromium's fake microphone starts playing before the recorder starts. */
const LEADING_SILENCE_MS = 800;
const PUNCTUATION_SILENCE_MS = 250;
const PLANTED_PAUSE_MS = 3000;
const SILENT_CLIP_MS = 2000;

const libraryItems = readLibraryContent();

function saveClip(utterance: Utterance, fileName: string): Clip {
  utterance.writeFile(path.join(CLIPS_DIRECTORY, 'audio', fileName));
  return { fileName, durationMs: utterance.durationMs };
}

/** `syllables` has one entry per scored character of `text`; a null entry is not said. */
function speakText(text: string, syllables: (string | null)[], pauseIndex?: number) {
  const utterance = new Utterance();
  const startOffsetsMs: number[] = [];
  let pendingSilenceMs = LEADING_SILENCE_MS;
  for (const { index } of tokenizeText(text)) {
    if (index === null) {
      pendingSilenceMs ||= PUNCTUATION_SILENCE_MS;
      continue;
    }
    if (index === pauseIndex) pendingSilenceMs = PLANTED_PAUSE_MS;
    startOffsetsMs.push(utterance.durationMs + pendingSilenceMs);
    const syllable = syllables[index];
    if (!syllable) continue;
    utterance.appendSilence(pendingSilenceMs);
    utterance.appendSyllable(syllable);
    pendingSilenceMs = 0;
  }
  utterance.appendSilence(PUNCTUATION_SILENCE_MS);
  return { utterance, startOffsetsMs };
}

function generateReading(id: string, script: ReadingScript): ReadingClip {
  const { libraryItemId, substitutions = {}, skippedRange, pauseIndex } = script;
  const item = libraryItems.find((candidate) => candidate.id === libraryItemId);
  if (item?.kind !== 'classic' || !item.pinyin)
    throw new Error(`libraryItemId "${libraryItemId}" is not a classic with pinyin`);

  const missingIndexes = [...item.pinyin.keys()].filter(
    (index) => skippedRange && index >= skippedRange[0] && index <= skippedRange[1],
  );
  const syllables = item.pinyin.map((syllable, index) => {
    const substitute = substitutions[index];
    if (missingIndexes.includes(index)) return null;
    return substitute ? toPinyin(substitute) : syllable;
  });
  const { utterance, startOffsetsMs } = speakText(item.text, syllables, pauseIndex);
  return {
    ...saveClip(utterance, `${id}.${script.format}`),
    libraryItemId,
    text: item.text,
    pinyin: item.pinyin,
    startOffsetsMs,
    wrongIndexes: Object.keys(substitutions).map(Number),
    missingIndexes,
    extraIndexes: [],
    pauses: pauseIndex === undefined ? [] : [{ index: pauseIndex, durationMs: PLANTED_PAUSE_MS }],
  };
}

async function generateRetelling(
  id: string,
  { format, transcript }: RetellingScript,
): Promise<RetellingClip> {
  const { utterance } = speakText(transcript, await deriveReadings(transcript));
  return { ...saveClip(utterance, `${id}.${format}`), transcript };
}

async function generateClips(): Promise<void> {
  const readings: Record<string, ReadingClip> = {};
  for (const [id, script] of Object.entries(READING_SCRIPTS)) readings[id] = generateReading(id, script);
  const retellings: Record<string, RetellingClip> = {};
  for (const [id, script] of Object.entries(RETELLING_SCRIPTS))
    retellings[id] = await generateRetelling(id, script);
  const silence = new Utterance();
  silence.appendSilence(SILENT_CLIP_MS);

  const manifest = { readings, retellings, silence: saveClip(silence, 'silence.wav') };
  writeFileSync(path.join(CLIPS_DIRECTORY, 'manifest.json'), JSON.stringify(manifest, null, 2));
}

void generateClips();
