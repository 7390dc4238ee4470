import { useTranslation } from 'react-i18next';

import type { NameListMatch } from '../../domain/nameListMatch';
import { colors } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface NameListProgressProps {
  match: NameListMatch;
  /** Makes the card a link, with a one-line preview of the missing names. */
  onPress?: () => void;
}

export function NameListProgress({ match, onPress }: NameListProgressProps) {
  const { t } = useTranslation();
  const { joinedCount, expectedCount, missingNames } = match;
  const title = t('classes.nameList.progress', { joinedCount, expectedCount });

  return (
    <Card
      title={title}
      onPress={onPress}
      action={onPress && <Icon name="chevron-right" size={18} color={colors.inputEdge} />}
    >
      <ProgressBar progress={joinedCount / expectedCount} label={title} />
      {missingNames.length === 0 && (
        <Text variant="small" color={colors.primary}>
          {t('classes.nameList.complete')}
        </Text>
      )}
      {missingNames.length > 0 && onPress && (
        <Text variant="small" secondary numberOfLines={1}>
          {t('classes.nameList.missingSummary', { names: missingNames.join(t('classes.nameSeparator')) })}
        </Text>
      )}
    </Card>
  );
}
