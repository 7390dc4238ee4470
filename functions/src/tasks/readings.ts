import { getDistinctIdeographs } from '../../../src/domain/input/freeText';
import { countCodePoints, tokenizeText } from '../../../src/domain/text';
import { memoizeAsync } from '../scoring/memoize';
import { spellOutDigits } from './numerals';

// pinyin-pro and opencc-js build large dictionaries when loaded, so they are imported on first use.

const loadConverter = memoizeAsync(async () => {
  const { Converter } = await import('opencc-js/t2cn');
  return Converter({ from: 't', to: 'cn' });
});

/** pinyin-pro's phrase dictionary has simplified characters only. The conversion preserves the length. */
async function simplifyText(text: string): Promise<string> {
  const convertText = await loadConverter();
  return convertText(text);
}

/** Returns one reading per scored character of `text`, in the format of `ReadAloudTask.pinyin`. */
export async function deriveReadings(text: string): Promise<string[]> {
  const { pinyin } = await import('pinyin-pro');
  const spellings = spellOutDigits(text);
  const annotations = pinyin(await simplifyText(spellings.join('')), { type: 'all' });
  const readings = spellings.map((spelling) =>
    annotations
      .splice(0, countCodePoints(spelling))
      .map((annotation) => annotation.pinyin)
      .join(' '),
  );
  const tokens = tokenizeText(text);
  return readings.filter((_, codePointIndex) => tokens[codePointIndex]?.index !== null);
}

/** Maps each character of `text` that has several readings to all of them. */
export async function listAlternativeReadings(text: string): Promise<Record<string, string[]>> {
  const { pinyin } = await import('pinyin-pro');
  const characters = getDistinctIdeographs(text);
  const simplifiedCharacters = (await simplifyText(characters.join(' '))).split(' ');
  const entries = characters.map((char, index): [string, string[]] => {
    const forms = [char, simplifiedCharacters[index] ?? char];
    const readings = forms.flatMap((form) =>
      pinyin(form, { multiple: true, type: 'array', nonZh: 'removed' }),
    );
    return [char, [...new Set(readings)]];
  });
  return Object.fromEntries(entries.filter(([, readings]) => readings.length > 1));
}

/** Returns `Student.namePinyin` for `name`. The first character takes its surname reading: 单 is "shan". */
export async function deriveNamePinyin(name: string): Promise<string> {
  const { pinyin } = await import('pinyin-pro');
  const spelling = pinyin(name, { toneType: 'none', surname: 'head', nonZh: 'consecutive', v: true });
  return (spelling.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []).join(' ');
}
