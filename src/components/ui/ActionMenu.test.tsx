import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { ActionMenu } from './ActionMenu';

async function selectAction() {
  const onPress = jest.fn();
  await renderAsync(
    <ActionMenu
      visible
      title="Class"
      onClose={jest.fn()}
      actions={[{ icon: 'share', label: 'Export', onPress }]}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
  return onPress;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('on iOS runs the action only after the sheet is dismissed', async () => {
  const onPress = await selectAction();
  expect(onPress).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('on Android runs the action at once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await selectAction()).toHaveBeenCalledTimes(1);
});
