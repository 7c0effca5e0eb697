import { TextInput } from 'react-native';
import { formatTimeText, parseTimeText } from './timeText';

export function TimePicker({ value, onChange, onDismiss, accessibilityLabel }) {
  function handleChangeText(text) {
    const date = parseTimeText(text, value);
    if (date) {
      onChange(date);
    }
  }

  // No user event fires onDismiss; a test cancels the dialog with fireEvent(input, 'dismiss').
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      defaultValue={formatTimeText(value)}
      onChangeText={handleChangeText}
      onDismiss={onDismiss}
    />
  );
}
