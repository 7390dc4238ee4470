import { renderHook } from '@testing-library/react-native';

import { usePlayer, type Player } from '../../device/player';
import { useRenewedMediaUrl } from '../../hooks/useMediaUrl';
import { LOADING, type Live } from '../../services/live';
import { useStoredPlayer } from './useStoredPlayer';

jest.mock('../../device/player', () => ({ usePlayer: jest.fn() }));
jest.mock('../../hooks/useMediaUrl', () => ({ useRenewedMediaUrl: jest.fn() }));

const RENEWED_URL: Live<string> = { status: 'ready', data: 'renewed-url' };

/** Loads a recording, moves it to 4000 ms, and then changes its URL to `nextUrl`. */
function changeUrl(nextUrl: Live<string>, { isPlaying }: { isPlaying: boolean }) {
  jest.mocked(useRenewedMediaUrl).mockReturnValue({ status: 'ready', data: 'initial-url' });
  jest.mocked(usePlayer).mockReturnValue({ isPlaying: false, positionMs: 0 } as Player);
  const { rerender } = renderHook(() => useStoredPlayer('key'));
  jest.mocked(usePlayer).mockReturnValue({ isPlaying, positionMs: 4000 } as Player);
  jest.mocked(useRenewedMediaUrl).mockReturnValue(nextUrl);
  rerender({});
}

it('loads a renewed URL at the paused position', () => {
  changeUrl(RENEWED_URL, { isPlaying: false });
  expect(usePlayer).toHaveBeenLastCalledWith('renewed-url', { startMs: 4000 });
});

it('does not interrupt playback for a renewed URL', () => {
  changeUrl(RENEWED_URL, { isPlaying: true });
  expect(usePlayer).toHaveBeenLastCalledWith('initial-url', { startMs: 0 });
});

it('unloads a playing recording while the URL of another one loads', () => {
  changeUrl(LOADING, { isPlaying: true });
  expect(usePlayer).toHaveBeenLastCalledWith(null, { startMs: 0 });
});
