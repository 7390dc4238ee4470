import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VERDICTS, type Report } from '../../domain/entities';
import { applyVerdict, getVerdict } from '../../domain/review';
import { getScoredCharacters } from '../../domain/text';
import { EDIT_OPTIONS, type ReviewForm } from '../../hooks/useReviewForm';
import { layout } from '../../theme/layout';
import { colors, markTints, MIN_TARGET_SIZE, space } from '../../theme/tokens';
import { ChipGroup } from '../ui/ChipGroup';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { RecomputedScore } from './RecomputedScore';

interface VerdictEditorProps {
  /** The report with the form's unsaved corrections. */
  report: Report;
  index: number;
  form: ReviewForm;
  onClose: () => void;
}

/** Lets the teacher correct the verdict on the character at `index`. */
export function VerdictEditor({ report, index, form, onClose }: VerdictEditorProps) {
  const { t } = useTranslation();
  const char = getScoredCharacters(report.text)[index];
  const options = VERDICTS.map((verdict) =>
    verdict === 'correct'
      ? { value: verdict, label: t('reports.review.correct'), tint: markTints.corrected }
      : { value: verdict, label: t(`common.errorKinds.${verdict}`), tint: markTints[verdict] },
  );
  return (
    <View style={styles.editor}>
      <RecomputedScore report={report} form={form} />
      <View style={layout.row}>
        <View style={styles.character}>
          <Text variant="caption" kai color={colors.textOnTint}>
            {report.pinyin[index]}
          </Text>
          <Text variant="title" kai>
            {char}
          </Text>
        </View>
        <View style={layout.fill}>
          <ChipGroup
            label={t('reports.review.verdict', { char })}
            options={options}
            value={getVerdict(report, index)}
            onChange={(verdict) =>
              form.setValue('corrections', applyVerdict(report, index, verdict), EDIT_OPTIONS)
            }
          />
        </View>
        <View style={styles.close}>
          <IconButton icon="x" label={t('common.actions.close')} onPress={onClose} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {
    gap: space.sm,
    marginBottom: space.xs,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  character: { alignItems: 'center', minWidth: MIN_TARGET_SIZE },
  close: { marginHorizontal: -space.md },
});
