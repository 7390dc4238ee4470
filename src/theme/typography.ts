export const fontFamilies = {
  regular: 'InksproutSans-Regular',
  bold: 'InksproutSans-Bold',
  kai: 'InksproutKai-Regular',
} as const;

export type FontFace = keyof typeof fontFamilies;

export const textVariants = {
  caption: { fontSize: 12, lineHeight: 18 },
  small: { fontSize: 14, lineHeight: 21 },
  body: { fontSize: 16, lineHeight: 24 },
  heading: { fontSize: 18, lineHeight: 26 },
  title: { fontSize: 22, lineHeight: 32 },
  display: { fontSize: 32, lineHeight: 42 },
  score: { fontSize: 56, lineHeight: 68 },
} as const;

export type TextVariant = keyof typeof textVariants;
