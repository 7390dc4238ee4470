import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openShareSheet, type SharedMessage } from '../../device/sharing';
import { useClipboard } from '../../hooks/useClipboard';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { layout } from '../../theme/layout';
import { colors, radii, space } from '../../theme/tokens';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface ShareButtonProps {
  label: string;
  content: SharedMessage;
  inviteCode: string;
  /** Opens the share sheet without a press. The parent resets it in `onShare`. */
  autoOpen?: boolean;
  onShare?: () => void;
}

/** Opens the system share sheet, or the app's own sheet of copy actions where there is none. */
export function ShareButton({ label, content, inviteCode, autoOpen = false, onShare }: ShareButtonProps) {
  const { t } = useTranslation();
  const { copyText } = useClipboard();
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);

  const shareAction = useSnackbarAction(async () => {
    onShare?.();
    const hasSystemSheet = await openShareSheet(content);
    setIsCopySheetOpen(!hasSystemSheet);
  });

  const handleAutoOpen = useEffectEvent(shareAction.run);
  useEffect(() => {
    if (autoOpen) void handleAutoOpen();
  }, [autoOpen]);

  function copyAndClose(text: string, successMessage: string) {
    void copyText(text, successMessage);
    setIsCopySheetOpen(false);
  }

  const copyButtons = (
    <>
      <Button
        icon="copy"
        label={t('classes.invite.copyMessage')}
        onPress={() => copyAndClose(content.message, t('classes.invite.messageCopied'))}
      />
      <View style={layout.row}>
        <Button
          variant="secondary"
          size="small"
          icon="hash"
          label={t('classes.invite.copyCode')}
          onPress={() => copyAndClose(inviteCode, t('classes.invite.codeCopied'))}
          style={layout.fill}
        />
        <Button
          variant="secondary"
          size="small"
          icon="link"
          label={t('classes.invite.copyLink')}
          onPress={() => copyAndClose(content.url, t('classes.invite.linkCopied'))}
          style={layout.fill}
        />
      </View>
    </>
  );

  return (
    <>
      <Button icon="share-2" label={label} onPress={shareAction.run} />
      <BottomSheet
        visible={isCopySheetOpen}
        title={t('classes.invite.sheetTitle')}
        footer={copyButtons}
        onClose={() => setIsCopySheetOpen(false)}
      >
        <View style={styles.message}>
          <Text variant="small" selectable>
            {content.message}
          </Text>
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  message: { padding: space.lg, borderRadius: radii.button, backgroundColor: colors.primaryTint },
});
