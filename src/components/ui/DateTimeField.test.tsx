import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fromShanghaiClock } from '../../domain/time';
import { DateTimeField } from './DateTimeField';

const INITIAL_TIME = fromShanghaiClock('2027-03-01T21:00');
const PICKED_DATE = fromShanghaiClock('2027-03-05T21:00');
const PICKED_TIME = fromShanghaiClock('2027-03-05T18:30');
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 480 } };

async function openPicker() {
  const onChange = jest.fn();
  await renderAsync(<DateTimeField label="Deadline" value={INITIAL_TIME} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Deadline/ }));
  return onChange;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  it('shows the wheel in Asia/Shanghai', async () => {
    await openPicker();
    expect(screen.UNSAFE_getByType(DateTimePicker).props.timeZoneName).toBe('Asia/Shanghai');
  });

  it('reports the picked time after Done', async () => {
    const onChange = await openPicker();
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', CHANGE_EVENT, new Date(PICKED_TIME));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onChange.mock.calls).toEqual([[PICKED_TIME]]);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ mode, onValueChange }) => {
      onValueChange?.(CHANGE_EVENT, new Date(mode === 'date' ? PICKED_DATE : PICKED_TIME));
    });
  });

  it('asks for a date and then for a time on that date, in Asia/Shanghai', async () => {
    await openPicker();
    expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
      [{ mode: 'date', timeZoneName: 'Asia/Shanghai', value: new Date(INITIAL_TIME) }],
      [{ mode: 'time', timeZoneName: 'Asia/Shanghai', value: new Date(PICKED_DATE) }],
    ]);
  });

  it('reports only the final time', async () => {
    const onChange = await openPicker();
    expect(onChange.mock.calls).toEqual([[PICKED_TIME]]);
  });
});
