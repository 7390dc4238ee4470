import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Attempt } from '../../domain/statistics/studentWork';
import { formatDateTime } from '../../i18n/format';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';

/** When the work was submitted, how its score is computed, and which model judged it. */
export function ReportFootnotes({ attempt: { submission, report } }: { attempt: Attempt }) {
  const { t } = useTranslation();
  const notes: string[] = [t('reports.submittedAt', { time: formatDateTime(submission.submittedAt) })];
  if (report?.model)
    notes.push(t(`reports.notes.${report.type}`), t('reports.notes.model', { model: report.model }));
  return (
    <View style={styles.notes}>
      {notes.map((note) => (
        <Text key={note} variant="caption" secondary>
          {note}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.xs, paddingHorizontal: space.xs },
});
