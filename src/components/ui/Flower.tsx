import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../theme/tokens';

/** Five petals around the origin, within a radius of 23. */
const PETALS_PATH =
  'M-7.6-10.5A8.2 8.2 0 1 1 7.6-10.5A8.2 8.2 0 1 1 12.4 4A8.2 8.2 0 1 1 0 13A8.2 8.2 0 1 1-12.4 4A8.2 8.2 0 1 1-7.6-10.5Z';

interface FlowerProps {
  size?: number;
  /** Draws a grey outline, for a flower that has not been given. */
  outlined?: boolean;
}

/** The flower's SVG elements, centred on the origin. */
export function FlowerShape({ outlined = false }: Pick<FlowerProps, 'outlined'>) {
  const stroke = outlined ? colors.inputEdge : 'none';
  return (
    <>
      <Path
        d={PETALS_PATH}
        fill={outlined ? 'none' : colors.flower}
        stroke={stroke}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle r={outlined ? 5 : 6.5} fill={outlined ? 'none' : colors.gold} stroke={stroke} strokeWidth={3} />
    </>
  );
}

export function Flower({ size = 24, outlined }: FlowerProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-24 -25 48 48">
        <FlowerShape outlined={outlined} />
      </Svg>
    </View>
  );
}
