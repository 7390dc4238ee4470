import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';

interface ChipRowProps extends Pick<ViewProps, 'role' | 'aria-label' | 'children'> {
  /** Lays the chips on one line that scrolls through the screen's gutters, instead of wrapping them. */
  scroll?: boolean;
}

export function ChipRow({ scroll = false, ...viewProps }: ChipRowProps) {
  if (!scroll) return <View {...viewProps} style={layout.wrap} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View {...viewProps} style={[layout.row, styles.line]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  line: { paddingHorizontal: space.gutter },
});
