import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { listImprovements, type Improvement } from '../../domain/statistics/baselines';
import { listPriorities, type Priority } from '../../domain/statistics/priorities';
import type { SubmittedWork } from '../../domain/statistics/studentWork';
import { useBaselines } from '../../hooks/useBaselines';
import { useStableOrder } from '../../hooks/useStableOrder';
import type { TaskOverview } from '../../hooks/useTaskSummary';
import { layout } from '../../theme/layout';
import { colors } from '../../theme/tokens';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ScoreBadge } from '../ui/ScoreBadge';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { FlowerToggle } from './FlowerToggle';
import { StudentAvatar } from './StudentAvatar';

interface Section {
  key: string;
  title: string;
  emptyMessage: string;
  data: (Priority | Improvement)[];
}

/** Whose work to review first and why, then who improved. */
export function PriorityList({ overview: { task, summary } }: { overview: TaskOverview }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const baselines = useBaselines(task);
  const priorities = new Map(
    listPriorities(summary.submitted, baselines).map((item) => [item.work.student.id, item]),
  );
  const { ids } = useStableOrder([...priorities.keys()], JSON.stringify([isFocused, baselines.size]));

  const sections: Section[] = [
    {
      key: 'priorities',
      title: t(task.type === 'handwriting' ? 'live.priorities.lookTitle' : 'live.priorities.listenTitle'),
      emptyMessage: t('live.priorities.empty'),
      data: ids.flatMap((id) => priorities.get(id) ?? []),
    },
    {
      key: 'improvements',
      title: t('live.improvements.title'),
      emptyMessage: t('live.improvements.empty'),
      data: listImprovements(summary.scored, baselines),
    },
  ];

  return (
    <SectionList<Priority | Improvement, Section>
      sections={sections}
      keyExtractor={({ work }) => work.student.id}
      renderItem={({ item }) =>
        'reasons' in item ? <PriorityRow {...item} /> : <ImprovementRow {...item} />
      }
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.title} count={section.data.length} />
      )}
      renderSectionFooter={({ section }) =>
        section.data.length === 0 ? <Notice tone="neutral" message={section.emptyMessage} /> : null
      }
      stickySectionHeadersEnabled={false}
      contentContainerStyle={layout.listContent}
    />
  );
}

function PriorityRow({ work, reasons }: Priority) {
  const { t } = useTranslation();
  return (
    <ReviewRow testID="priority-row" work={work}>
      {reasons.map((reason) => (
        <Text key={reason.kind} variant="small" color={colors.warning}>
          {t(`live.priorities.reasons.${reason.kind}`, { replace: reason })}
        </Text>
      ))}
    </ReviewRow>
  );
}

function ImprovementRow({ work, comparedWith, gain }: Improvement) {
  const { t } = useTranslation();
  return (
    <ReviewRow
      testID="improvement-row"
      work={work}
      action={
        <FlowerToggle
          taskId={work.countedReport.taskId}
          student={work.student}
          hasFlower={work.flower !== null}
        />
      }
    >
      <Text variant="small" color={colors.primary}>
        {t(`live.improvements.${comparedWith}`, { gain })}
      </Text>
    </ReviewRow>
  );
}

interface ReviewRowProps {
  work: SubmittedWork;
  testID: string;
  action?: ReactNode;
  children: ReactNode;
}

function ReviewRow({ work: { student, latestAttempt }, ...rowProps }: ReviewRowProps) {
  const navigation = useNavigation();
  const { taskId, studentId } = latestAttempt.submission;
  return (
    <ListRow
      {...rowProps}
      title={student.name}
      leading={<StudentAvatar student={student} />}
      trailing={<ScoreBadge score={latestAttempt.report?.finalScore ?? null} />}
      onPress={() => navigation.navigate('SubmissionReview', { taskId, studentId })}
    />
  );
}
