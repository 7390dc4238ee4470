import { StyleSheet } from 'react-native';

import { MAX_COLUMN_WIDTH, space } from './tokens';

const FAB_CLEARANCE = 96;

const listContent = { flexGrow: 1, padding: space.gutter, gap: space.md };

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  listContent,
  listContentWithFab: { ...listContent, paddingBottom: FAB_CLEARANCE },
});
