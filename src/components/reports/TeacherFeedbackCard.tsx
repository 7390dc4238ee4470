import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getScoreBand } from '../../domain/bands';
import { layout } from '../../theme/layout';
import { bandTints, colors, flowerTint, radii, space } from '../../theme/tokens';
import { BandBadge } from '../ui/BandBadge';
import { Card } from '../ui/Card';
import { Flower } from '../ui/Flower';
import { Text } from '../ui/Text';

interface TeacherFeedbackCardProps {
  score?: number | null;
  comment?: string | null;
  hasFlower?: boolean;
}

/** Everything that comes from the teacher, apart from the model's output. Renders nothing without any. */
export function TeacherFeedbackCard({
  score = null,
  comment = null,
  hasFlower = false,
}: TeacherFeedbackCardProps) {
  const { t } = useTranslation();
  const flowerBanner = hasFlower && (
    <View style={[layout.row, styles.flower]}>
      <Flower size={32} />
      <Text bold color={flowerTint.foreground} style={layout.fill}>
        {t('reports.flowerReceived')}
      </Text>
    </View>
  );
  if (score === null && comment === null) return flowerBanner;

  const band = score === null ? null : getScoreBand(score);
  return (
    <Card
      testID="teacher-feedback"
      title={t(band ? 'common.teacherScore' : 'reports.teacherWords')}
      action={band && <BandBadge band={band} />}
    >
      {band && (
        <Text variant="score" centered color={bandTints[band].foreground}>
          {score}
        </Text>
      )}
      {comment !== null && (
        <View style={styles.comment}>
          <Text variant="heading" kai>
            {comment}
          </Text>
        </View>
      )}
      {flowerBanner}
    </Card>
  );
}

const styles = StyleSheet.create({
  comment: {
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.button,
    backgroundColor: colors.paper,
  },
  flower: {
    gap: space.md,
    padding: space.md,
    borderRadius: radii.button,
    backgroundColor: flowerTint.background,
  },
});
