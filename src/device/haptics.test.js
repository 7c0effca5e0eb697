import HapticFeedback from 'react-native-haptic-feedback';
import { createHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['impact', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('maps the kind %s to the feedback type %s', (kind, expectedType) => {
  createHaptics().trigger(kind);

  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expectedType);
});
