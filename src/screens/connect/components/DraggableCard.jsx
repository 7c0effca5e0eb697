import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { AnimatedView } from '../../../components/AnimatedView';
import { AppPressable } from '../../../components/AppPressable';
import { SHADOWS } from '../../../constants/theme';
import { CARD_SIZE } from '../../../domain/mapGeometry';
import { getBoxStyle } from '../boxStyles';
import { useCardDrag } from '../useCardDrag';
import { CARD_RADIUS, MapCardFace } from './MapCardFace';

const LIFT_SCALE = 0.06;
const LIFT_DEGREES = -3;
const RING_OFFSET = 2;

/** Takes the options of useCardDrag. */
export function DraggableCard(props) {
  const { position, centre, pendingLink, mode, scale, controller } = props;
  const { habitId } = position;
  const { t } = useTranslation();
  const { gesture, dragProgress } = useCardDrag(props);
  const isMotionReduced = useReducedMotion();
  const canLift = mode === 'move' && !isMotionReduced;
  const isSelected = controller.selection.habitId === habitId;
  const borderRadius = CARD_RADIUS * scale;

  const cardStyle = useAnimatedStyle(() => {
    const lift = canLift ? dragProgress.get() : 0;
    return {
      zIndex: dragProgress.get() > 0 ? 1 : 0,
      transform: [
        { translateX: centre.get().x * scale },
        { translateY: centre.get().y * scale },
        { scale: 1 + lift * LIFT_SCALE },
        { rotate: `${(lift * LIFT_DEGREES).toFixed(2)}deg` },
      ],
    };
  });

  const ringStyle = useAnimatedStyle(() => ({
    opacity: isSelected || pendingLink.get()?.toHabitId === habitId ? 1 : dragProgress.get(),
  }));

  function handlePress() {
    // Releasing a mouse button after a drag also reports a press.
    if (dragProgress.get() === 0) {
      controller.pressCard(habitId);
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <AnimatedView
        collapsable={false}
        className="bg-surface"
        style={[
          getBoxStyle({ x: 0, y: 0, ...CARD_SIZE }, scale),
          SHADOWS.card,
          { borderRadius },
          cardStyle,
        ]}
      >
        <AppPressable
          role="checkbox"
          aria-checked={isSelected}
          accessibilityHint={t(`connect.canvas.cardHints.${mode}`)}
          className="flex-1"
          onPress={handlePress}
        >
          <MapCardFace habitId={habitId} scale={scale} />
          <AnimatedView
            className="absolute -inset-0.5 border-[3px] border-primary"
            style={[SHADOWS.raised, { borderRadius: borderRadius + RING_OFFSET }, ringStyle]}
          />
        </AppPressable>
      </AnimatedView>
    </GestureDetector>
  );
}
