import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClassColor } from '../../domain/entities';
import { classTints, radii, space } from '../../theme/tokens';
import { Text } from '../ui/Text';

interface ClassBannerProps {
  schoolName: string;
  className: string;
  color: ClassColor;
  caption: string;
  children?: ReactNode;
}

/** A class's identity, shown alike to the teacher who creates it and to the parent who joins it. */
export function ClassBanner({ schoolName, className, color, caption, children }: ClassBannerProps) {
  const { surface, foreground } = classTints[color];
  return (
    <View style={[styles.banner, { backgroundColor: surface }]}>
      <Text variant="small" centered color={foreground}>
        {schoolName}
      </Text>
      <Text role="heading" aria-live="polite" variant="display" centered>
        {className}
      </Text>
      <Text variant="small" bold centered color={foreground}>
        {caption}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 2, paddingVertical: space.xl, paddingHorizontal: space.gutter, borderRadius: radii.panel },
});
