import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkStatus } from '../../domain/workStatus';
import { layout } from '../../theme/layout';
import { colors, space } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { formatRefusal, getStatusAppearance } from './statusAppearance';

interface StatusLinesProps {
  status: WorkStatus | null;
  /** Further badges, after the status badge. */
  children?: ReactNode;
}

/** A row's status badge, followed by the reason when the work was refused. */
export function StatusLines({ status, children }: StatusLinesProps) {
  const { t } = useTranslation();
  const appearance = status && getStatusAppearance(status);
  return (
    <>
      <View style={[layout.wrap, styles.badges]}>
        {appearance && <Badge label={t(appearance.labelKey)} icon={appearance.icon} tone={appearance.tone} />}
        {children}
      </View>
      {status?.kind === 'refused' && (
        <Text variant="small" color={colors.textOnTint}>
          {formatRefusal(status.code)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the row from growing when its status has loaded.
  badges: { minHeight: 24, marginTop: space.xs, gap: 6 },
});
