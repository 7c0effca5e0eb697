import { formatTimeText, parseTimeText } from '../standIns/timeText';

const INPUT_STYLE = {
  alignSelf: 'center',
  // The height of the iOS spinner, so that the surrounding sheet has its size on a phone.
  height: 216,
  border: 0,
  background: 'transparent',
  color: 'CanvasText',
  font: '32px RedditSans-Medium',
};

export function BrowserTimePicker({ value, onChange, colorScheme, accessibilityLabel }) {
  function handleChange(event) {
    const date = parseTimeText(event.target.value, value);
    if (date) {
      onChange(date);
    }
  }

  return (
    <input
      aria-label={accessibilityLabel}
      defaultValue={formatTimeText(value)}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme }}
      type="time"
    />
  );
}
