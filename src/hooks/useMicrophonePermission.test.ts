import { act, renderHook } from '@testing-library/react-native';

import { subscribeToForeground } from '../device/appState';
import {
  getMicrophonePermission,
  requestMicrophonePermission,
  type MicrophonePermission,
} from '../device/recorder';
import { useMicrophonePermission } from './useMicrophonePermission';

jest.mock('../device/appState');
jest.mock('../device/recorder', () => ({
  getMicrophonePermission: jest.fn(),
  requestMicrophonePermission: jest.fn(),
}));

async function renderWithPermission(permission: MicrophonePermission) {
  jest.mocked(getMicrophonePermission).mockResolvedValue(permission);
  const { result } = renderHook(useMicrophonePermission);
  await act(async () => {});
  return result;
}

it('does not prompt when the task opens', async () => {
  const result = await renderWithPermission('undetermined');
  expect(result.current.isDenied).toBe(false);
  expect(requestMicrophonePermission).not.toHaveBeenCalled();
});

it('reports an earlier denial when the task opens', async () => {
  expect((await renderWithPermission('denied')).current.isDenied).toBe(true);
});

it('reports a denied prompt', async () => {
  const result = await renderWithPermission('undetermined');
  jest.mocked(requestMicrophonePermission).mockResolvedValue('denied');
  await act(result.current.requestAccess);
  expect(result.current.isDenied).toBe(true);
});

it('recovers on return from the system settings', async () => {
  const result = await renderWithPermission('denied');
  jest.mocked(getMicrophonePermission).mockResolvedValue('granted');
  await act(async () => jest.mocked(subscribeToForeground).mock.lastCall?.[0]());
  expect(result.current.isDenied).toBe(false);
});
