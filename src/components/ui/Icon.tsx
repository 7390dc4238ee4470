import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';

import { colors } from '../../theme/tokens';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = colors.textSecondary }: IconProps) {
  // The fixed box keeps the layout stable while the icon font loads.
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={color} />
    </View>
  );
}
