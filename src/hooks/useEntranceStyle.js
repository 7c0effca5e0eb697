import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const ENTRANCE_TIMING = {
  duration: 240,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

/** Fades a view in on mount and, unless motion is reduced, raises it by `distance` points. */
export function useEntranceStyle(distance = 0) {
  const offset = useReducedMotion() ? 0 : distance;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, ENTRANCE_TIMING));
  }, [progress]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));
}
