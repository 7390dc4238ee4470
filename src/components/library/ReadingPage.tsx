import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isPinyinShownByDefault } from '../../domain/pinyinDisplay';
import { countCodePoints } from '../../domain/text';
import { colors, space } from '../../theme/tokens';
import { ReadingText } from '../text/ReadingText';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { formatByline } from './libraryLabels';

/** The longest title that fits one line at the display size on a 320-point screen. */
const MAX_DISPLAY_TITLE_LENGTH = 7;

interface ReadingPageProps {
  passage: {
    title: string;
    author: string | null;
    dynasty: string | null;
    text: string;
    pinyin: string[] | null;
  };
  /** The reader's grade. It decides whether pinyin is shown at first. */
  grade: number;
}

/** A text with its title, byline and pinyin switch, as a child reads it. */
export function ReadingPage({ passage, grade }: ReadingPageProps) {
  const { t } = useTranslation();
  const [showsPinyin, setShowsPinyin] = useState(isPinyinShownByDefault(grade));
  const byline = formatByline(passage);
  return (
    <Card style={styles.page}>
      {passage.pinyin && (
        <SwitchRow label={t('common.pinyin')} value={showsPinyin} onChange={setShowsPinyin} />
      )}
      <View>
        <Text
          kai
          variant={countCodePoints(passage.title) <= MAX_DISPLAY_TITLE_LENGTH ? 'display' : 'title'}
          centered
        >
          {passage.title}
        </Text>
        {byline !== '' && (
          <Text kai centered color={colors.textOnTint}>
            {byline}
          </Text>
        )}
      </View>
      <ReadingText size="large" text={passage.text} pinyin={showsPinyin ? passage.pinyin : null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: space.xl, backgroundColor: colors.paper },
});
