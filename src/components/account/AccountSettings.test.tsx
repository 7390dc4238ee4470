import { NavigationContainer } from '@react-navigation/native';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';

import { AccountContext } from '../../hooks/useAccount';
import { useUnsentWorkCount } from '../../hooks/useLocalWork';
import { signOut } from '../../services/signOutService';
import { UiProvider } from '../ui/UiProvider';
import { AccountSettings } from './AccountSettings';

jest.mock('../../hooks/useLocalWork', () => ({ useUnsentWorkCount: jest.fn() }));
jest.mock('../../services/accountService', () => ({ deleteAccount: jest.fn() }));
jest.mock('../../services/signOutService', () => ({ signOut: jest.fn() }));

async function openSignOutDialog(unsentWorkCount: number) {
  jest.mocked(useUnsentWorkCount).mockReturnValue(unsentWorkCount);
  await renderAsync(
    <UiProvider>
      <AccountContext value={{ id: 'parent', phone: '13800138000', role: 'parent', createdAt: 0 }}>
        <NavigationContainer>
          <AccountSettings accountRole="parent" />
        </NavigationContainer>
      </AccountContext>
    </UiProvider>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
}

test('warns about unsent work before sign-out', async () => {
  await openSignOutDialog(2);
  expect(screen.getByText(/2 pieces of work have not reached the teacher/)).toBeOnTheScreen();
});

test('does not sign out when the dialog is cancelled', async () => {
  await openSignOutDialog(0);
  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(signOut).not.toHaveBeenCalled();
});
