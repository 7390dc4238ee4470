import { View } from 'react-native';

import { layout } from '../../theme/layout';
import { radii, tones, type Tint } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tint?: Tint;
  size?: number;
}

export function IconTile({ icon, tint = tones.success, size = 44 }: IconTileProps) {
  return (
    <View
      style={[
        layout.centered,
        { width: size, height: size, borderRadius: radii.input, backgroundColor: tint.background },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={tint.foreground} />
    </View>
  );
}
