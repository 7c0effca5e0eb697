import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { PALETTES } from '../constants/theme';
import { getSegmentIndexAtPointer } from '../domain/spinner';
import { AnimatedView } from './AnimatedView';

const TICK_DEGREES = 20;

export function WheelPointer({ rotation }) {
  const tilt = useSharedValue(0);

  useAnimatedReaction(
    () => rotation.get(),
    (current, previous) => {
      if (
        previous !== null &&
        getSegmentIndexAtPointer(current) !== getSegmentIndexAtPointer(previous)
      ) {
        const deflection = current > previous ? -TICK_DEGREES : TICK_DEGREES;
        tilt.set(
          withSequence(withTiming(deflection, { duration: 25 }), withTiming(0, { duration: 140 })),
        );
      }
    },
  );

  const tiltStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${tilt.get().toFixed(2)}deg` }],
  }));

  return (
    <AnimatedView aria-hidden className="absolute top-0" style={tiltStyle}>
      <Svg width={36} height={50} viewBox="0 0 36 50">
        <Path
          d="M18 48C12 38 2 29 2 18a16 16 0 0 1 32 0c0 11-10 20-16 30z"
          fill={PALETTES.light.foreground}
          stroke="white"
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </AnimatedView>
  );
}
