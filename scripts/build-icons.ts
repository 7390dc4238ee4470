/** Renders the brand mark into the app's icon, splash and notification images in `src/assets/images`. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { BRAND_MARK_DISC_RADIUS, BRAND_MARK_STROKE_WIDTH, brandMarkPaths } from '../src/theme/brandMark';
import { colors, gradients } from '../src/theme/tokens';

const IMAGE_DIRECTORY = path.join(__dirname, '../src/assets/images');

interface MarkOptions {
  /** The mark's size as a fraction of the image's. */
  scale: number;
  /** Draws the gradient background with this corner radius, in hundredths of the image's size. */
  backgroundRadius?: number;
  /** Draws the mark in white, without its disc. */
  isSilhouette?: boolean;
}

const IMAGES: (MarkOptions & { name: string; size: number })[] = [
  { name: 'icon', size: 1024, scale: 0.58, backgroundRadius: 0 },
  // Android masks an adaptive icon to its central 61%.
  { name: 'adaptive-icon', size: 1024, scale: 0.41 },
  // Android masks the splash image to a circle.
  { name: 'splash-icon', size: 512, scale: 0.6 },
  { name: 'favicon', size: 96, scale: 0.66, backgroundRadius: 22 },
  // Android uses only the alpha channel of a notification icon.
  { name: 'notification-icon', size: 96, scale: 0.95, isSilhouette: true },
];

function renderSvg({ scale, backgroundRadius, isSilhouette = false }: MarkOptions): string {
  const inkColor = isSilhouette ? colors.onPrimary : colors.text;
  const leafColor = isSilhouette ? colors.onPrimary : colors.sprout;
  const stroke = `fill="none" stroke-width="${BRAND_MARK_STROKE_WIDTH}" stroke-linecap="round"`;
  const background =
    backgroundRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${backgroundRadius}" fill="url(#background)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <linearGradient id="background" x2="0.6" y2="1.4">
    <stop stop-color="${gradients.brand[0]}"/>
    <stop offset="1" stop-color="${gradients.brand[1]}"/>
  </linearGradient>
  <mask id="glint">
    <rect width="100" height="100" fill="white"/>
    <path d="${brandMarkPaths.glint}" stroke="black" ${stroke}/>
  </mask>
  ${background}
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <circle cx="50" cy="50" r="${BRAND_MARK_DISC_RADIUS}" fill="${isSilhouette ? 'none' : colors.paper}"/>
    <path d="${brandMarkPaths.drop}" fill="${inkColor}" mask="url(#glint)"/>
    <path d="${brandMarkPaths.leaves}" fill="${leafColor}"/>
    <path d="${brandMarkPaths.stem}" stroke="${inkColor}" ${stroke}/>
  </g>
</svg>
`;
}

async function buildIcons(): Promise<void> {
  await writeFile(path.join(IMAGE_DIRECTORY, 'mark.svg'), renderSvg({ scale: 0.58, backgroundRadius: 22 }));
  for (const { name, size, ...options } of IMAGES) {
    const image = sharp(Buffer.from(renderSvg(options))).resize(size, size);
    // The App Store rejects an icon that has an alpha channel.
    if (options.backgroundRadius === 0) image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(path.join(IMAGE_DIRECTORY, `${name}.png`));
  }
}

void buildIcons();
