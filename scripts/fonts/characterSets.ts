import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from '../../src/i18n/en';
import { zh } from '../../src/i18n/zh';

const CONTENT_DIRECTORY = path.join(__dirname, '../../content');

export const PINYIN_LETTERS = 'āáǎàēéěèêīíǐìōóǒòūúǔùüǖǘǚǜńňǹḿ';
const TYPOGRAPHIC_SYMBOLS = '–—‘’“”•…‰←↑→↓−≈≤≥✓〇';
/** Frequent in children's names, but outside GB 2312. */
const NAME_CHARACTERS = '玥喆垚堃昇珺翀祎芃骉犇烜赟媞婳旻昉暻湉沄浛浠淏璟瑄珣琤甯頔燊焜彧劼锳镕苒菡筠';

function listRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** Returns the punctuation (rows 1 and 3) and the 6,763 Han characters (rows 16 to 87) of GB 2312. */
function getStandardCharacters(): string {
  const rowBytes = [0xa1, 0xa3, ...listRange(0xb0, 0xf7)];
  const bytes = rowBytes.flatMap((rowByte) =>
    listRange(0xa1, 0xfe).flatMap((cellByte) => [rowByte, cellByte]),
  );
  return new TextDecoder('gb2312').decode(Uint8Array.from(bytes));
}

export function readContentText(): string {
  return readdirSync(CONTENT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.json'))
    .map((file) => readFileSync(path.join(CONTENT_DIRECTORY, file), 'utf8'))
    .join('');
}

export function getCatalogueText(): string {
  return JSON.stringify([zh, en]);
}

/** Returns every character that the font subsets keep. */
export function collectSubsetCharacters(): string {
  const text = [
    String.fromCodePoint(...listRange(0x20, 0x7e), ...listRange(0xa0, 0xff)),
    PINYIN_LETTERS,
    TYPOGRAPHIC_SYMBOLS,
    NAME_CHARACTERS,
    getStandardCharacters(),
    getCatalogueText(),
    readContentText(),
  ].join('');
  return [...new Set(text)].join('');
}
