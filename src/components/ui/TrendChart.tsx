import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { colors } from '../../theme/tokens';
import { Text } from './Text';

const PLOT_TOP = 28;
const PLOT_BOTTOM = 108;
const CHART_HEIGHT = 132;
const LABEL_WIDTH = 60;
const LABEL_MAX_FONT_SCALE = 1.2;

export interface TrendPoint {
  label: string;
  /** From 0 to 100. */
  value: number;
}

interface TrendChartProps {
  label: string;
  /** Oldest first. */
  points: readonly TrendPoint[];
  color?: string;
  unit?: string;
}

function positionPoints(points: readonly TrendPoint[], width: number) {
  const axisMinimum = Math.max(0, Math.min(70, ...points.map((point) => point.value)) - 15);
  const lastIndex = points.length - 1;
  const spacing = (width - LABEL_WIDTH) / Math.max(1, lastIndex);
  const labelInterval = Math.ceil(LABEL_WIDTH / spacing);
  return points.map((point, index) => ({
    ...point,
    x: lastIndex === 0 ? width / 2 : LABEL_WIDTH / 2 + index * spacing,
    y: PLOT_BOTTOM - ((point.value - axisMinimum) / (100 - axisMinimum)) * (PLOT_BOTTOM - PLOT_TOP),
    // Counting back from the newest point keeps its label when there is no room for all of them.
    isLabelled: (lastIndex - index) % labelInterval === 0,
    isLast: index === lastIndex,
  }));
}

export function TrendChart({ label, points, color = colors.primary, unit = '' }: TrendChartProps) {
  const [width, setWidth] = useState(0);
  const positions = width > LABEL_WIDTH ? positionPoints(points, width) : [];
  const linePoints = positions.map(({ x, y }) => `${x},${y}`).join(' ');
  const description = points.map((point) => `${point.label} ${point.value}${unit}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${description}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
        <Line x1={0} x2={width} y1={PLOT_BOTTOM} y2={PLOT_BOTTOM} stroke={colors.border} />
        {positions.length > 1 && (
          <>
            <Polygon
              points={`${LABEL_WIDTH / 2},${PLOT_BOTTOM} ${linePoints} ${width - LABEL_WIDTH / 2},${PLOT_BOTTOM}`}
              fill={color}
              fillOpacity={0.08}
            />
            <Polyline
              points={linePoints}
              fill="none"
              stroke={color}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          </>
        )}
        {positions.map(({ x, y, isLast }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={isLast ? 4.5 : 3.5}
            fill={isLast ? color : colors.card}
            stroke={color}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {positions
        .filter((position) => position.isLabelled)
        .map(({ x, y, value, label: pointLabel, isLast }) => (
          <View key={x} style={[styles.labels, { left: x - LABEL_WIDTH / 2, top: y - PLOT_TOP + 2 }]}>
            <Text
              variant="caption"
              bold
              centered
              maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
              color={isLast ? color : colors.textOnTint}
            >
              {value}
              {unit}
            </Text>
            <Text
              variant="caption"
              secondary
              centered
              numberOfLines={1}
              maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
            >
              {pointLabel}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  labels: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, justifyContent: 'space-between' },
});
