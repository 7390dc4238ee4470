import { readFileSync } from 'node:fs';

import { createFont } from 'fonteditor-core';

import { fontFamilies } from '../../src/theme/typography';
import { getCatalogueText, PINYIN_LETTERS, readContentText } from './characterSets';
import { getFontPath } from './fontFiles';

// After a failure here, run `npm run build:fonts`.
describe.each(['regular', 'bold', 'kai'] as const)('the %s font subset', (face) => {
  const { cmap, name } = createFont(readFileSync(getFontPath(face)), { type: 'ttf' }).get();

  function findUncoveredCharacters(text: string): string {
    return [...new Set(text)].filter((char) => char !== '\n' && !cmap[char.codePointAt(0) ?? 0]).join('');
  }

  it('covers the library content', () => {
    expect(findUncoveredCharacters(readContentText())).toBe('');
  });

  it('covers both catalogues', () => {
    expect(findUncoveredCharacters(getCatalogueText())).toBe('');
  });

  it('covers tone-marked pinyin', () => {
    expect(findUncoveredCharacters(PINYIN_LETTERS)).toBe('');
  });

  it('has its own name', () => {
    expect(name).toMatchObject({ fontFamily: fontFamilies[face], postScriptName: fontFamilies[face] });
  });
});
