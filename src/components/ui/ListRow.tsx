import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Must not be interactive; use `action` for a control. */
  trailing?: ReactNode;
  /** Controls are siblings of the pressable area, because screen readers cannot reach nested ones. */
  action?: ReactNode;
  leadingAction?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  hideChevron?: boolean;
  /** Omits the card surface, for a row inside a card or a sheet. */
  flat?: boolean;
  destructive?: boolean;
  'aria-label'?: string;
  testID?: string;
  /** Extra lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  action,
  leadingAction,
  onPress,
  disabled = false,
  hideChevron = Boolean(action),
  flat = false,
  destructive = false,
  'aria-label': label,
  testID,
  children,
}: ListRowProps) {
  const bodyStyle = [
    styles.body,
    flat && styles.flatBody,
    Boolean(action) && styles.beforeAction,
    Boolean(leadingAction) && styles.afterAction,
  ];
  const body = (
    <>
      {leading}
      <View style={styles.lines}>
        <Text
          bold
          secondary={disabled}
          color={destructive && !disabled ? colors.danger : undefined}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" secondary>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
  return (
    <View testID={testID} style={[styles.row, flat ? styles.flat : styles.card]}>
      {leadingAction ? <View style={styles.leadingAction}>{leadingAction}</View> : null}
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={bodyStyle}>
          {body}
          {!hideChevron && (
            <View style={styles.chevron}>
              <Icon name="chevron-right" size={18} color={colors.inputEdge} />
            </View>
          )}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { borderRadius: radii.row, backgroundColor: colors.card, boxShadow: shadows.card },
  flat: { marginHorizontal: -space.sm },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radii.row,
  },
  flatBody: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radii.input },
  beforeAction: { paddingRight: space.xs },
  afterAction: { paddingLeft: space.xs },
  lines: { flex: 1, gap: 2 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end' },
  chevron: { marginHorizontal: -space.xs },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  leadingAction: { paddingLeft: space.sm },
});
