import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SHADOWS } from '../constants/theme';
import { getPositiveModulo } from '../domain/modulo';
import { getTangentialVelocity } from '../domain/spinner';
import { AnimatedView } from './AnimatedView';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { WheelFace, WheelHighlight } from './WheelFace';
import { WheelPointer } from './WheelPointer';

const MIN_FLICK_VELOCITY = 250;
const HUB_SIZE_RATIO = 0.27;
const LARGE_WHEEL_SIZE = 440;

/** `wheel` comes from useWheel. `size` is the diameter in points. `dealtHabitIds` are faded. */
export function Wheel({ wheel, size, dealtHabitIds, disabled = false }) {
  const { rotation, opacity, highlightOpacity, isLocked, isSpinning, startSpin } = wheel;
  const { t } = useTranslation();
  const radius = size / 2;

  const flickGesture = Gesture.Pan()
    .enabled(!disabled)
    .minDistance(4)
    .onChange(event => {
      if (!isLocked.get()) {
        const angle = Math.atan2(event.y - radius, event.x - radius);
        const previousAngle = Math.atan2(
          event.y - event.changeY - radius,
          event.x - event.changeX - radius,
        );
        const degrees = ((angle - previousAngle) * 180) / Math.PI;
        rotation.set(rotation.get() + getPositiveModulo(degrees + 180, 360) - 180);
      }
    })
    .onEnd(({ x, y, velocityX, velocityY }) => {
      const velocity = getTangentialVelocity({
        x: x - radius,
        y: y - radius,
        velocityX,
        velocityY,
      });
      if (Math.abs(velocity) >= MIN_FLICK_VELOCITY) {
        scheduleOnRN(startSpin, Math.sign(velocity));
      }
    });

  const rotationStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ rotate: `${rotation.get().toFixed(2)}deg` }],
  }));
  const highlightStyle = useAnimatedStyle(() => ({ opacity: highlightOpacity.get() }));

  return (
    <View className="items-center pt-7">
      <GestureDetector gesture={flickGesture}>
        <View
          testID="wheel"
          collapsable={false}
          className="items-center justify-center rounded-full bg-white"
          style={SHADOWS.raised}
        >
          <View className="overflow-hidden">
            <AnimatedView style={rotationStyle}>
              <WheelFace size={size} fadedHabitIds={dealtHabitIds} />
            </AnimatedView>
          </View>
          <AnimatedView aria-hidden className="absolute" style={highlightStyle}>
            <WheelHighlight size={size} />
          </AnimatedView>
          <View
            className="absolute rounded-full bg-white p-1.5"
            style={{ width: size * HUB_SIZE_RATIO, height: size * HUB_SIZE_RATIO }}
          >
            <AppPressable
              // Without a label, Android names a busy view "busy" and keeps that name afterwards.
              aria-label={t('game.spin.spin')}
              aria-busy={isSpinning}
              disabled={disabled}
              className={`flex-1 items-center justify-center rounded-full ${disabled ? 'bg-outline' : 'bg-primary'}`}
              onPress={() => startSpin()}
            >
              <AppText
                variant={size >= LARGE_WHEEL_SIZE ? 'display' : 'header'}
                weight="bold"
                color={disabled ? 'foreground-muted' : 'on-primary'}
                maxFontSizeMultiplier={1.2}
              >
                {t('game.spin.spin')}
              </AppText>
            </AppPressable>
          </View>
        </View>
      </GestureDetector>
      <WheelPointer rotation={rotation} />
    </View>
  );
}
