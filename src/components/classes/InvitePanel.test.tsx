import { NavigationContainer } from '@react-navigation/native';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { buildClass } from '../../../test/builders';
import { findInviteCode } from '../../domain/input/inviteCode';
import { UiProvider } from '../ui/UiProvider';
import { InvitePanel } from './InvitePanel';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const INVITE_URL = 'https://example.com/invite/AB3K7M';
const shareSpy = jest.spyOn(Share, 'share');

function renderPanel({ autoShare = false } = {}) {
  const invite = {
    schoolClass: buildClass({ inviteCode: 'AB3K7M' }),
    schoolName: '学军小学',
    teacherName: '王芳',
    url: INVITE_URL,
  };
  return renderAsync(
    <UiProvider>
      <NavigationContainer>
        <InvitePanel invite={invite} autoShare={autoShare} onShare={jest.fn()} onReopen={jest.fn()} />
      </NavigationContainer>
    </UiProvider>,
  );
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  shareSpy.mockReset().mockResolvedValue({ action: Share.sharedAction });
  jest.mocked(setStringAsync).mockReset().mockResolvedValue(true);
});

test('shares the link both in the message, for Android, and as a URL, for iOS', async () => {
  await renderPanel();
  await pressButton('Share invite');
  expect(shareSpy.mock.lastCall?.[0]).toMatchObject({
    message: expect.stringContaining(INVITE_URL),
    url: INVITE_URL,
  });
});

test('opens the system share sheet once for a new class', async () => {
  await renderPanel({ autoShare: true });
  expect(shareSpy).toHaveBeenCalledTimes(1);
});

test("does not open the app's own sheet after the system sheet is dismissed", async () => {
  shareSpy.mockResolvedValue({ action: Share.dismissedAction });
  await renderPanel();
  await pressButton('Share invite');
  expect(screen.queryByText('Share with the parent group')).toBeNull();
});

test('shows an error when the system share sheet fails', async () => {
  shareSpy.mockRejectedValue(new Error('Failed to open share dialog'));
  await renderPanel();
  await pressButton('Share invite');
  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

test('copies a message from which findInviteCode reads the code', async () => {
  await renderPanel();
  await pressButton('Copy message');
  expect(findInviteCode(jest.mocked(setStringAsync).mock.lastCall?.[0] ?? '')).toBe('AB3K7M');
});
