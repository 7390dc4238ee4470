import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../theme/layout';
import { colors, radii, space } from '../../theme/tokens';
import { ConfirmRequestContext } from './ConfirmProvider';
import { Entrance } from './Entrance';
import { HeaderColorContext } from './headerColor';
import { IconButton } from './IconButton';
import { OverlayOutlet } from './OverlayOutlet';
import { Text } from './Text';

const RISE_DISTANCE = 96;

export interface BottomSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Called once the native modal has been dismissed. Android never calls it. */
  onDismiss?: () => void;
  title: string;
  footer?: ReactNode;
  /** Set it to false when `children` scroll by themselves. */
  scroll?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  visible,
  onClose,
  onDismiss,
  title,
  footer,
  scroll = true,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const confirmRequest = useContext(ConfirmRequestContext);

  /** A native modal consumes Android's back button, so the sheet forwards it to a dialog that covers it. */
  function closeTopLayer() {
    if (confirmRequest) confirmRequest.resolveConfirmation(false);
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={visible}
      onRequestClose={closeTopLayer}
      onDismiss={onDismiss}
    >
      <HeaderColorContext value={null}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <Entrance
            riseDistance={RISE_DISTANCE}
            style={[layout.column, styles.sheet, { paddingBottom: insets.bottom }]}
          >
            <View style={[layout.row, styles.header]}>
              <Text role="heading" variant="heading" style={layout.fill}>
                {title}
              </Text>
              <IconButton icon="x" label={t('common.actions.close')} onPress={onClose} />
            </View>
            {scroll ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[layout.shrink, styles.content]}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Entrance>
        </KeyboardAvoidingView>
        {visible && <OverlayOutlet />}
      </HeaderColorContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.card,
  },
  header: { paddingTop: space.md, paddingLeft: space.gutter, paddingRight: space.sm },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.gutter,
  },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.lg },
});
