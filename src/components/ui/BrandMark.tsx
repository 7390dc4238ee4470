import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { BRAND_MARK_STROKE_WIDTH, brandMarkPaths } from '../../theme/brandMark';
import { layout } from '../../theme/layout';
import { colors } from '../../theme/tokens';

const HALO_SCALE = 1.5;

interface BrandMarkProps {
  size?: number;
  /** Draws the mark in light colours inside a translucent circle, for use on the brand gradient. */
  halo?: boolean;
}

export function BrandMark({ size = 80, halo = false }: BrandMarkProps) {
  const inkColor = halo ? colors.onPrimary : colors.text;
  const boxSize = halo ? size * HALO_SCALE : size;
  return (
    <View
      aria-hidden
      style={[
        layout.centered,
        { width: boxSize, height: boxSize },
        halo && { borderRadius: boxSize / 2, backgroundColor: colors.halo },
      ]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={brandMarkPaths.drop} fill={inkColor} />
        <G fill={halo ? colors.leaf : colors.primary}>
          <Path d={brandMarkPaths.leftLeaf} />
          <Path d={brandMarkPaths.rightLeaf} />
        </G>
        <G fill="none" strokeWidth={BRAND_MARK_STROKE_WIDTH} strokeLinecap="round">
          <Path d={brandMarkPaths.stem} stroke={inkColor} />
          <Path d={brandMarkPaths.glint} stroke={halo ? colors.primary : colors.onPrimary} />
        </G>
      </Svg>
    </View>
  );
}
