import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClipboard } from '../../hooks/useClipboard';
import type { Invite } from '../../hooks/useInvite';
import { layout } from '../../theme/layout';
import { classTints, colors } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { InviteCodeText } from './InviteCodeText';
import { ShareButton } from './ShareButton';

interface InvitePanelProps {
  invite: Invite;
  autoShare: boolean;
  onShare: () => void;
  onReopen: () => void;
}

export function InvitePanel({ invite, autoShare, onShare, onReopen }: InvitePanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copyText } = useClipboard();
  const { schoolClass, schoolName, teacherName, url } = invite;
  const { id: classId, name: className, inviteCode: code } = schoolClass;
  const message = t('classes.invite.message', { schoolName, className, teacherName, code, url });

  if (!schoolClass.inviteActive) {
    return (
      <Card
        title={t('classes.invite.code')}
        action={<Badge tone="warning" icon="lock" label={t('classes.invite.closed')} />}
      >
        <InviteCodeText code={code} color={colors.textSecondary} />
        <Text variant="small" secondary>
          {t('classes.invite.closedMessage')}
        </Text>
        <Button variant="secondary" icon="unlock" label={t('classes.invite.reopen')} onPress={onReopen} />
      </Card>
    );
  }

  return (
    <Card title={t('classes.invite.code')} action={<Badge tone="success" label={t('classes.invite.open')} />}>
      <View style={styles.codeRow}>
        <InviteCodeText code={code} color={classTints[schoolClass.color].foreground} />
        <IconButton
          variant="tinted"
          icon="copy"
          label={t('classes.invite.copyCode')}
          onPress={() => copyText(code, t('classes.invite.codeCopied'))}
        />
      </View>
      <ShareButton
        label={t('classes.invite.share')}
        content={{ title: t('classes.invite.shareTitle', { className }), message, url }}
        inviteCode={code}
        autoOpen={autoShare}
        onShare={onShare}
      />
      <View style={layout.wrap}>
        <Button
          variant="neutral"
          size="small"
          icon="message-square"
          label={t('classes.invite.copyMessage')}
          onPress={() => copyText(message, t('classes.invite.messageCopied'))}
          style={styles.secondaryAction}
        />
        <Button
          variant="neutral"
          size="small"
          icon="grid"
          label={t('classes.invite.qrCard')}
          onPress={() => navigation.navigate('InviteCard', { classId })}
          style={styles.secondaryAction}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  codeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  secondaryAction: { flexGrow: 1 },
});
