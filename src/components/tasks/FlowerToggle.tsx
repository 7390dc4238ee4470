import { selectionAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Student } from '../../domain/entities';
import { formatError } from '../../i18n/format';
import { setFlowers } from '../../services/flowerService';
import { MIN_TARGET_SIZE, radii } from '../../theme/tokens';
import { Flower } from '../ui/Flower';
import { useSnackbar } from '../ui/SnackbarProvider';
import { Touchable } from '../ui/Touchable';

interface FlowerToggleProps {
  taskId: string;
  student: Pick<Student, 'id' | 'name'>;
  hasFlower: boolean;
}

/**
 * Shows a tap's result at once and reverts it if the server refuses. It holds state for one student, so give
 * it a `key` where the student can change.
 */
export function FlowerToggle({ taskId, student, hasFlower }: FlowerToggleProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [optimisticValue, setOptimisticValue] = useState<boolean | null>(null);
  const [pendingCount, setPendingCount] = useState(0);
  const lastRequest = useRef(Promise.resolve());

  // The response can precede the snapshot, so the optimistic value stays until `hasFlower` agrees with it.
  if (pendingCount === 0 && optimisticValue === hasFlower) setOptimisticValue(null);
  const isOn = optimisticValue ?? hasFlower;

  function toggleFlower() {
    void selectionAsync();
    setOptimisticValue(!isOn);
    setPendingCount((count) => count + 1);
    // Requests are chained so that quick taps reach the server in order.
    lastRequest.current = lastRequest.current
      .then(() => setFlowers(taskId, [student.id], !isOn))
      .catch((error: unknown) => {
        setOptimisticValue(null);
        showSnackbar(formatError(error));
      })
      .finally(() => setPendingCount((count) => count - 1));
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-busy={pendingCount > 0}
      aria-label={t('live.flowers.toggle', { name: student.name })}
      onPress={toggleFlower}
      style={styles.toggle}
    >
      <Flower size={28} outlined={!isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
