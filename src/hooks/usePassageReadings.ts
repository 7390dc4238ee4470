import type { Passage, PassageType } from '../domain/publish/draft';
import { fillReadings, getKnownReadings, isComplete } from '../domain/publish/readings';
import { getLiveData, mapLive, type Live } from '../services/live';
import { annotateText } from '../services/publishService';
import { useRequest } from './useRequest';

interface PassageReadings {
  /** Ready without the server when the draft has every reading. */
  readings: Live<string[]>;
  /** Empty until the server responds. */
  alternatives: Record<string, string[]>;
  isLoadingAlternatives: boolean;
}

export function usePassageReadings(type: PassageType, passage: Passage, parsedText: string): PassageReadings {
  const annotation = useRequest(parsedText, annotateText);
  const knownReadings = getKnownReadings(type, passage, parsedText);
  return {
    readings: isComplete(knownReadings)
      ? { status: 'ready', data: knownReadings }
      : mapLive(annotation, ({ pinyin }) => fillReadings(knownReadings, pinyin)),
    alternatives: getLiveData(annotation)?.alternatives ?? {},
    isLoadingAlternatives: annotation.status === 'loading',
  };
}
