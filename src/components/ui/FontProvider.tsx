import { createContext, useContext, type PropsWithChildren } from 'react';
import type { TextStyle } from 'react-native';

import { fontFamilies, type FontFace } from '../../theme/typography';

const FontsLoadedContext = createContext(false);

export function FontProvider({ children }: PropsWithChildren) {
  return <FontsLoadedContext value={false}>{children}</FontsLoadedContext>;
}

export function useFontStyle(face: FontFace): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
  const areFontsLoaded = useContext(FontsLoadedContext);
  if (areFontsLoaded) return { fontFamily: fontFamilies[face], fontWeight: 'normal' };
  return { fontWeight: face === 'bold' ? 'bold' : 'normal' };
}
