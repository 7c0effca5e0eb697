import { View } from 'react-native';
import { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { AnimatedView } from '../../../components/AnimatedView';
import { ListRow } from '../../../components/ListRow';
import { SHADOWS } from '../../../constants/theme';
import { useApp } from '../../../context/AppContext';

const THUMB_TRAVEL = 20;
const SWITCH_TIMING = { duration: 180 };

function SwitchIndicator({ isOn }) {
  const progress = useDerivedValue(() => withTiming(isOn ? 1 : 0, SWITCH_TIMING));
  const fillStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));
  return (
    <View aria-hidden className="h-8 w-[52px] rounded-full bg-foreground-muted/75 p-[3px]">
      <AnimatedView className="absolute inset-0 rounded-full bg-primary" style={fillStyle} />
      <AnimatedView
        className="h-[26px] w-[26px] rounded-full bg-white"
        style={[SHADOWS.card, thumbStyle]}
      />
    </View>
  );
}

/** The whole row is the switch's target. */
export function SwitchRow({ icon, label, isOn, onChange }) {
  const { haptics } = useApp().services;

  function handlePress() {
    haptics.trigger('selection');
    onChange(!isOn);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      icon={icon}
      label={label}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={handlePress}
    />
  );
}
