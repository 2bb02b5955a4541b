import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SystemDateTimePicker } from './SystemDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPicker(onValueChange = jest.fn()) {
  return <SystemDateTimePicker mode="date" value={new Date(0)} onValueChange={onValueChange} onDismiss={jest.fn()} />;
}

function pickDate(date) {
  const nativePicker = Platform.select({ ios: NativeDateTimePicker, android: DateTimePickerAndroid.open });
  nativePicker.mock.lastCall[0].onValueChange({ nativeEvent: {} }, date);
}

beforeEach(() => jest.clearAllMocks());

it('is inline only on iOS', () => {
  expect(SystemDateTimePicker.isInline).toBe(Platform.select({ ios: true, android: false }));
});

it('passes the picked date to the latest callback', () => {
  const onValueChange = jest.fn();
  render(createPicker()).rerender(createPicker(onValueChange));

  pickDate(new Date('2027-01-12T09:00:00Z'));

  expect(onValueChange.mock.calls).toEqual([[new Date('2027-01-12T09:00:00Z')]]);
});

it('does not reopen the Android dialog when a callback changes', () => {
  render(createPicker()).rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

it('closes the Android dialog when it unmounts', () => {
  render(createPicker()).unmount();

  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual(Platform.select({ ios: [], android: [['date']] }));
});

it.each([
  ['date', 'es-US'],
  ['time', undefined],
])("gives the iOS %s picker the locale %s, so that the phone's 24-hour setting holds", (mode, expectedLocale) => {
  render(<SystemDateTimePicker mode={mode} locale="es-US" value={new Date(0)} onValueChange={jest.fn()} />);

  const locales = NativeDateTimePicker.mock.calls.map(([{ locale }]) => locale);
  expect(locales).toStrictEqual(Platform.select({ ios: [expectedLocale], android: [] }));
});
