import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { colors, radii, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function RestoredDraftBar({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.bar]}>
      <Icon name="file-text" size={16} color={colors.primary} />
      <Text variant="small" color={colors.textOnTint} style={layout.fill}>
        {t('publish.draft.restored')}
      </Text>
      <Button variant="text" size="small" label={t('publish.draft.discard')} onPress={onDiscard} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
});
