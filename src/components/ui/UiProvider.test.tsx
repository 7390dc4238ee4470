import { fireEventAsync, renderAsync, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { useConfirm } from './ConfirmProvider';
import { useSnackbar } from './SnackbarProvider';
import { UiProvider } from './UiProvider';

function Triggers({ onResult }: { onResult: (result: unknown) => void }) {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  return (
    <>
      <Button
        label="Ask"
        onPress={() => void confirm({ title: 'Sure?', confirmLabel: 'Delete' }).then(onResult)}
      />
      <Button label="Notify" onPress={() => showSnackbar('Removed', { onUndo: () => onResult('undone') })} />
    </>
  );
}

const pressButton = (name: string) => fireEventAsync.press(screen.getByRole('button', { name }));

beforeEach(() => jest.useFakeTimers());

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation answered with %s to %s', async (buttonName, expectedResult) => {
  const onResult = jest.fn();
  await renderAsync(<Triggers onResult={onResult} />, { wrapper: UiProvider });
  await pressButton('Ask');
  await pressButton(buttonName);
  expect(onResult.mock.calls).toEqual([[expectedResult]]);
});

it('runs the Undo action of a snackbar', async () => {
  const onResult = jest.fn();
  await renderAsync(<Triggers onResult={onResult} />, { wrapper: UiProvider });
  await pressButton('Notify');
  await pressButton('Undo');
  expect(onResult.mock.calls).toEqual([['undone']]);
});

it('shows the snackbar only inside an open sheet', async () => {
  await renderAsync(
    <BottomSheet visible title="Share" onClose={jest.fn()}>
      <Triggers onResult={jest.fn()} />
    </BottomSheet>,
    { wrapper: UiProvider },
  );
  await pressButton('Notify');
  expect(screen.getAllByText('Removed')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Removed')).toBeOnTheScreen();
});

it('cancels a confirmation that another one replaces', async () => {
  const onResult = jest.fn();
  await renderAsync(<Triggers onResult={onResult} />, { wrapper: UiProvider });
  const askButton = screen.getByRole('button', { name: 'Ask' });
  await fireEventAsync.press(askButton);
  await fireEventAsync.press(askButton);
  expect(onResult.mock.calls).toEqual([[false]]);
});

it('closes the dialog, not the sheet under it, on the back button', async () => {
  const onResult = jest.fn();
  await renderAsync(
    <BottomSheet visible title="Share" onClose={() => onResult('sheet closed')}>
      <Triggers onResult={onResult} />
    </BottomSheet>,
    { wrapper: UiProvider },
  );
  await pressButton('Ask');
  await fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onResult.mock.calls).toEqual([[false]]);
});
