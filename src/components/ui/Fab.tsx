import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, space } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';

export const FAB_HEIGHT = 56;

export function Fab(props: Pick<ButtonProps, 'icon' | 'label' | 'onPress' | 'disabled'>) {
  return (
    <View style={styles.container}>
      <Button {...props} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  button: { minHeight: FAB_HEIGHT, paddingHorizontal: space.gutter, borderRadius: radii.pill },
});
