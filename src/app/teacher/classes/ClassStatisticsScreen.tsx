import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TermStatistics } from '../../../components/statistics/TermStatistics';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { EmptyState } from '../../../components/ui/EmptyState';
import { LiveContent } from '../../../components/ui/LiveContent';
import { Screen } from '../../../components/ui/Screen';
import { MINUTE_MS } from '../../../domain/durations';
import { listPeriods, RECENT_TASK_COUNT, type Period } from '../../../domain/statistics/terms';
import { useClass } from '../../../hooks/useClasses';
import { useClassRecords, useClassTasks } from '../../../hooks/useClassRecords';
import { useNow } from '../../../hooks/useNow';
import { combineLive, getLiveData } from '../../../services/live';
import type { ScreenProps } from '../../navigation/routes';

export function ClassStatisticsScreen({ route, navigation }: ScreenProps<'ClassStatistics'>) {
  const { t } = useTranslation();
  const { classId } = route.params;
  const now = useNow(MINUTE_MS);
  const schoolClass = useClass(classId);
  const tasks = useClassTasks(classId);
  const [selectedPeriodId, setSelectedPeriodId] = useState<string | null>(null);
  const periods = listPeriods(getLiveData(tasks) ?? [], now);
  const selected = periods.find((period) => period.id === selectedPeriodId) ?? periods[0];
  const records = useClassRecords(classId, selected?.tasks[0]);

  const formatPeriod = ({ term }: Period) =>
    term
      ? t(`statistics.terms.${term.season}`, { startYear: term.schoolYear, endYear: term.schoolYear + 1 })
      : t('statistics.recentTasks', { taskCount: RECENT_TASK_COUNT });
  const subtitleParts = [getLiveData(schoolClass)?.name, selected && formatPeriod(selected)];

  return (
    <Screen
      scroll={false}
      title={t('statistics.classTitle')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      classColor={getLiveData(schoolClass)?.color}
      headerContent={
        periods.length > 1 && (
          <ChipGroup
            scroll
            label={t('statistics.period')}
            options={periods.map((period) => ({ value: period.id, label: formatPeriod(period) }))}
            value={selected?.id ?? null}
            onChange={setSelectedPeriodId}
          />
        )
      }
    >
      <LiveContent padded live={combineLive({ schoolClass, tasks, records })}>
        {(data) =>
          selected ? (
            <TermStatistics
              tasks={selected.tasks}
              records={data.records}
              exportTitle={`${data.schoolClass.name} ${formatPeriod(selected)}`}
              now={now}
            />
          ) : (
            <EmptyState
              drawing="results"
              title={t('statistics.empty.title')}
              message={t('statistics.empty.message')}
              action={{
                label: t('tasks.newTask'),
                onPress: () => navigation.navigate('Publish', { classId }),
              }}
            />
          )
        }
      </LiveContent>
    </Screen>
  );
}
