import path from 'node:path';

import { fontFamilies, type FontFace } from '../../src/theme/typography';

export const FONT_DIRECTORY = path.join(__dirname, '../../src/assets/fonts');

export function getFontPath(face: FontFace): string {
  return path.join(FONT_DIRECTORY, `${fontFamilies[face]}.ttf`);
}
