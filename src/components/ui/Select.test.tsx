import { Picker } from '@react-native-picker/picker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Select } from './Select';

const OPTIONS = [1, 2, 3].map((grade) => ({ value: grade, label: `Grade ${grade}` }));

async function renderSelect() {
  const onChange = jest.fn();
  await renderAsync(<Select label="Grade" value={null} options={OPTIONS} onChange={onChange} />);
  return onChange;
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const pickKey = (key: string) => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', key);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('on iOS reports the picked value, as a number, after Done', async () => {
  const onChange = await renderSelect();
  pressButton('Grade, Choose');
  pickKey('3');
  pressButton('Done');
  expect(onChange.mock.calls).toEqual([[3]]);
});

it('on iOS selects the first option when the wheel is not moved', async () => {
  const onChange = await renderSelect();
  pressButton('Grade, Choose');
  pressButton('Done');
  expect(onChange.mock.calls).toEqual([[1]]);
});

it('on iOS reports nothing when the sheet is closed', async () => {
  const onChange = await renderSelect();
  pressButton('Grade, Choose');
  pickKey('3');
  pressButton('Close');
  expect(onChange).not.toHaveBeenCalled();
});

it('on Android reports the picked value at once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  // The iOS Jest preset cannot load the picker's Android view.
  jest.spyOn(Picker.prototype, 'render').mockReturnValue(null);
  const onChange = await renderSelect();
  pickKey('2');
  expect(onChange.mock.calls).toEqual([[2]]);
});
