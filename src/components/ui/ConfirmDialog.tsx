import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { layout } from '../../theme/layout';
import { colors, radii, space } from '../../theme/tokens';
import { Button } from './Button';
import { ConfirmRequestContext } from './ConfirmProvider';
import { Text } from './Text';

/** Moves keyboard focus off the control that opened the dialog. */
function focusView(view: View | null): void {
  view?.focus();
}

/** Paper's modal is a plain view, so it can appear while a native modal is still being dismissed. */
export function ConfirmDialog() {
  const { t } = useTranslation();
  const request = useContext(ConfirmRequestContext);
  if (!request) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.actions.cancel'),
    destructive,
    resolveConfirmation,
  } = request;
  return (
    <Modal
      visible
      onDismiss={() => resolveConfirmation(false)}
      overlayAccessibilityLabel={t('common.actions.close')}
      style={styles.wrapper}
      contentContainerStyle={styles.surface}
    >
      <View ref={focusView} tabIndex={-1} role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message ? (
          <ScrollView alwaysBounceVertical={false} style={styles.message}>
            <Text color={colors.textOnTint}>{message}</Text>
          </ScrollView>
        ) : null}
        <View style={[layout.wrap, styles.actions]}>
          {cancelLabel !== null && (
            <Button
              label={cancelLabel}
              variant="neutral"
              onPress={() => resolveConfirmation(false)}
              style={styles.action}
            />
          )}
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => resolveConfirmation(true)}
            style={styles.action}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', padding: space.xl },
  surface: { width: '100%', maxWidth: 400, borderRadius: radii.panel, backgroundColor: colors.card },
  dialog: { gap: space.sm, padding: space.xl, borderRadius: radii.panel },
  message: { flexGrow: 0, maxHeight: 260 },
  actions: { marginTop: space.lg, gap: space.md },
  action: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
