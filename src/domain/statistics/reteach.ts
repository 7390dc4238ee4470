import type { HandwritingTask, ReadAloudTask } from '../entities';
import {
  listTargetCharacters,
  selectHardestCharacters,
  summarizeClassCharacters,
  type HandwritingEntry,
} from '../handwritingResults';
import { buildHeatMap, listHardestCharacters } from './heatMap';
import { getCountedMediaKeys, type ScoredWork } from './studentWork';

export function toHandwritingEntry(work: ScoredWork): HandwritingEntry {
  return { student: work.student, report: work.countedReport, mediaKeys: getCountedMediaKeys(work) };
}

/** Returns up to `limit` characters that the class read or wrote worst, hardest first. */
export function listCharactersToReteach(
  task: ReadAloudTask | HandwritingTask,
  scored: readonly ScoredWork[],
  limit: number,
): string[] {
  if (task.type === 'read_aloud') {
    return listHardestCharacters(buildHeatMap(task.text, scored), limit).map(({ char }) => char);
  }
  const targets = listTargetCharacters(task.targetChars, task.pinyin);
  return selectHardestCharacters(summarizeClassCharacters(targets, scored.map(toHandwritingEntry)))
    .slice(0, limit)
    .map(({ char }) => char);
}
