import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReadAloudTask } from '../../domain/entities';
import { LIMITS } from '../../domain/limits';
import { useTakeRecorder } from '../../hooks/useTakeRecorder';
import { colors, space } from '../../theme/tokens';
import { ReadingText } from '../text/ReadingText';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { TaskFrame } from './TaskFrame';
import type { TaskViewProps } from './taskViewProps';

const LAST_GRADE_WITH_PINYIN = 2;

export function ReadAloudView(props: TaskViewProps<ReadAloudTask>) {
  const { t } = useTranslation();
  const { task, student } = props.assignment;
  const recorder = useTakeRecorder(props.assignment, LIMITS.maxReadingDurationMs);
  const [showsPinyin, setShowsPinyin] = useState(student.grade <= LAST_GRADE_WITH_PINYIN);
  const byline = [task.dynasty, task.author].filter(Boolean).join(' · ');
  return (
    <TaskFrame {...props} recorder={recorder}>
      <Card style={styles.page}>
        <SwitchRow label={t('common.pinyin')} value={showsPinyin} onChange={setShowsPinyin} />
        <View>
          <Text kai variant="title" centered>
            {task.title}
          </Text>
          {byline !== '' && (
            <Text kai centered color={colors.textOnTint}>
              {byline}
            </Text>
          )}
        </View>
        <ReadingText size="large" text={task.text} pinyin={showsPinyin ? task.pinyin : null} />
      </Card>
    </TaskFrame>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: space.xl, backgroundColor: colors.paper },
});
