import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DialogTimePicker } from './DialogTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = new Date(2027, 0, 8, 9, 0);
const SELECTED_DATE = new Date(2027, 0, 8, 18, 30);

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('opens the time dialog and renders nothing', () => {
  render(<DialogTimePicker is24Hour value={VALUE} />);

  expect(getDialogOptions()).toEqual({
    mode: 'time',
    value: VALUE,
    is24Hour: true,
    onValueChange: expect.any(Function),
    onDismiss: expect.any(Function),
    onError: expect.any(Function),
  });
  expect(screen.toJSON()).toBeNull();
});

test('does not reopen the dialog when its props change', () => {
  render(<DialogTimePicker onChange={jest.fn()} value={VALUE} />);

  screen.rerender(<DialogTimePicker onChange={jest.fn()} value={SELECTED_DATE} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('passes the selected date to the latest onChange', () => {
  const onChange = jest.fn();
  render(<DialogTimePicker onChange={jest.fn()} value={VALUE} />);
  screen.rerender(<DialogTimePicker onChange={onChange} value={VALUE} />);

  getDialogOptions().onValueChange({ nativeEvent: {} }, SELECTED_DATE);

  expect(onChange.mock.calls).toEqual([[SELECTED_DATE]]);
});

test.each(['onDismiss', 'onError'])('reports %s of the dialog as a dismissal', callbackName => {
  const onDismiss = jest.fn();
  render(<DialogTimePicker onDismiss={onDismiss} value={VALUE} />);

  getDialogOptions()[callbackName]();

  expect(onDismiss.mock.calls).toEqual([[]]);
});

test('closes the dialog on unmount', () => {
  render(<DialogTimePicker value={VALUE} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['time']]);
});
