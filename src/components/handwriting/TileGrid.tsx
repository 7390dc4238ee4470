import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';

interface TileGridProps {
  minTileWidth: number;
  /** Renders the tiles at the width that fills each row exactly. */
  children: (tileWidth: number) => ReactNode;
}

const GAP = space.sm;

export function TileGrid({ minTileWidth, children }: TileGridProps) {
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(1, Math.floor((width + GAP) / (minTileWidth + GAP)));
  return (
    <View
      style={[styles.grid, width === 0 && styles.unmeasured]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {children(Math.max(minTileWidth, Math.floor((width + GAP) / columnCount) - GAP))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, rowGap: space.md },
  unmeasured: { opacity: 0 },
});
