import DateTimePicker from '@react-native-community/datetimepicker';

// The iOS spinner has no is24Hour option; it follows the system setting.
export function InlineTimePicker({ value, onChange, colorScheme, accessibilityLabel }) {
  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      display="spinner"
      mode="time"
      onValueChange={(event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
      themeVariant={colorScheme}
      value={value}
    />
  );
}
