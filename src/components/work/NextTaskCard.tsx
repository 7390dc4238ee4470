import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../domain/entities';
import { layout } from '../../theme/layout';
import { colors, radii, space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { TaskTypeIcon } from '../ui/TaskTypeIcon';
import { Text } from '../ui/Text';
import { formatBookScope } from './taskLabels';

const EXCERPT_LENGTH = 30;

interface NextTaskCardProps {
  task: Task;
  subtitle: string;
  status: ReactNode;
  onPress: () => void;
}

function getExcerpt(task: Task): string {
  if (task.type === 'book_reading') return formatBookScope(task);
  if (task.type === 'handwriting') return [...task.targetChars].join(' ');
  const [firstLine = ''] = task.text.split('\n');
  return [...firstLine].slice(0, EXCERPT_LENGTH).join('');
}

/** The whole card is one button; its call to action is not a separate control. */
export function NextTaskCard({ task, subtitle, status, onPress }: NextTaskCardProps) {
  const { t } = useTranslation();
  const isBook = task.type === 'book_reading';
  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <TaskTypeIcon type={task.type} />
        <View style={layout.fill}>
          <Text variant="heading" numberOfLines={2}>
            {task.title}
          </Text>
          <Text variant="small" secondary>
            {subtitle}
          </Text>
          {status}
        </View>
      </View>
      <View aria-hidden style={styles.excerpt}>
        <Text
          kai={!isBook}
          variant={isBook ? 'body' : 'title'}
          bold={false}
          centered
          numberOfLines={isBook ? 2 : 1}
        >
          {getExcerpt(task)}
        </Text>
      </View>
      <View style={[layout.row, styles.callToAction]}>
        <Text variant="heading" color={colors.onPrimary} style={layout.shrink}>
          {t(`work.list.start.${task.type}`)}
        </Text>
        <Icon name="arrow-right" size={22} color={colors.onPrimary} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  excerpt: {
    paddingHorizontal: space.md,
    paddingVertical: space.lg,
    borderRadius: radii.button,
    backgroundColor: colors.paper,
  },
  callToAction: {
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: space.lg,
    borderRadius: radii.button,
    backgroundColor: colors.primary,
  },
});
