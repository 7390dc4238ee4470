import { useEffect, useId } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useStore } from '../../hooks/useStore';
import { createStore } from '../../services/store';
import { ConfirmDialog } from './ConfirmDialog';
import { Snackbar } from './Snackbar';

/** From the bottom layer to the top. */
const outletIdsStore = createStore<string[]>([]);

/**
 * Renders the dialog and the snackbar. A native modal covers the root view, so each open sheet mounts an
 * outlet of its own, and only the topmost outlet renders.
 */
export function OverlayOutlet({ isRoot = false }: { isRoot?: boolean }) {
  const outletId = useId();
  const outletIds = useStore(outletIdsStore);

  useEffect(() => {
    const otherIds = outletIdsStore.get();
    outletIdsStore.set(isRoot ? [outletId, ...otherIds] : [...otherIds, outletId]);
    return () => outletIdsStore.set(outletIdsStore.get().filter((id) => id !== outletId));
  }, [outletId, isRoot]);

  if (outletIds.at(-1) !== outletId) return null;
  return (
    <>
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        <View style={styles.layer}>
          <Snackbar />
        </View>
      </KeyboardAvoidingView>
      <ConfirmDialog />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
