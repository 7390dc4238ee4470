import { useFonts } from 'expo-font';
import { createContext, useContext, type PropsWithChildren } from 'react';
import type { TextStyle } from 'react-native';

import { fontFamilies, type FontFace } from '../../theme/typography';

const FONT_ASSETS = {
  [fontFamilies.regular]: require('../../assets/fonts/InksproutSans-Regular.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/InksproutSans-Bold.ttf'),
  [fontFamilies.kai]: require('../../assets/fonts/InksproutKai-Regular.ttf'),
};

const FontsLoadedContext = createContext(false);

/** Loads the fonts in the background. Until they arrive, text uses the system font. */
export function FontProvider({ children }: PropsWithChildren) {
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  return <FontsLoadedContext value={areFontsLoaded}>{children}</FontsLoadedContext>;
}

export function useFontStyle(face: FontFace): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
  const areFontsLoaded = useContext(FontsLoadedContext);
  if (areFontsLoaded) return { fontFamily: fontFamilies[face], fontWeight: 'normal' };
  return { fontWeight: face === 'bold' ? 'bold' : 'normal' };
}
