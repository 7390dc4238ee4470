import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import { Flower } from '../ui/Flower';
import { ScoreBadge } from '../ui/ScoreBadge';

/** A score badge, with the teacher's flower on its corner. */
export function WorkScore({ score, hasFlower }: { score: number; hasFlower: boolean }) {
  const { t } = useTranslation();
  return (
    <View>
      <ScoreBadge score={score} />
      {hasFlower && (
        <View accessible role="img" aria-label={t('common.flower')} style={styles.flower}>
          <Flower size={22} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flower: { position: 'absolute', top: -space.md, right: -space.sm },
});
