import {
  classTints,
  colors,
  flowerTint,
  gradients,
  heatTints,
  markTints,
  solidTint,
  taskTypeTints,
  tones,
  type Tint,
} from './tokens';

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function computeContrast({ foreground, background }: Tint): number {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS: Tint[] = [
  solidTint,
  flowerTint,
  ...heatTints,
  ...[tones, taskTypeTints, classTints, markTints].flatMap((tints) => Object.values<Tint>(tints)),
  ...Object.values(classTints).map(({ surface }) => ({ foreground: colors.text, background: surface })),
  ...Object.values(gradients)
    .flat()
    .map((background) => ({ foreground: colors.onPrimary, background })),
  { foreground: colors.textSecondary, background: colors.page },
  { foreground: colors.textOnTint, background: colors.track },
];

it.each(TEXT_PAIRS)('$foreground on $background has a contrast ratio of at least 4.5', (pair) => {
  expect(computeContrast(pair)).toBeGreaterThanOrEqual(4.5);
});
