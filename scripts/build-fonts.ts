/** Subsets the OFL fonts of the npm packages into `src/assets/fonts`. */
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createFont } from 'fonteditor-core';
import subsetFont from 'subset-font';

import { fontFamilies, type FontFace } from '../src/theme/typography';
import { collectSubsetCharacters } from './fonts/characterSets';
import { FONT_DIRECTORY, getFontPath } from './fonts/fontFiles';

const SOURCES: { face: FontFace; file: string }[] = [
  { face: 'regular', file: '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf' },
  { face: 'bold', file: '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf' },
  // Despite its name, this file holds the whole regular face, including the Han characters.
  { face: 'kai', file: '@fontsource/lxgw-wenkai/files/lxgw-wenkai-latin-500-normal.woff' },
];

const LICENCES = {
  'OFL-NotoSansSC.txt': '@expo-google-fonts/noto-sans-sc/LICENSE_FONT',
  'OFL-LXGWWenKai.txt': '@fontsource/lxgw-wenkai/LICENSE',
};

/** A subset is a modified version under the OFL, so it takes its own name. The copyright entry stays. */
function renameFont(fontBytes: Buffer, postScriptName: string): Buffer {
  const font = createFont(fontBytes, { type: 'ttf', kerning: true });
  Object.assign(font.get().name, {
    fontFamily: postScriptName,
    fullName: postScriptName,
    uniqueSubFamily: postScriptName,
    postScriptName,
  });
  return font.write({ type: 'ttf', kerning: true, toBuffer: true });
}

async function buildFonts(): Promise<void> {
  const characters = collectSubsetCharacters();
  for (const { face, file } of SOURCES) {
    const options = { targetFormat: 'truetype', noHinting: true, noLayoutClosure: true } as const;
    const subset = await subsetFont(await readFile(require.resolve(file)), characters, options);
    const fontBytes = renameFont(subset, fontFamilies[face]);
    await writeFile(getFontPath(face), fontBytes);
    console.log(`${fontFamilies[face]}: ${Math.round(fontBytes.length / 1024)} KiB`);
  }
  for (const [name, file] of Object.entries(LICENCES)) {
    await copyFile(require.resolve(file), path.join(FONT_DIRECTORY, name));
  }
}

void buildFonts();
