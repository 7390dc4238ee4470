import { MINUTE_MS } from '../durations';
import { getScoredCharacters } from '../text';

/** An assumed pace for reading aloud, not a measured one: 100 characters a minute in grade 1, 200 in grade 6. */
function getCharactersPerMinute(grade: number): number {
  return 80 + 20 * grade;
}

export function estimateReadingMs(text: string, grade: number): number {
  return (getScoredCharacters(text).length * MINUTE_MS) / getCharactersPerMinute(grade);
}
