import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useApp } from '../context/AppContext';
import { getTargetRotation, SEGMENT_DEGREES } from '../domain/spinner';

const SPIN_TIMING = {
  duration: 2250,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};
const FADE_TIMING = { duration: 300, reduceMotion: ReduceMotion.Never };
// The easing reaches almost full strength early, so the result holds for most of the duration.
const HIGHLIGHT_TIMING = {
  duration: 650,
  easing: Easing.out(Easing.exp),
  reduceMotion: ReduceMotion.Never,
};

/** Returns an animation callback that calls `onFinish` unless the animation was cancelled. */
function createEndCallback(onFinish) {
  return isFinished => {
    'worklet';
    if (isFinished) {
      scheduleOnRN(onFinish);
    }
  };
}

/**
 * Drives a Wheel. A spin calls `selectHabitId()`, turns to that habit, highlights it, then calls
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
  const highlightOpacity = useSharedValue(0);
  const [isSpinning, setIsSpinning] = useState(false);
  // Mirrors isSpinning for taps and drags that arrive before the next render.
  const isLocked = useSharedValue(false);

  function updateSpinning(value) {
    isLocked.set(value);
    setIsSpinning(value);
  }

  function finishSpin(habitId) {
    highlightOpacity.set(withTiming(0, FADE_TIMING));
    updateSpinning(false);
    onLand(habitId);
  }

  function announceResult(habitId) {
    services.haptics.trigger('success');
    AccessibilityInfo.announceForAccessibility(
      t('game.spin.landed', { title: content.habitsById[habitId].title }),
    );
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
    const handleStop = createEndCallback(() => announceResult(habitId));
    const handleHighlightEnd = createEndCallback(() => finishSpin(habitId));

    if (isMotionReduced) {
      rotation.set(targetRotation);
      opacity.set(0);
      opacity.set(withTiming(1, FADE_TIMING, handleStop));
    } else {
      rotation.set(withTiming(targetRotation, SPIN_TIMING, handleStop));
    }
    highlightOpacity.set(
      withDelay(
        isMotionReduced ? FADE_TIMING.duration : SPIN_TIMING.duration,
        withTiming(1, HIGHLIGHT_TIMING, handleHighlightEnd),
        ReduceMotion.Never,
      ),
    );
  }

  return { rotation, opacity, highlightOpacity, isLocked, isSpinning, startSpin };
}
