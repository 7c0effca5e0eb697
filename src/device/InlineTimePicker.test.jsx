import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { InlineTimePicker } from './InlineTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const VALUE = new Date(2027, 0, 8, 9, 0);

function getPickerProps() {
  return DateTimePicker.mock.lastCall[0];
}

test('renders a time spinner in the color scheme', () => {
  render(<InlineTimePicker accessibilityLabel="Time" colorScheme="dark" value={VALUE} />);

  expect(getPickerProps()).toEqual({
    accessibilityLabel: 'Time',
    display: 'spinner',
    mode: 'time',
    onValueChange: expect.any(Function),
    style: { alignSelf: 'center' },
    themeVariant: 'dark',
    value: VALUE,
  });
});

test('passes the selected date to onChange', () => {
  const onChange = jest.fn();
  const selectedDate = new Date(2027, 0, 8, 18, 30);
  render(<InlineTimePicker onChange={onChange} value={VALUE} />);

  getPickerProps().onValueChange({ nativeEvent: {} }, selectedDate);

  expect(onChange.mock.calls).toEqual([[selectedDate]]);
});
