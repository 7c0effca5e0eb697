import { Pressable, ScrollView, View } from 'react-native';
import { clamp, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { AnimatedView } from '../../../components/AnimatedView';
import { SHADOWS } from '../../../constants/theme';

const FACING_PROGRESS = { front: 0, back: 1 };

export function CardFace({ side, isActive, backgroundColor, flipProgress, onPress, children }) {
  const isMotionReduced = useReducedMotion();
  const facingProgress = FACING_PROGRESS[side];

  // Android only emulates backfaceVisibility, so each face rotates and hides itself.
  const flipStyle = useAnimatedStyle(() => {
    const halfTurns = flipProgress.get() - facingProgress;
    if (isMotionReduced) {
      return { opacity: clamp(1 - Math.abs(halfTurns), 0, 1) };
    }
    return {
      opacity: Math.abs(halfTurns) < 0.5 ? 1 : 0,
      transform: [{ perspective: 1200 }, { rotateY: `${(halfTurns * 180).toFixed(2)}deg` }],
    };
  });

  return (
    <AnimatedView
      aria-hidden={!isActive}
      className={`absolute inset-0 rounded-sheet ${isActive ? 'z-10' : 'pointer-events-none'}`}
      style={[SHADOWS.raised, { backgroundColor }, flipStyle]}
    >
      <View className="flex-1 overflow-hidden rounded-sheet">
        <ScrollView contentContainerClassName="grow" bounces={false}>
          <Pressable role="button" className="grow" disabled={!isActive} onPress={onPress}>
            {children}
          </Pressable>
        </ScrollView>
      </View>
    </AnimatedView>
  );
}
