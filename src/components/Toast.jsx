import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ACCENTS, SHADOWS } from '../constants/theme';
import { useEntranceStyle } from '../hooks/useEntranceStyle';
import { AnimatedView } from './AnimatedView';
import { AppText } from './AppText';
import { Icon } from './Icon';

const FOOTER_CLEARANCE = 80;

const VARIANTS = {
  success: { icon: faCircleCheck, color: ACCENTS.green.dark },
  info: { icon: faCircleInfo, color: ACCENTS.amber.dark },
  error: { icon: faCircleExclamation, color: ACCENTS.coral.dark },
};

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 20, right: 20, pointerEvents: 'none' },
});

/** Opened through `showToast` of useOverlay. */
export function Toast({ message, variant }) {
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(24);
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + FOOTER_CLEARANCE }]}
    >
      <AnimatedView
        role="status"
        className="w-full max-w-md flex-row items-center gap-3 self-center rounded-card bg-toast p-3"
        style={[SHADOWS.raised, entranceStyle]}
      >
        <View className="h-10 w-10 items-center justify-center rounded-badge bg-white/10">
          <Icon size={20} {...VARIANTS[variant]} />
        </View>
        <AppText variant="label" color="white" className="flex-1">
          {message}
        </AppText>
      </AnimatedView>
    </KeyboardStickyView>
  );
}
