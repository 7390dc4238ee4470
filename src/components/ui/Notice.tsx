import { StyleSheet, View } from 'react-native';

import { colors, MIN_TARGET_SIZE, radii, space, tones, type Tone } from '../../theme/tokens';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: Omit<ButtonAction, 'icon'>;
}

export function Notice({ tone, message, title, icon = TONE_ICONS[tone], action }: NoticeProps) {
  const { foreground, background } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={foreground} />
      </View>
      <View style={styles.lines}>
        {title ? (
          <Text variant="small" bold color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" color={title ? colors.textOnTint : foreground}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="small" bold color={foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: radii.button },
  icon: { paddingTop: 2 },
  lines: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
});
