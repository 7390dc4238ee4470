import { View } from 'react-native';

import { layout } from '../../theme/layout';
import { tones, type Tint } from '../../theme/tokens';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  tint?: Tint;
  size?: number;
}

/** Classmates share surnames, so a Chinese name is shown by its last character, before any bracketed mark. */
function getMonogram(name: string): string {
  const hanName = /^[\p{Script=Han}·]+/u.exec(name)?.[0];
  return (hanName ? [...hanName].at(-1) : [...name][0]?.toUpperCase()) ?? '';
}

export function Avatar({ name, tint = tones.success, size = 44 }: AvatarProps) {
  return (
    <View
      aria-hidden
      style={[
        layout.centered,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tint.background },
      ]}
    >
      <Text
        bold
        allowFontScaling={false}
        color={tint.foreground}
        style={{ fontSize: Math.max(12, size * 0.4), lineHeight: size * 0.7 }}
      >
        {getMonogram(name)}
      </Text>
    </View>
  );
}
