import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PassageSource } from '../../domain/publish/draft';
import { layout } from '../../theme/layout';
import { colors, radii, space } from '../../theme/tokens';
import { formatByline } from '../library/libraryLabels';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface SourceTextProps {
  source: PassageSource;
  text: string;
  onPressChange: () => void;
}

/** The opening lines of a prefilled text, shown until the teacher chooses to edit it. */
export function SourceText({ source, text, onPressChange }: SourceTextProps) {
  const { t } = useTranslation();
  const byline = formatByline(source);
  return (
    <View style={styles.panel}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text bold>{source.title}</Text>
          {byline !== '' && (
            <Text variant="caption" color={colors.textOnTint}>
              {byline}
            </Text>
          )}
        </View>
        <Button
          variant="text"
          size="small"
          label={t('publish.change')}
          onPress={onPressChange}
          style={styles.change}
        />
      </View>
      <Text kai numberOfLines={4}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.md, borderRadius: radii.button, backgroundColor: colors.paper },
  change: { marginRight: -space.sm },
});
