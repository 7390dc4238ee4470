import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VERDICTS, type Report } from '../../domain/entities';
import { applyVerdict, getVerdict, type Review, type ReviewFormValues } from '../../domain/review';
import { computeCorrectedReading } from '../../domain/scoring/assessment';
import { getScoredCharacters } from '../../domain/text';
import { layout } from '../../theme/layout';
import { colors, markTints, radii, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { Text } from '../ui/Text';

interface VerdictEditorProps {
  /** The report with the form's unsaved corrections. */
  report: Report;
  selectedIndex: number | null;
  control: Control<ReviewFormValues, unknown, Review>;
}

/** Lets the teacher correct the verdict on the selected character, and offers the recomputed score. */
export function VerdictEditor({ report, selectedIndex, control }: VerdictEditorProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.editor}>
      {selectedIndex === null ? (
        <Text variant="caption" secondary centered>
          {t('reports.reading.hintForTeacher')}
        </Text>
      ) : (
        <VerdictChoice report={report} index={selectedIndex} control={control} />
      )}
      {report.corrections.length > 0 && <RecomputedScore report={report} control={control} />}
    </View>
  );
}

type PartProps = Omit<VerdictEditorProps, 'selectedIndex'>;

function VerdictChoice({ report, index, control }: PartProps & { index: number }) {
  const { t } = useTranslation();
  const { onChange } = useController({ control, name: 'corrections' }).field;
  const char = getScoredCharacters(report.text)[index];
  const options = VERDICTS.map((verdict) =>
    verdict === 'correct'
      ? { value: verdict, label: t('reports.review.correct'), tint: markTints.corrected }
      : { value: verdict, label: t(`common.errorKinds.${verdict}`), tint: markTints[verdict] },
  );
  return (
    <View style={[layout.wrap, styles.choice]}>
      <View style={styles.character}>
        <Text variant="caption" kai color={colors.textOnTint}>
          {report.pinyin[index]}
        </Text>
        <Text variant="title" kai>
          {char}
        </Text>
      </View>
      <View style={layout.shrink}>
        <ChipGroup
          label={t('reports.review.verdict', { char })}
          options={options}
          value={getVerdict(report, index)}
          onChange={(verdict) => onChange(applyVerdict(report, index, verdict))}
        />
      </View>
    </View>
  );
}

function RecomputedScore({ report, control }: PartProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'teacherScore' }).field;
  const score = computeCorrectedReading(report)?.score;
  if (score === undefined) return null;
  const isUsed = value === String(score);
  return (
    <View style={layout.row}>
      <Text
        variant="small"
        aria-live="polite"
        color={isUsed ? colors.primary : colors.text}
        style={layout.fill}
      >
        {t(isUsed ? 'reports.review.scoreUsed' : 'reports.review.recomputed', { score })}
      </Text>
      {!isUsed && (
        <Button
          variant="secondary"
          size="small"
          label={t('reports.review.useScore', { score })}
          onPress={() => onChange(String(score))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.md, padding: space.md, borderRadius: radii.button, backgroundColor: colors.page },
  choice: { justifyContent: 'center' },
  character: { flexGrow: 1, alignItems: 'center' },
});
