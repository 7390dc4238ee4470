import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { subscribeToForeground } from '../../device/appState';
import { preparePhoto } from '../../device/photoPreparation';
import * as photos from '../../device/photos';
import { AppError } from '../../domain/errors';
import { PhotoCapture } from './PhotoCapture';

jest.mock('../../device/appState', () => ({ subscribeToForeground: jest.fn() }));
jest.mock('../../device/photoPreparation', () => ({ preparePhoto: jest.fn() }));
jest.mock('../../device/photos');

const device = jest.mocked(photos);
const callbacks = { onAdd: jest.fn(), onReplace: jest.fn(), onRemove: jest.fn() };

function mockPickedUris(...uris: string[]): void {
  device.pickPhotos.mockImplementation(async (_source, _maxCount, destination) => ({ ...destination, uris }));
}

async function renderCapture(photoUris: string[] = []): Promise<void> {
  render(<PhotoCapture ownerKey="draft" photoUris={photoUris} {...callbacks} />);
  await act(async () => {});
}

function pressButton(name: string): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

beforeEach(() => {
  jest.clearAllMocks();
  device.isCameraPermissionDenied.mockResolvedValue(false);
  device.requestCameraPermission.mockResolvedValue(true);
  device.recoverPendingPhotos.mockResolvedValue(null);
  jest.mocked(preparePhoto).mockImplementation(async (uri) => `prepared-${uri}`);
  mockPickedUris('a');
});

describe('PhotoCapture', () => {
  it('adds prepared photos only up to the limit of three', async () => {
    mockPickedUris('a', 'b', 'c');
    await renderCapture(['first']);
    await pressButton('Choose from gallery');
    expect(callbacks.onAdd.mock.calls).toEqual([['prepared-a'], ['prepared-b']]);
  });

  it('replaces the photo that is retaken', async () => {
    await renderCapture(['first', 'second', 'third']);
    await pressButton('Retake photo 2');
    expect(callbacks.onReplace).toHaveBeenCalledWith(1, 'prepared-a');
  });

  it('keeps the photo when a retake is cancelled', async () => {
    mockPickedUris();
    await renderCapture(['first']);
    await pressButton('Retake photo 1');
    expect(callbacks.onReplace).not.toHaveBeenCalled();
  });

  it('adds the photo that was taken while Android killed the app', async () => {
    device.recoverPendingPhotos.mockResolvedValue({
      ownerKey: 'draft',
      replacedIndex: null,
      uris: ['pending'],
    });
    await renderCapture();
    expect(callbacks.onAdd).toHaveBeenCalledWith('prepared-pending');
  });

  it('explains a file that is not a photo', async () => {
    jest.mocked(preparePhoto).mockRejectedValue(new AppError('media-unsupported'));
    await renderCapture();
    await pressButton('Choose from gallery');
    expect(screen.getByText(/can't be opened/)).toBeOnTheScreen();
  });

  it('offers Settings and the gallery when the camera is denied', async () => {
    device.requestCameraPermission.mockResolvedValue(false);
    await renderCapture();
    await pressButton('Take a photo');
    expect(device.pickPhotos).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: /settings/i })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeOnTheScreen();
  });

  it('offers the camera again after it is allowed in Settings', async () => {
    device.isCameraPermissionDenied.mockResolvedValueOnce(true);
    await renderCapture();
    expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();

    const [notifyForeground] = jest.mocked(subscribeToForeground).mock.lastCall!;
    await act(async () => notifyForeground());

    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });
});
