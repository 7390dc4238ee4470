import * as ImagePicker from 'expo-image-picker';
import { z } from 'zod';

import { readJson, removeJson, writeJson } from './storage';

export type PhotoSource = 'camera' | 'gallery';

const destinationSchema = z.object({
  /** Identifies the draft that the photos are for. */
  ownerKey: z.string(),
  /** The photo that is being retaken, or null when photos are being added. */
  replacedIndex: z.number().nullable(),
});

export type PhotoDestination = z.infer<typeof destinationSchema>;

export interface PickedPhotos extends PhotoDestination {
  /** Unprocessed files; see `preparePhoto`. Empty when the picker was cancelled. */
  uris: string[];
}

const DESTINATION_STORAGE_KEY = 'photoDestination';

/** `allowsEditing` stays off: the picker's crop is manual, and always square on iOS. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

/** Prompts if the system still allows it. */
export async function requestCameraPermission(): Promise<boolean> {
  return (await ImagePicker.requestCameraPermissionsAsync()).granted;
}

/** False until the user has been asked. */
export async function isCameraPermissionDenied(): Promise<boolean> {
  return (await ImagePicker.getCameraPermissionsAsync()).status === 'denied';
}

function launchPicker(source: PhotoSource, maxCount: number): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'camera') {
    return ImagePicker.launchCameraAsync({ ...PICKER_OPTIONS, cameraType: ImagePicker.CameraType.back });
  }
  // The system photo picker needs no permission.
  return ImagePicker.launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

function getAssetUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

/** Stores `destination` while the picker is open, because Android may kill the app meanwhile. */
export async function pickPhotos(
  source: PhotoSource,
  maxCount: number,
  destination: PhotoDestination,
): Promise<PickedPhotos> {
  await writeJson(DESTINATION_STORAGE_KEY, destination);
  try {
    return { ...destination, uris: getAssetUris(await launchPicker(source, maxCount)) };
  } finally {
    await removeJson(DESTINATION_STORAGE_KEY);
  }
}

/** Returns the photos that were being picked for `ownerKey` when Android killed the app, or null. */
export async function recoverPendingPhotos(ownerKey: string): Promise<PickedPhotos | null> {
  const destination = destinationSchema.safeParse(await readJson(DESTINATION_STORAGE_KEY)).data;
  if (destination?.ownerKey !== ownerKey) return null;
  await removeJson(DESTINATION_STORAGE_KEY);
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? { ...destination, uris: getAssetUris(result) } : null;
}
