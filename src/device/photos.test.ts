import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';

import { pickPhotos, recoverPendingPhotos } from './photos';

jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);
const DESTINATION = { ownerKey: 'task_ming', replacedIndex: 1 };
const RESULT: ImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ uri: 'file:///a.jpg', width: 3, height: 4 }],
};

/** Opens the camera and never returns from it, as when Android kills the app. */
function interruptCamera(): Promise<void> {
  return new Promise((resolve) => {
    picker.launchCameraAsync.mockImplementation(() => new Promise(() => resolve()));
    void pickPhotos('camera', 1, DESTINATION);
  });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  picker.launchCameraAsync.mockResolvedValue(RESULT);
  picker.launchImageLibraryAsync.mockResolvedValue(RESULT);
  picker.getPendingResultAsync.mockResolvedValue(RESULT);
});

describe('pickPhotos', () => {
  it('returns no photo when the camera is cancelled', async () => {
    picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect((await pickPhotos('camera', 1, DESTINATION)).uris).toEqual([]);
  });

  it('limits the gallery selection to maxCount', async () => {
    await pickPhotos('gallery', 2, DESTINATION);
    expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 2 }),
    );
  });
});

describe('recoverPendingPhotos', () => {
  it('returns the photo to the draft that opened the camera', async () => {
    await interruptCamera();
    expect(await recoverPendingPhotos('task_ming')).toEqual({ ...DESTINATION, uris: ['file:///a.jpg'] });
  });

  it("does not return it to a sibling's draft", async () => {
    await interruptCamera();
    expect(await recoverPendingPhotos('task_hong')).toBeNull();
  });

  it('returns it only once', async () => {
    await interruptCamera();
    await recoverPendingPhotos('task_ming');
    expect(await recoverPendingPhotos('task_ming')).toBeNull();
  });

  it('returns null after a pick that finished', async () => {
    await pickPhotos('camera', 1, DESTINATION);
    expect(await recoverPendingPhotos('task_ming')).toBeNull();
  });

  it('returns null when the picker reports an error', async () => {
    await interruptCamera();
    picker.getPendingResultAsync.mockResolvedValue({ code: 'E_FAILED', message: 'Failed to write the file' });
    expect(await recoverPendingPhotos('task_ming')).toBeNull();
  });
});
