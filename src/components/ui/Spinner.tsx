import { ActivityIndicator } from 'react-native';

import { colors } from '../../theme/tokens';

interface SpinnerProps {
  label: string;
  size?: 'small' | 'large';
  color?: string;
}

export function Spinner({ label, size = 'small', color = colors.primary }: SpinnerProps) {
  return <ActivityIndicator aria-label={label} size={size} color={color} />;
}
