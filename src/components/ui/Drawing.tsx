import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { classTints, colors } from '../../theme/tokens';
import { FlowerShape } from './Flower';

const { mint, sky, rose, apricot, lemon } = classTints;

/** A two-leaf sprout whose stem starts at (`x`, `y`). */
function Sprout({ x, y }: { x: number; y: number }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M0 0V-14" />
      <Path d="M0-10C-9-9-14-14-15-22C-6-23 0-18 0-10Z" fill={colors.leaf} />
      <Path d="M0-14C0-24 7-30 17-30C17-20 10-14 0-14Z" fill={colors.leaf} />
    </G>
  );
}

/** Each drawing occupies a 180 × 150 box and inherits its outline from `Drawing`. */
const DRAWINGS = {
  classes: (
    <>
      <Path d="M62 104L54 130M118 104L126 130" />
      <Rect x={38} y={34} width={104} height={70} rx={9} fill={apricot.surface} />
      <Rect x={46} y={42} width={88} height={54} rx={4} fill={colors.card} />
      <Path d="M96 60H122M96 71H122M96 82H112" stroke={mint.surface} strokeWidth={4} />
      <Sprout x={70} y={85} />
    </>
  ),
  tasks: (
    <>
      <Rect x={50} y={28} width={74} height={100} rx={10} fill={colors.card} />
      <Rect x={71} y={21} width={32} height={14} rx={6} fill={lemon.surface} />
      <Path d="M62 56L66 60L73 52M62 79L66 83L73 75" />
      <Circle cx={67} cy={102} r={5} />
      <Path d="M83 56H111M83 79H111M83 102H99" stroke={mint.surface} strokeWidth={4} />
      <Path d="M141 70L151 76L126 119L114 126L115 113Z" fill={apricot.surface} />
    </>
  ),
  library: (
    <>
      <Path d="M32 74V126H148V74Z" fill={sky.surface} />
      <Path d="M90 72C76 62 56 62 40 66V116C56 112 76 113 90 123Z" fill={colors.card} />
      <Path d="M90 72C104 62 124 62 140 66V116C124 112 104 113 90 123Z" fill={colors.card} />
      <Path
        d="M52 81Q66 79 78 85M52 97Q66 95 78 101M128 81Q114 79 102 85M128 97Q114 95 102 101"
        stroke={mint.surface}
        strokeWidth={4}
      />
      <Path d="M90 72V58" />
      <Sprout x={90} y={60} />
    </>
  ),
  search: (
    <>
      <Rect x={42} y={30} width={78} height={78} rx={8} fill={colors.card} />
      <Path d="M81 34V104M46 69H116" stroke={colors.gridLine} strokeWidth={2} strokeDasharray="4 6" />
      <Path d="M126 107L144 126" strokeWidth={8} />
      <Circle cx={109} cy={89} r={24} fill={sky.background} />
      <Path d="M95 87A15 15 0 0 1 107 75" stroke={sky.surface} strokeWidth={4} />
    </>
  ),
  results: (
    <>
      <Rect x={46} y={26} width={78} height={102} rx={10} fill={colors.card} />
      <Path d="M60 46H96M60 59H82" stroke={mint.surface} strokeWidth={4} />
      <Rect x={60} y={96} width={12} height={18} rx={3} fill={lemon.surface} />
      <Rect x={79} y={86} width={12} height={28} rx={3} fill={sky.surface} />
      <Rect x={98} y={74} width={12} height={40} rx={3} fill={colors.leaf} />
      <G transform="translate(125 38) rotate(14)">
        <FlowerShape />
      </G>
    </>
  ),
  flowers: (
    <>
      <Path d="M90 96V56" />
      <Path
        d="M90 88C78 88 71 82 70 73C82 72 90 78 90 88ZM90 84C90 74 98 68 110 69C109 79 102 84 90 84Z"
        fill={colors.leaf}
      />
      <Path d="M68 104H112L107 130H73Z" fill={apricot.surface} />
      <Rect x={63} y={95} width={54} height={11} rx={4} fill={apricot.background} />
      <G transform="translate(90 43)">
        <FlowerShape />
      </G>
    </>
  ),
  students: (
    <>
      <Path d="M92 128C92 96 142 96 142 128Z" fill={rose.surface} />
      <Circle cx={117} cy={82} r={18} fill={colors.card} />
      <Path d="M38 128C38 90 98 90 98 128Z" fill={sky.surface} />
      <Circle cx={68} cy={74} r={21} fill={colors.card} />
      <Path d="M60 71V73M76 71V73M62 81Q68 86 74 81M110 79V81M124 79V81M112 88Q117 92 122 88" />
      <Sprout x={68} y={53} />
    </>
  ),
  done: (
    <>
      <Circle cx={90} cy={88} r={39} fill={colors.card} />
      <Path d="M72 89L85 102L109 76" stroke={colors.primary} strokeWidth={7} />
      <Sprout x={90} y={49} />
    </>
  ),
  offline: (
    <>
      <Path d="M58 108A23 23 0 0 1 57 62A33 33 0 0 1 120 58A25 25 0 0 1 122 108Z" fill={colors.card} />
      <Path d="M70 80Q75 85 80 80M100 80Q105 85 110 80M86 94H94" />
      <Path d="M70 119V124M90 119V128M110 119V124" stroke={sky.surface} strokeWidth={4} />
    </>
  ),
  error: (
    <>
      <Path
        d="M84 124C84 114 102 116 112 112C128 106 152 112 150 122C148 132 84 134 84 124Z"
        fill={mint.foreground}
      />
      <G transform="rotate(58 76 80)">
        <Rect x={64} y={42} width={24} height={16} rx={4} fill={apricot.surface} />
        <Rect x={49} y={56} width={54} height={54} rx={13} fill={colors.card} />
        <Rect x={61} y={72} width={30} height={22} rx={4} fill={mint.surface} />
      </G>
      <Path d="M118 76C121 83 125 86 125 91A7 7 0 0 1 111 91C111 86 115 83 118 76Z" fill={mint.foreground} />
    </>
  ),
  microphone: (
    <>
      <Rect x={72} y={26} width={36} height={66} rx={18} fill={sky.surface} />
      <Path d="M60 72A30 32 0 0 0 120 72M90 105V128M72 128H108M73 50H84M73 63H84" />
      <Path d="M134 52Q141 66 134 80M46 52Q39 66 46 80" stroke={colors.leaf} strokeWidth={4} />
    </>
  ),
  camera: (
    <>
      <Path d="M68 52L75 38H105L112 52Z" fill={apricot.surface} />
      <Rect x={38} y={52} width={104} height={72} rx={13} fill={colors.card} />
      <Circle cx={90} cy={88} r={24} fill={sky.surface} />
      <Circle cx={90} cy={88} r={11} fill={colors.card} />
      <Circle cx={127} cy={67} r={4} fill={colors.flower} stroke="none" />
    </>
  ),
};

export type DrawingName = keyof typeof DRAWINGS;

export function Drawing({ name }: { name: DrawingName }) {
  return (
    <View aria-hidden>
      <Svg width={180} height={150} viewBox="0 0 180 150">
        <Circle cx={90} cy={76} r={66} fill={mint.background} />
        <Ellipse cx={90} cy={132} rx={58} ry={6} fill={mint.surface} opacity={0.55} />
        <Circle cx={20} cy={46} r={4} fill={lemon.surface} />
        <Circle cx={163} cy={96} r={3} fill={rose.surface} />
        <Circle cx={156} cy={26} r={5} fill={sky.surface} opacity={0.7} />
        <G
          fill="none"
          stroke={mint.foreground}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {DRAWINGS[name]}
        </G>
      </Svg>
    </View>
  );
}
