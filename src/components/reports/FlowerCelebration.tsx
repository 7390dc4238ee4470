import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { queries } from '../../firebase/queries';
import { useChildren } from '../../hooks/useChildren';
import { useLiveQueries } from '../../hooks/useLive';
import { useNewFlower } from '../../hooks/useNewFlower';
import { getLiveData } from '../../services/live';
import { layout } from '../../theme/layout';
import { colors, flowerTint, radii, shadows, space } from '../../theme/tokens';
import { Entrance } from '../ui/Entrance';
import { Text } from '../ui/Text';
import { FlowerBurst } from './FlowerBurst';

const CELEBRATION_DURATION_MS = 5000;

/** Announces a flower as it arrives for any of the parent's children. Touches pass through it. */
export function FlowerCelebration() {
  const students = getLiveData(useChildren());
  const specs = students?.map(({ id, parentUserId }) =>
    queries.latestStudentWork('flowers', parentUserId, id, 1),
  );
  const flower = useNewFlower(getLiveData(useLiveQueries(specs ?? null)), CELEBRATION_DURATION_MS);
  const student = students?.find(({ id }) => id === flower?.studentId);
  if (!flower || !student) return null;
  return <CelebrationBanner key={flower.id} studentName={student.name} taskTitle={flower.taskTitle} />;
}

function CelebrationBanner({ studentName, taskTitle }: { studentName: string; taskTitle: string }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const title = t('reports.celebration.title', { name: studentName });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View role="status" style={[styles.overlay, { top: insets.top + space.sm }]}>
      <Entrance riseDistance={-space.xl} style={styles.banner}>
        <FlowerBurst />
        <View style={layout.fill}>
          <Text variant="heading" color={flowerTint.foreground}>
            {title}
          </Text>
          <Text variant="small" secondary numberOfLines={1}>
            {t('reports.celebration.message', { title: taskTitle })}
          </Text>
        </View>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'none' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
