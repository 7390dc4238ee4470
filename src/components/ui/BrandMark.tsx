import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { BRAND_MARK_DISC_RADIUS, BRAND_MARK_STROKE_WIDTH, brandMarkPaths } from '../../theme/brandMark';
import { colors } from '../../theme/tokens';

const HALO_RADIUS = 80;

interface BrandMarkProps {
  /** The size of the mark alone. A halo adds to it. */
  size?: number;
  /** Sets the mark on a disc inside a translucent ring, for use on the brand gradient. */
  halo?: boolean;
}

export function BrandMark({ size = 80, halo = false }: BrandMarkProps) {
  const extent = halo ? 2 * HALO_RADIUS : 100;
  const origin = 50 - extent / 2;
  const svgSize = (size * extent) / 100;
  return (
    <View aria-hidden>
      <Svg width={svgSize} height={svgSize} viewBox={`${origin} ${origin} ${extent} ${extent}`}>
        {halo && <Circle cx={50} cy={50} r={HALO_RADIUS} fill={colors.halo} />}
        {halo && <Circle cx={50} cy={50} r={BRAND_MARK_DISC_RADIUS} fill={colors.paper} />}
        <Path d={brandMarkPaths.leaves} fill={colors.sprout} />
        <Path d={brandMarkPaths.drop} fill={colors.text} />
        <G fill="none" strokeWidth={BRAND_MARK_STROKE_WIDTH} strokeLinecap="round">
          <Path d={brandMarkPaths.stem} stroke={colors.text} />
          <Path d={brandMarkPaths.glint} stroke={colors.paper} />
        </G>
      </Svg>
    </View>
  );
}
