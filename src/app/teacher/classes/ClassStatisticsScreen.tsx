import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TermStatistics } from '../../../components/statistics/TermStatistics';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { EmptyState } from '../../../components/ui/EmptyState';
import { LiveContent } from '../../../components/ui/LiveContent';
import { Screen } from '../../../components/ui/Screen';
import { MINUTE_MS } from '../../../domain/durations';
import { groupTasksByTerm, type Term } from '../../../domain/statistics/terms';
import { useClass } from '../../../hooks/useClasses';
import { useClassRecords } from '../../../hooks/useClassRecords';
import { useNow } from '../../../hooks/useNow';
import { combineLive, getLiveData } from '../../../services/live';
import type { ScreenProps } from '../../navigation/routes';

export function ClassStatisticsScreen({ route, navigation }: ScreenProps<'ClassStatistics'>) {
  const { t } = useTranslation();
  const { classId } = route.params;
  const now = useNow(MINUTE_MS);
  const schoolClass = useClass(classId);
  const records = useClassRecords(classId);
  const [selectedTermId, setSelectedTermId] = useState<string | null>(null);

  const terms = groupTasksByTerm(getLiveData(records)?.tasks ?? [], now);
  const selected = terms.find(({ term }) => term.id === selectedTermId) ?? terms[0];
  const formatTerm = ({ season, schoolYear }: Term) =>
    t(`statistics.terms.${season}`, { startYear: schoolYear, endYear: schoolYear + 1 });
  const subtitleParts = [getLiveData(schoolClass)?.name, selected && formatTerm(selected.term)];

  return (
    <Screen
      scroll={false}
      title={t('statistics.classTitle')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      classColor={getLiveData(schoolClass)?.color}
      headerContent={
        terms.length > 1 && (
          <ChipGroup
            scroll
            label={t('statistics.term')}
            options={terms.map(({ term }) => ({ value: term.id, label: formatTerm(term) }))}
            value={selected?.term.id ?? null}
            onChange={setSelectedTermId}
          />
        )
      }
    >
      <LiveContent padded live={combineLive({ schoolClass, records })}>
        {(data) =>
          selected ? (
            <TermStatistics
              tasks={selected.tasks}
              records={data.records}
              exportTitle={`${data.schoolClass.name} ${formatTerm(selected.term)}`}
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
