import { useEffect, useEffectEvent } from 'react';
import {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AnimatedView } from '../../../components/AnimatedView';
import { BoardCardFace } from './BoardCardFace';

const LIFT_SPRING = { duration: 180, dampingRatio: 0.9 };
const SETTLE_SPRING = { duration: 280, dampingRatio: 0.78 };
const CROSSFADE_TIMING = { duration: 130 };
const LIFTED_SCALE = 1.06;
const HIDDEN_FACE_SCALE = 0.7;
const TILT_DEGREES = -4;

function interpolatePoint(progress, start, end) {
  'worklet';
  return {
    x: interpolate(progress, [0, 1], [start.x, end.x]),
    y: interpolate(progress, [0, 1], [start.y, end.y]),
  };
}

/** `pose` is a shared value of `{ centre, elevation, zone }`. */
function MovingFace({ habit, card, isTrayFace, pose }) {
  const isVisible = useDerivedValue(() => (pose.get().zone === 'unsorted') === isTrayFace);
  const opacity = useDerivedValue(() => withTiming(isVisible.get() ? 1 : 0, CROSSFADE_TIMING));

  const faceStyle = useAnimatedStyle(() => {
    const { centre, elevation } = pose.get();
    const liftScale = interpolate(elevation, [0, 1], [1, LIFTED_SCALE]);
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: centre.x - card.width / 2 },
        { translateY: centre.y - card.height / 2 },
        { rotate: `${elevation * TILT_DEGREES}deg` },
        { scale: interpolate(opacity.get(), [0, 1], [HIDDEN_FACE_SCALE, liftScale]) },
      ],
    };
  });

  return (
    <AnimatedView
      aria-hidden
      testID="moving-card"
      className="absolute left-0 top-0"
      style={[{ pointerEvents: 'none' }, faceStyle]}
    >
      <BoardCardFace habit={habit} card={card} shadow="raised" />
    </AnimatedView>
  );
}

/**
 * Draws a card above the zones, whose scroll views would clip it. It follows the pointer, takes the
 * card shape of the zone below it, and springs to `destination` once there is one.
 */
export function MovingCard({ habit, movement, destination, boardLayout, dragState, onSettle }) {
  const { id, isDragged, sourceCentre, drop } = movement;
  const { pointer, targetZone } = dragState;
  const isMotionReduced = useReducedMotion();
  const liftProgress = useSharedValue(0);
  const settleProgress = useSharedValue(0);
  const isDropped = destination !== null;

  useEffect(() => {
    if (isDragged) {
      liftProgress.set(withSpring(1, LIFT_SPRING));
    }
  }, [isDragged, liftProgress]);

  const startSettling = useEffectEvent(() => {
    settleProgress.set(
      withSpring(1, SETTLE_SPRING, isFinished => {
        'worklet';
        if (isFinished) {
          scheduleOnRN(onSettle, id);
        }
      }),
    );
  });
  useEffect(() => {
    if (isDropped) {
      startSettling();
    }
  }, [isDropped]);

  const pose = useDerivedValue(() => {
    const dragCentre = interpolatePoint(
      liftProgress.get(),
      sourceCentre,
      drop?.point ?? pointer.get(),
    );
    return {
      centre: interpolatePoint(settleProgress.get(), dragCentre, destination?.centre ?? dragCentre),
      elevation: isMotionReduced ? 0 : liftProgress.get() * (1 - settleProgress.get()),
      zone: destination?.zone ?? targetZone.get(),
    };
  });

  return (
    <>
      <MovingFace habit={habit} card={boardLayout.unsorted.card} isTrayFace pose={pose} />
      <MovingFace habit={habit} card={boardLayout.left.card} isTrayFace={false} pose={pose} />
    </>
  );
}
