import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openAppSettings } from '../../device/settings';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Drawing } from '../ui/Drawing';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface PermissionNoticeProps {
  permission: 'microphone' | 'camera';
  /** Requests the permission again. Android allows a second prompt after one denial. */
  onRetry: () => void;
  /** An alternative that needs no permission. */
  children?: ReactNode;
}

export function PermissionNotice({ permission, onRetry, children }: PermissionNoticeProps) {
  const { t } = useTranslation();
  const [showsBrowserSteps, setShowsBrowserSteps] = useState(false);

  async function handleOpenSettings() {
    setShowsBrowserSteps(!(await openAppSettings()));
  }

  return (
    <Card>
      <View role="alert" style={styles.explanation}>
        <Drawing name={permission} />
        <Text role="heading" variant="heading" centered>
          {t(`work.permissions.${permission}.title`)}
        </Text>
        <Text secondary centered>
          {t(`work.permissions.${permission}.message`)}
        </Text>
      </View>
      {showsBrowserSteps && <Notice tone="info" message={t('work.permissions.browserSteps')} />}
      <View style={layout.wrap}>
        <Button
          variant="secondary"
          label={t('common.actions.retry')}
          onPress={onRetry}
          style={styles.retry}
        />
        <Button
          icon="settings"
          label={t('common.actions.openSettings')}
          onPress={handleOpenSettings}
          style={styles.settings}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'center', gap: space.xs },
  retry: { flexGrow: 1 },
  settings: { flexGrow: 2 },
});
