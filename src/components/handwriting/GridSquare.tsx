import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import type { StrokeOutline } from '../../domain/entities';
import { layout } from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import { Text } from '../ui/Text';

interface GridSquareProps {
  char: string;
  /** Without it, `char` is set in the Kai font. */
  outline?: StrokeOutline | null;
  size: number;
  /** See `StrokeAnimation.progress`. The last stroke drawn is highlighted. */
  progress?: number | null;
}

/** Turns the outlines' y-up em square into the view box, with a margin of a tenth on each side. */
const OUTLINE_TRANSFORM = 'translate(102 822) scale(0.8 -0.8)';
/** Wide enough to cover a stroke's outline from its median. */
const BRUSH_WIDTH = 170;
/** The rest of each stroke's time is a pause. */
const DRAWING_FRACTION = 0.75;

function measurePolyline(points: [number, number][]): number {
  return points.reduce((length, [x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [x, y];
    return length + Math.hypot(x - previousX, y - previousY);
  }, 0);
}

/** Reveals one stroke by drawing part of its median, clipped to its outline. */
function CurrentStroke({ outline, progress }: { outline: StrokeOutline; progress: number }) {
  const index = Math.ceil(progress) - 1;
  const clipId = `${useId()}-${index}`;
  const median = outline.medians[index];
  if (!median) return null;
  const fraction = (progress - index) / DRAWING_FRACTION;
  if (fraction >= 1) return <Path d={outline.strokes[index]} fill={colors.flower} />;
  const length = measurePolyline(median);
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={outline.strokes[index]} />
        </ClipPath>
      </Defs>
      <Path
        d={`M${median.join('L')}`}
        clipPath={`url(#${clipId})`}
        fill="none"
        stroke={colors.flower}
        strokeWidth={BRUSH_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={[length * fraction, 2 * length]}
      />
    </>
  );
}

/** The drawing of a character in a 田字格. */
export function GridSquare({ char, outline, size, progress = null }: GridSquareProps) {
  const innerSize = size - 2 * styles.square.borderWidth;
  const unitsPerPoint = 1024 / innerSize;
  return (
    <View aria-hidden style={[styles.square, { width: size, height: size }]}>
      <Svg width={innerSize} height={innerSize} viewBox="0 0 1024 1024">
        <Path
          d="M512 0V1024M0 512H1024"
          stroke={colors.gridLine}
          strokeWidth={unitsPerPoint}
          strokeDasharray={[4 * unitsPerPoint, 3 * unitsPerPoint]}
        />
        {outline && (
          <G transform={OUTLINE_TRANSFORM}>
            {outline.strokes.map((path, index) => (
              <Path
                key={path}
                d={path}
                fill={progress === null || index + 1 < progress ? colors.text : colors.border}
              />
            ))}
            {progress !== null && <CurrentStroke outline={outline} progress={progress} />}
          </G>
        )}
      </Svg>
      {!outline && (
        <View style={[StyleSheet.absoluteFill, layout.centered]}>
          <Text kai allowFontScaling={false} style={{ fontSize: size * 0.72, lineHeight: innerSize }}>
            {char}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    borderWidth: 1,
    borderColor: colors.gridLine,
    borderRadius: radii.small,
    backgroundColor: colors.paper,
  },
});
