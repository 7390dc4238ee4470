import { useEffect, useEffectEvent, useState } from 'react';

import { subscribeToForeground } from '../../device/appState';
import { preparePhoto } from '../../device/photoPreparation';
import {
  isCameraPermissionDenied,
  pickPhotos,
  recoverPendingPhotos,
  requestCameraPermission,
  type PhotoSource,
  type PickedPhotos,
} from '../../device/photos';
import type { AppError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';

export interface PhotoDraft {
  /** Identifies the draft, so that a photo recovered after a restart never joins another child's work. */
  ownerKey: string;
  photoUris: readonly string[];
  /** Both callbacks receive a temporary file, which they must move to persistent storage. */
  onAdd: (temporaryUri: string) => Promise<void>;
  onReplace: (index: number, temporaryUri: string) => Promise<void>;
}

export interface PhotoCaptureState {
  capturePhotos: (source: PhotoSource, replacedIndex?: number) => void;
  isCameraDenied: boolean;
  isPreparing: boolean;
  error: AppError | null;
}

export function usePhotoCapture({ ownerKey, photoUris, onAdd, onReplace }: PhotoDraft): PhotoCaptureState {
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const getMaxCount = (replacedIndex: number | null) =>
    replacedIndex === null ? LIMITS.maxPhotoCount - photoUris.length : 1;

  const save = useAction(async ({ uris, replacedIndex }: PickedPhotos) => {
    // Some Android galleries ignore the selection limit.
    for (const uri of uris.slice(0, getMaxCount(replacedIndex))) {
      const preparedUri = await preparePhoto(uri);
      await (replacedIndex === null ? onAdd(preparedUri) : onReplace(replacedIndex, preparedUri));
    }
  });

  const capture = useAction(async (source: PhotoSource, replacedIndex: number | null = null) => {
    save.clearError();
    if (source === 'camera') {
      const isGranted = await requestCameraPermission();
      setIsCameraDenied(!isGranted);
      if (!isGranted) return;
    }
    await save.run(await pickPhotos(source, getMaxCount(replacedIndex), { ownerKey, replacedIndex }));
  });

  const saveRecoveredPhotos = useEffectEvent((photos: PickedPhotos) => save.run(photos));
  useEffect(() => {
    void recoverPendingPhotos(ownerKey).then((photos) => photos && saveRecoveredPhotos(photos));
  }, [ownerKey]);

  useEffect(() => {
    const refreshPermission = () => void isCameraPermissionDenied().then(setIsCameraDenied);
    refreshPermission();
    return subscribeToForeground(refreshPermission);
  }, []);

  return {
    capturePhotos: capture.run,
    isCameraDenied,
    isPreparing: save.isPending,
    error: save.error ?? capture.error,
  };
}
