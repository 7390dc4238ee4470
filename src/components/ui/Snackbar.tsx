import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar as PaperSnackbar } from 'react-native-paper';

import { useStore } from '../../hooks/useStore';
import { layout } from '../../theme/layout';
import { colors, MIN_TARGET_SIZE, radii, space } from '../../theme/tokens';
import { useFontStyle } from './FontProvider';
import { snackbarOffsetStore } from './snackbarOffset';
import { SnackbarMessageContext } from './SnackbarProvider';
import { Text } from './Text';

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

export function Snackbar() {
  const { t } = useTranslation();
  const message = useContext(SnackbarMessageContext);
  const labelStyle = useFontStyle('bold');
  const bottom = useStore(snackbarOffsetStore);
  if (!message) return null;

  const { id, text, onUndo, dismiss } = message;
  return (
    <PaperSnackbar
      key={id}
      visible
      onDismiss={dismiss}
      duration={onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS}
      action={
        onUndo && {
          label: t('common.actions.undo'),
          onPress: () => onUndo(),
          labelStyle,
          contentStyle: styles.action,
        }
      }
      wrapperStyle={[layout.column, { bottom }]}
      style={styles.snackbar}
    >
      <Text variant="small" color={colors.onPrimary}>
        {text}
      </Text>
    </PaperSnackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: space.gutter, borderRadius: radii.button },
  action: { minHeight: MIN_TARGET_SIZE },
});
