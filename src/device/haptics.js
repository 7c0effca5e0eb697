import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

export function createHaptics() {
  return {
    trigger(kind) {
      HapticFeedback.trigger(FEEDBACK_TYPES[kind]);
    },
  };
}
