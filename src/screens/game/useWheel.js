import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useApp } from '../../context/AppContext';
import { getTargetRotation, SEGMENT_DEGREES } from '../../domain/spinner';

const SPIN_TIMING = {
  duration: 2700,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};
const FADE_TIMING = { duration: 300, reduceMotion: ReduceMotion.Never };

/**
 * Drives a Wheel. A spin calls `selectHabitId()`, animates to that habit, then calls
 * `onLand(habitId)`. The wheel starts with `initialHabitId`, if given, under the pointer.
 */
export function useWheel({ initialHabitId, selectHabitId, onLand }) {
  const { t } = useTranslation();
  const { content, services } = useApp();
  const isMotionReduced = useReducedMotion();
  const getSegmentIndex = habitId => content.habitsById[habitId].order - 1;
  const rotation = useSharedValue(
    initialHabitId ? -getSegmentIndex(initialHabitId) * SEGMENT_DEGREES : 0,
  );
  const opacity = useSharedValue(1);
  const [isSpinning, setIsSpinning] = useState(false);
  // Mirrors isSpinning for taps and drags that arrive before the next render.
  const isLocked = useSharedValue(false);

  function updateSpinning(value) {
    isLocked.set(value);
    setIsSpinning(value);
  }

  function finishSpin(habitId) {
    updateSpinning(false);
    services.haptics.trigger('success');
    AccessibilityInfo.announceForAccessibility(
      t('game.spin.landed', { title: content.habitsById[habitId].title }),
    );
    onLand(habitId);
  }

  /** `direction` is 1 for clockwise and -1 for anticlockwise. */
  function startSpin(direction = 1) {
    if (isLocked.get()) {
      return;
    }
    updateSpinning(true);
    const habitId = selectHabitId();
    const targetRotation = getTargetRotation({
      currentRotation: rotation.get(),
      segmentIndex: getSegmentIndex(habitId),
      direction,
    });
    const handleAnimationEnd = isFinished => {
      'worklet';
      if (isFinished) {
        scheduleOnRN(finishSpin, habitId);
      }
    };

    if (isMotionReduced) {
      rotation.set(targetRotation);
      opacity.set(0);
      opacity.set(withTiming(1, FADE_TIMING, handleAnimationEnd));
    } else {
      rotation.set(withTiming(targetRotation, SPIN_TIMING, handleAnimationEnd));
    }
  }

  return { rotation, opacity, isLocked, isSpinning, startSpin };
}
