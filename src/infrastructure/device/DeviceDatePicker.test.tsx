import { runInThisContext } from 'node:vm';

import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { nativeDatePicker } from '@/testing/setupDatePicker';

import { DeviceDatePicker } from './DeviceDatePicker';

// A test's own `process.env` is a copy, in which TZ has no effect.
const { env: hostEnvironment } = runInThisContext('process') as NodeJS.Process;
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

const isAndroid = Platform.OS === 'android';
const props = { initialDate: '2018-11-04', onSelect: jest.fn(), onDismiss: jest.fn() };
let closeAndroidDialog: (result: object) => void;

function getNativeValue() {
  return isAndroid
    ? new Date(nativeDatePicker.open.mock.calls[0][0].value)
    : screen.UNSAFE_getByType(DateTimePicker).props.value;
}

async function pickDate(date: Date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
  if (isAndroid) {
    await act(async () => closeAndroidDialog({ action: 'dateSetAction', ...nativeEvent }));
  } else {
    fireEvent(screen.UNSAFE_getByProps({ displayIOS: 'inline' }), 'change', { nativeEvent });
    fireEvent.press(screen.getByRole('button', { name: 'この日付にする' }));
  }
}

async function cancelPicker() {
  if (isAndroid) await act(async () => closeAndroidDialog({ action: 'dismissedAction' }));
  else fireEvent.press(screen.getByRole('button', { name: '閉じる' }));
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeDatePicker.open.mockReturnValue(new Promise((resolve) => (closeAndroidDialog = resolve)));
});

afterEach(() => {
  hostEnvironment.TZ = originalTimeZone;
});

// In São Paulo, daylight saving time skipped the midnight of `initialDate`.
describe.each([
  ['Asia/Tokyo', '+09:00'],
  ['America/Sao_Paulo', '-02:00'],
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
])('in %s', (timeZone, utcOffset) => {
  beforeEach(async () => {
    hostEnvironment.TZ = timeZone;
    await renderAsync(<DeviceDatePicker {...props} />);
  });

  test('opens on the initial date', () => {
    expect(getNativeValue()).toEqual(new Date(`2018-11-04T12:00${utcOffset}`));
  });

  test.each(['00:00', '23:59'])('reports the local date of a value at %s', async (time) => {
    await pickDate(new Date(`2018-12-31T${time}${utcOffset}`));

    expect(props.onSelect.mock.calls).toEqual([['2018-12-31']]);
  });
});

test('reports a cancellation and no date', async () => {
  render(<DeviceDatePicker {...props} />);
  await cancelPicker();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onSelect).not.toHaveBeenCalled();
});

if (isAndroid) {
  test('does not reopen the dialog when its callbacks change', () => {
    render(<DeviceDatePicker {...props} />);
    screen.rerender(<DeviceDatePicker {...props} onSelect={jest.fn()} />);

    expect(nativeDatePicker.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<DeviceDatePicker {...props} />).unmount();

    expect(nativeDatePicker.dismiss).toHaveBeenCalled();
  });
}
